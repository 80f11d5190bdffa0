import { DAY_MS, getDeviceUtcOffsetMinutes, getUtcOffsetMinutes, MINUTE_MS } from './timeZone';
import type { TimeZone } from './timeZone';

/** `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** Returns the date of `timestamp` (epoch milliseconds) at `utcOffsetMinutes`. */
export function toCalendarDate(timestamp: number, utcOffsetMinutes: number): CalendarDate {
    return new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds of 00:00 on `date` at `utcOffsetMinutes`. */
export function getStartOfDay(date: CalendarDate, utcOffsetMinutes: number): number {
    return Date.parse(`${date}T00:00:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

export function getDeviceDate(timestamp: number): CalendarDate {
    return toCalendarDate(timestamp, getDeviceUtcOffsetMinutes(timestamp));
}

export function getMountainDate(
    { timeZone }: { timeZone: TimeZone },
    timestamp: number,
): CalendarDate {
    return toCalendarDate(timestamp, getUtcOffsetMinutes(timeZone));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
    return toCalendarDate(getStartOfDay(date, 0) + dayCount * DAY_MS, 0);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
    return (getStartOfDay(to, 0) - getStartOfDay(from, 0)) / DAY_MS;
}

/** Returns the month, 1–12. */
export function getMonth(date: CalendarDate): number {
    return Number(date.slice(5, 7));
}

/** A date is past only once it has ended both on the device and at the mountain. */
export function getEarliestOpenDate(now: number, timeZone: TimeZone): CalendarDate {
    const utcOffsetMinutes = Math.min(
        getDeviceUtcOffsetMinutes(now),
        getUtcOffsetMinutes(timeZone),
    );
    return toCalendarDate(now, utcOffsetMinutes);
}
