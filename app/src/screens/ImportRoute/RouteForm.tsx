import type { RouteDraft } from '@puncak/core';
import { getMountain, validateGain, validateName, validateRouteSize } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { DiscardDialog } from '../../components/Modal/DiscardDialog';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import type { StackScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    routeImported,
    selectImportedRoutes,
} from '../../store/importedRoutes/importedRoutes.slice';
import { CheckpointList } from './CheckpointList';
import { DraftNotices } from './DraftNotices';
import { MismatchNotice } from './MismatchNotice';
import { RoutePreview } from './RoutePreview';

interface RouteFormProps {
    draft: RouteDraft;
    onChangeMountain: (mountainId: string) => void;
}

export function RouteForm({ draft, onChangeMountain }: RouteFormProps) {
    const { route, hasElevation, mismatch } = draft;
    const mountain = getMountain(route.mountainId);
    const navigation = useNavigation<StackScreenProps<'ImportRoute'>['navigation']>();
    const dispatch = useAppDispatch();
    const scrollRef = useRef<ScrollView>(null);
    const savedRoutes = useAppSelector(selectImportedRoutes);
    const [name, setName] = useState(route.name);
    const [gainText, setGainText] = useState('');
    const [status, setStatus] = useState<'editing' | 'invalid' | 'saved'>('editing');

    const isSaved = status === 'saved';
    const nameError = validateName(name);
    const gainError = hasElevation ? null : validateGain(gainText);
    const gainM = hasElevation ? route.gainM : Number(gainText);
    const sizeError = useMemo(
        () => (isSaved ? null : validateRouteSize(route, savedRoutes)),
        [isSaved, route, savedRoutes],
    );

    // Navigating in the save handler would still trigger the discard dialog.
    useEffect(() => {
        if (isSaved) {
            navigation.popTo('MountainDetail', { mountainId: mountain.id });
        }
    }, [isSaved, mountain.id, navigation]);

    function handleSave() {
        if (nameError ?? gainError) {
            setStatus('invalid');
            scrollRef.current?.scrollTo({ y: 0 });
        } else if (!isSaved) {
            dispatch(routeImported({ ...route, name: name.trim(), gainM }));
            setStatus('saved');
        }
    }

    return (
        <Screen
            scrollRef={scrollRef}
            header={<ScreenHeader title={`Add to ${mountain.name}`} />}
            footer={
                <Button
                    label={sizeError ? 'No room to save' : 'Save route'}
                    disabled={sizeError !== null}
                    onPress={handleSave}
                />
            }
        >
            {sizeError && (
                <Notice icon="database-alert-outline" tone="danger" message={sizeError} />
            )}
            {/* The fields come first, so that the keyboard never covers them. */}
            <Card>
                <TextField
                    label="Route name"
                    value={name}
                    error={status === 'invalid' ? nameError : null}
                    enterKeyHint="done"
                    onChangeText={setName}
                />
                {!hasElevation && (
                    <>
                        <TextField
                            label="Total climb in metres"
                            value={gainText}
                            error={status === 'invalid' ? gainError : null}
                            inputMode="numeric"
                            enterKeyHint="done"
                            onChangeText={setGainText}
                        />
                        <Text variant="secondary" color="textSecondary">
                            This file has no elevation, and the time depends on it. Enter at least
                            the height of the top minus the height of the start.
                        </Text>
                    </>
                )}
            </Card>
            {mismatch && (
                <MismatchNotice
                    mountain={mountain}
                    mismatch={mismatch}
                    onChangeMountain={onChangeMountain}
                />
            )}
            <DraftNotices draft={draft} />
            <RoutePreview route={route} gainM={gainError ? null : gainM} />
            <CheckpointList checkpoints={route.checkpoints} />
            <DiscardDialog
                hasUnsavedInput={!isSaved && (name !== route.name || gainText !== '')}
                title="Discard this route?"
                message="It is added only when you tap “Save route”."
            />
        </Screen>
    );
}
