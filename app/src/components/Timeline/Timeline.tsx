import type { CalendarDate, TimelineEvent } from '@puncak/core';
import { toCalendarDate } from '@puncak/core';
import { View } from 'react-native';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
    events: TimelineEvent[];
    utcOffsetMinutes: number;
    /** The date that the heading states; an event on any other date shows its weekday. */
    headingDate?: CalendarDate;
}

export function Timeline({ events, utcOffsetMinutes, headingDate }: TimelineProps) {
    return (
        <View role="list">
            {events.map((event, index) => (
                <TimelineRow
                    key={index}
                    event={event}
                    utcOffsetMinutes={utcOffsetMinutes}
                    hasWeekday={toCalendarDate(event.timestamp, utcOffsetMinutes) !== headingDate}
                    isFirst={index === 0}
                    isLast={index === events.length - 1}
                />
            ))}
        </View>
    );
}
