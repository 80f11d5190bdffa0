import { getTimes } from 'suncalc';
import type { Coordinate, Mountain } from '../content';
import { addDays, getMountainDate, getStartOfDay, HOUR_MS, MINUTE_MS } from '../time';
import type { CalendarDate } from '../time';
import type { Daylight } from './types';

const SOLAR_MINUTES_PER_DEGREE = 4;

/** Sea-level sun times on `date`, a calendar date at the coordinate. */
export function calculateSunTimes({ lat, lon, date }: Coordinate & { date: CalendarDate }): {
    sunrise: Date;
    sunset: Date;
} {
    const meanSolarNoon = getStartOfDay(date, lon * SOLAR_MINUTES_PER_DEGREE) + 12 * HOUR_MS;
    const { sunrise, sunset } = getTimes(new Date(meanSolarNoon), lat, lon);
    if (!sunrise || !sunset) {
        throw new RangeError(`lat ${lat} has no sunrise or sunset on date ${date}`);
    }
    return { sunrise, sunset };
}

function roundToMinute(time: Date): number {
    return Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

export function getDaylight({ lat, lon }: Mountain, date: CalendarDate): Daylight {
    const { sunrise, sunset } = calculateSunTimes({ lat, lon, date });
    return { sunriseTimestamp: roundToMinute(sunrise), sunsetTimestamp: roundToMinute(sunset) };
}

/** Counts the minutes between the two timestamps that fall between sunset and sunrise. */
export function countDarkMinutes(mountain: Mountain, start: number, end: number): number {
    const lastDate = getMountainDate(mountain, end);
    let darkMs = end - start;
    for (let date = getMountainDate(mountain, start); date <= lastDate; date = addDays(date, 1)) {
        const { sunriseTimestamp, sunsetTimestamp } = getDaylight(mountain, date);
        darkMs -= Math.max(0, Math.min(end, sunsetTimestamp) - Math.max(start, sunriseTimestamp));
    }
    return darkMs / MINUTE_MS;
}
