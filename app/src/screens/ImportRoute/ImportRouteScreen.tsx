import { getMountain } from '@puncak/core';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import type { StackScreenProps } from '../../navigation/types';
import { ImportFailure } from './ImportFailure';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportProgress } from './ImportProgress';
import { RouteForm } from './RouteForm';
import { useGpxImport } from './useGpxImport';

export function ImportRouteScreen({ route }: StackScreenProps<'ImportRoute'>) {
    const mountain = getMountain(route.params.mountainId);
    const { state, chooseFile, changeMountain } = useGpxImport(mountain.id);

    if (state.status === 'ready') {
        return <RouteForm draft={state.draft} onChangeMountain={changeMountain} />;
    }

    const footer = state.status !== 'reading' && (
        <Button
            label={state.status === 'failed' ? 'Choose another file' : 'Choose a GPX file'}
            icon="folder-open-outline"
            onPress={chooseFile}
        />
    );

    return (
        <Screen header={<ScreenHeader title={`Add to ${mountain.name}`} />} footer={footer}>
            {state.status === 'idle' && <ImportIntroduction />}
            {state.status === 'reading' && <ImportProgress {...state} />}
            {state.status === 'failed' && <ImportFailure {...state} />}
        </Screen>
    );
}
