import type { CalendarDate } from '@puncak/core';
import { useMemo } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { useStyles } from './style';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DateCalendarProps {
    selectedDate: CalendarDate | undefined;
    minDate: CalendarDate;
    onSelect: (date: CalendarDate) => void;
}

export function DateCalendar({ selectedDate, minDate, onSelect }: DateCalendarProps) {
    const styles = useStyles();
    const markedDates = useMemo(
        () => (selectedDate ? { [selectedDate]: { selected: true } } : {}),
        [selectedDate],
    );

    return (
        <Calendar
            hideExtraDays
            current={selectedDate && selectedDate > minDate ? selectedDate : minDate}
            minDate={minDate}
            firstDay={MONDAY}
            markedDates={markedDates}
            theme={CALENDAR_THEME}
            dayComponent={CalendarDay}
            customHeader={CalendarHeader}
            onDayPress={({ dateString }) => onSelect(dateString)}
            style={styles.calendar}
        />
    );
}
