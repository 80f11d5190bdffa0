import type { TimelineEvent } from '@puncak/core';
import { formatClockTime, formatDate, toCalendarDate } from '@puncak/core';
import { useWindowDimensions, View } from 'react-native';
import { IconLabel } from '../IconLabel/IconLabel';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { describeEvent } from './describeEvent';
import { NODE_SIZE, useStyles } from './style';

const TIME_WIDTH = 42;
const MAX_TIME_FONT_SCALE = 1.3;

interface TimelineRowProps {
    event: TimelineEvent;
    utcOffsetMinutes: number;
    hasWeekday: boolean;
    isFirst: boolean;
    isLast: boolean;
}

export function TimelineRow(props: TimelineRowProps) {
    const { event, utcOffsetMinutes, hasWeekday, isFirst, isLast } = props;
    const styles = useStyles();
    // Digits differ in width, so only a shared column width keeps the connector straight.
    const minWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
    const { node, label, notes, trailingText } = describeEvent(event);

    return (
        <View accessible role="listitem" style={styles.row}>
            <View style={[styles.time, { minWidth }]}>
                <Text variant="secondary" weight="bold" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
                    {formatClockTime(event.timestamp, utcOffsetMinutes)}
                </Text>
                {hasWeekday && (
                    <Text
                        variant="caption"
                        color="textSecondary"
                        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
                    >
                        {formatDate(toCalendarDate(event.timestamp, utcOffsetMinutes), 'weekday')}
                    </Text>
                )}
            </View>
            <View style={styles.track}>
                <View style={[styles.connector, isFirst && styles.hidden]} />
                {node ? (
                    <IconTile {...node} size={NODE_SIZE} isRound />
                ) : (
                    <View style={styles.dot} />
                )}
                <View style={[styles.connector, isLast && styles.hidden]} />
            </View>
            <View style={styles.content}>
                <View style={styles.label}>
                    <Text
                        weight={node ? 'bold' : 'regular'}
                        color={event.kind === 'turnaround' ? 'danger' : 'text'}
                    >
                        {label}
                    </Text>
                    {notes.map((note) => (
                        <IconLabel key={note.label} {...note} />
                    ))}
                </View>
                <Text variant="secondary" color="textSecondary">
                    {trailingText}
                </Text>
            </View>
        </View>
    );
}
