import {
    formatClockTime,
    formatDate,
    getUtcOffsetMinutes,
    HOUR_MS,
    MINUTE_MS,
    toCalendarDate,
} from '../time';
import type { TimeZone } from '../time';

const CACHE_TTL_MS = HOUR_MS;

/**
 * `now` may be rounded down to the minute. A `fetchedAt` further in the future means that the
 * clock was set back, so the age is unknown.
 */
export function isForecastFresh(fetchedAt: number, now: number): boolean {
    const ageMs = now - fetchedAt;
    return ageMs > -MINUTE_MS && ageMs < CACHE_TTL_MS;
}

/** "Updated 09:20 WIB", or "Updated Sat 10 Jul, 18:00 WIB" on another day at the mountain. */
export function formatUpdatedLabel(fetchedAt: number, now: number, timeZone: TimeZone): string {
    const utcOffsetMinutes = getUtcOffsetMinutes(timeZone);
    const date = toCalendarDate(fetchedAt, utcOffsetMinutes);
    const time = `${formatClockTime(fetchedAt, utcOffsetMinutes)} ${timeZone}`;
    const isToday = date === toCalendarDate(now, utcOffsetMinutes);
    return isToday ? `Updated ${time}` : `Updated ${formatDate(date, 'short')}, ${time}`;
}
