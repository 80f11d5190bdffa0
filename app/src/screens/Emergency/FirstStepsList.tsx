import type { EmergencyKind } from '@puncak/core';
import { ListCard } from '../../components/Card/ListCard';
import type { IconName } from '../../components/Icon/Icon';
import { FirstStepsRow } from './FirstStepsRow';

const ROWS: { kind: EmergencyKind; icon: IconName }[] = [
    { kind: 'notBreathing', icon: 'heart-pulse' },
    { kind: 'injury', icon: 'bandage' },
    { kind: 'hypothermia', icon: 'snowflake' },
    { kind: 'altitudeSickness', icon: 'image-filter-hdr' },
    { kind: 'lost', icon: 'compass-outline' },
    { kind: 'lightning', icon: 'lightning-bolt' },
    { kind: 'heatStroke', icon: 'sun-thermometer-outline' },
    { kind: 'eruption', icon: 'volcano-outline' },
];

export function FirstStepsList() {
    return (
        <ListCard>
            {ROWS.map((row) => (
                <FirstStepsRow key={row.kind} {...row} />
            ))}
        </ListCard>
    );
}
