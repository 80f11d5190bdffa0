import type { Pace } from '@puncak/core';
import { isPlanCustomized, resetPlan } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Card/ListCard';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import { CheckboxRow } from './CheckboxRow';
import { NightsSheet } from './NightsSheet';
import { styles } from './style';
import type { ScheduleEditorProps } from './types';

const PACE_OPTIONS: { label: string; value: Pace }[] = [
    { label: 'Steady', value: 'steady' },
    { label: 'Slow', value: 'slow' },
];

export function PlanOptions({ itinerary, onChange }: ScheduleEditorProps) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { schedule, days, nights, isSunriseArrival } = itinerary;
    const hasSummitDay = days.some(({ topStop }) => topStop !== null);

    return (
        <>
            <ListCard>
                <View style={styles.paceRow}>
                    <Text variant="label">Pace</Text>
                    <SegmentedControl
                        label="Pace"
                        options={PACE_OPTIONS}
                        value={schedule.pace}
                        onChange={(pace) => onChange({ ...schedule, pace })}
                    />
                </View>
                {hasSummitDay && (
                    <CheckboxRow
                        title="Arrive for sunrise"
                        subtitle="At the top 15 minutes before the sun"
                        isChecked={isSunriseArrival}
                        onPress={() =>
                            onChange({ ...schedule, isSunriseArrival: !isSunriseArrival })
                        }
                    />
                )}
                <ListRow
                    title="Overnight stops"
                    subtitle={nights.map(({ checkpoint }) => checkpoint.name).join(', ') || 'None'}
                    onPress={() => setIsSheetOpen(true)}
                />
                {isPlanCustomized(schedule) && (
                    <ListRow
                        title="Reset times and stops"
                        titleColor="action"
                        trailing={<Icon name="restore" size={22} color="action" />}
                        onPress={() => onChange(resetPlan(schedule))}
                    />
                )}
            </ListCard>
            <NightsSheet
                itinerary={itinerary}
                onChange={onChange}
                isVisible={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}
