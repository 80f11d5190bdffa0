import type { Readiness } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button/Button';
import { getStepActionLabel } from './readinessLabels';

/** Opens the check that has not passed yet. */
export function NextStepButton({ tripId, readiness }: { tripId: string; readiness: Readiness }) {
    const navigation = useNavigation();
    const screenName = readiness.step === 'gear' ? 'GearCheck' : 'HealthCheck';

    return (
        <Button
            isCompact
            label={getStepActionLabel(readiness)}
            trailingIcon="arrow-right"
            onPress={() => navigation.navigate(screenName, { tripId })}
        />
    );
}
