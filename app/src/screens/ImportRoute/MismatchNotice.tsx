import type { Mountain, MountainMismatch } from '@puncak/core';
import { formatKilometers } from '@puncak/core';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';

interface MismatchNoticeProps {
    mountain: Mountain;
    mismatch: MountainMismatch;
    onChangeMountain: (mountainId: string) => void;
}

export function MismatchNotice({ mountain, mismatch, onChangeMountain }: MismatchNoticeProps) {
    const { distanceKm, nearestMountain, nearestDistanceKm, isOnNearestMountain } = mismatch;
    const location = isOnNearestMountain
        ? `It looks like a route on ${nearestMountain.name}.`
        : `The nearest mountain in Puncak is ${nearestMountain.name}, ${formatKilometers(nearestDistanceKm)} from it.`;

    return (
        <Notice
            icon="map-marker-question-outline"
            tone="warning"
            title={`This track is ${formatKilometers(distanceKm)} from ${mountain.name}`}
            message={`${location} Saved here, it gets ${mountain.name}’s weather and rules.`}
        >
            {isOnNearestMountain && (
                <Button
                    variant="text"
                    trailingIcon="arrow-right"
                    label={`Add to ${nearestMountain.name} instead`}
                    onPress={() => onChangeMountain(nearestMountain.id)}
                />
            )}
        </Notice>
    );
}
