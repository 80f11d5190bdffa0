import { formatDate } from '@puncak/core';
import type { DateData, DayState } from 'react-native-calendars/src/types';
import type { ColorName } from '../../theme';
import { Text } from '../Text/Text';
import { TouchableRow } from '../Touchable/TouchableRow';
import { useStyles } from './style';

/** The props that react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
    date?: DateData;
    state?: DayState;
    marking?: { selected?: boolean };
    onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps) {
    const styles = useStyles();
    if (!date) {
        return null;
    }
    const isSelected = marking?.selected === true;
    const isDisabled = state === 'disabled';
    const unselectedColor: ColorName = isDisabled ? 'outline' : 'text';

    return (
        <TouchableRow
            aria-label={formatDate(date.dateString, 'long') + (isSelected ? ', selected' : '')}
            disabled={isDisabled}
            onPress={() => onPress?.(date)}
            style={[
                styles.day,
                state === 'today' && styles.today,
                isSelected && styles.selectedDay,
            ]}
        >
            <Text
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'onAction' : unselectedColor}
                maxFontSizeMultiplier={1.5}
            >
                {date.day}
            </Text>
        </TouchableRow>
    );
}
