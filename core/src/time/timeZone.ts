export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type TimeZone = 'WIB' | 'WITA';

// Fixed offsets: Indonesia has no daylight saving time, and named zones can throw on Hermes.
const UTC_OFFSET_MINUTES: Record<TimeZone, number> = { WIB: 7 * 60, WITA: 8 * 60 };

export function getUtcOffsetMinutes(timeZone: TimeZone): number {
    return UTC_OFFSET_MINUTES[timeZone];
}

/** Returns the device's UTC offset at `timestamp` (epoch milliseconds). */
export function getDeviceUtcOffsetMinutes(timestamp: number): number {
    return -new Date(timestamp).getTimezoneOffset();
}
