import type { ItineraryDay } from '@puncak/core';
import { buildTimeline, formatClockTime, formatDate, formatDuration } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Divider } from '../../components/Card/Divider';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { StatRow } from '../../components/StatRow/StatRow';
import { Text } from '../../components/Text/Text';
import { Timeline } from '../../components/Timeline/Timeline';
import { StartTimeSheet } from './StartTimeSheet';
import { styles } from './style';
import type { ScheduleEditorProps } from './types';

interface DayCardProps extends ScheduleEditorProps {
    day: ItineraryDay;
    dayIndex: number;
}

export function DayCard(props: DayCardProps) {
    const { itinerary, day, dayIndex } = props;
    const { days, utcOffsetMinutes } = itinerary;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const title = `Day ${dayIndex + 1}`;
    const startLabel = `Start ${formatClockTime(day.startTimestamp, utcOffsetMinutes)}`;

    return (
        <Card>
            <View style={styles.dayHeader}>
                <View>
                    <Text role="heading" variant="section">
                        {title}
                    </Text>
                    <Text variant="secondary" color="textSecondary">
                        {formatDate(day.date, 'long')}
                    </Text>
                </View>
                <Button
                    label={startLabel}
                    aria-label={`${startLabel}, ${title}`}
                    icon="clock-edit-outline"
                    variant="tonal"
                    isCompact
                    onPress={() => setIsSheetOpen(true)}
                />
            </View>
            <StatRow
                stats={[
                    { label: 'Walking', value: formatDuration(day.walkingMinutes) },
                    { label: 'In the dark', value: formatDuration(day.darkMinutes) },
                    { label: 'Water to carry', value: `${day.waterLiters} L` },
                ]}
            />
            <Divider />
            {buildTimeline(day, dayIndex === days.length - 1).map(({ direction, events }) => (
                <View key={direction ?? 'all'} style={styles.timelineSection}>
                    {direction && <SectionHeader title={`Way ${direction}`} variant="overline" />}
                    <Timeline
                        events={events}
                        utcOffsetMinutes={utcOffsetMinutes}
                        headingDate={day.date}
                    />
                </View>
            ))}
            <StartTimeSheet
                {...props}
                isVisible={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            />
        </Card>
    );
}
