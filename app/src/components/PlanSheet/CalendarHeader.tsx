import { formatMonth } from '@puncak/core';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** The props that react-native-calendars passes to its `customHeader`. */
interface CalendarHeaderProps {
    month: Pick<Date, 'getMonth' | 'getFullYear'>;
    addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose arrows have no accessible name and are too small. */
export function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
    const styles = useStyles();

    return (
        <View>
            <View style={styles.monthRow}>
                <Text role="heading" aria-live="polite" variant="section" style={styles.month}>
                    {`${formatMonth(month.getMonth() + 1)} ${month.getFullYear()}`}
                </Text>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    variant="plain"
                    onPress={() => addMonth(-1)}
                />
                <IconButton
                    icon="chevron-right"
                    label="Next month"
                    variant="plain"
                    onPress={() => addMonth(1)}
                />
            </View>
            <View aria-hidden style={styles.weekdays}>
                {WEEKDAY_INITIALS.map((initial, index) => (
                    <Text
                        key={index}
                        variant="caption"
                        color="textSecondary"
                        style={styles.weekday}
                    >
                        {initial}
                    </Text>
                ))}
            </View>
        </View>
    );
}
