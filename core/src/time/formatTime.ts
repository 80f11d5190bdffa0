import { format } from 'date-fns/format';
import type { CalendarDate } from './calendarDate';
import { MINUTE_MS } from './timeZone';

const DATE_PATTERNS = {
    long: 'EEEE, d MMMM',
    short: 'EEE d MMM',
    withYear: 'd MMM yyyy',
    weekday: 'EEE',
};

/** "Saturday, 10 July", "Sat 10 Jul", "10 Jul 2027" or "Sat". */
export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
    // date-fns formats in the device zone; device noon is on `date` in every zone.
    return format(new Date(`${date}T12:00:00`), DATE_PATTERNS[style]);
}

/** Formats `month` (1–12) as "July". */
export function formatMonth(month: number): string {
    return format(new Date(2000, month - 1, 15), 'MMMM');
}

/** Formats `timestamp` (epoch milliseconds) as 24-hour "hh:mm" at `utcOffsetMinutes`. */
export function formatClockTime(timestamp: number, utcOffsetMinutes: number): string {
    return new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
}

/** Formats as "h:mm"; the hours do not wrap at 24. */
export function formatDuration(minutes: number): string {
    const wholeMinutes = Math.round(minutes);
    return `${Math.floor(wholeMinutes / 60)}:${String(wholeMinutes % 60).padStart(2, '0')}`;
}
