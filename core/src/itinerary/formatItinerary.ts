import { formatCount } from '../text';
import { formatClockTime, formatDate, toCalendarDate } from '../time';
import type { Itinerary } from './types';

/** "Sat 10 Jul, 05:45" */
export function formatDayAndTime(timestamp: number, utcOffsetMinutes: number): string {
    const date = formatDate(toCalendarDate(timestamp, utcOffsetMinutes), 'short');
    return `${date}, ${formatClockTime(timestamp, utcOffsetMinutes)}`;
}

/** "Day hike" or "3 days, 2 nights" */
export function formatTripLength({ days, nights }: Itinerary): string {
    return nights.length === 0
        ? 'Day hike'
        : `${formatCount(days.length, 'day')}, ${formatCount(nights.length, 'night')}`;
}
