import type { Mountain } from '../content';
import {
    addDays,
    DAY_MS,
    getMountainDate,
    getStartOfDay,
    getUtcOffsetMinutes,
    HOUR_MS,
    MINUTE_MS,
} from '../time';
import type { CalendarDate } from '../time';
import { getDaylight } from './sunTimes';
import { MINUTES_PER_DAY } from './tripSchedule';
import type { DaySpan, Waypoint } from './types';
import { getTop, getWalkingMinutes, isSummitDay } from './waypoints';

export const TOP_STOP_MINUTES = 30;
const SUNRISE_LEAD_MINUTES = 15;
const START_STEP_MINUTES = 15;
const SUNSET_MARGIN_MINUTES = 30;
/** Slack that a default start leaves before the turnaround or the sunset margin. */
const DEFAULT_SLACK_MINUTES = 30;
const DAY_HIKE_START_HOUR = 7;
const APPROACH_START_HOUR = 8;
const MAX_DEFAULT_SUNRISE_ASCENT_MINUTES = 4.5 * 60;

export interface DayContext extends DaySpan {
    mountain: Mountain;
    top: Waypoint;
    /** The day starts within the 24 hours from this timestamp. */
    earliestStart: number;
}

function getTimestampAtHour({ timeZone }: Mountain, date: CalendarDate, hour: number): number {
    return getStartOfDay(date, getUtcOffsetMinutes(timeZone)) + hour * HOUR_MS;
}

/** Returns the minutes after midnight, 0–1439, of `timestamp` at `utcOffsetMinutes`. */
export function getMinuteOfDay(timestamp: number, utcOffsetMinutes: number): number {
    return (timestamp / MINUTE_MS + utcOffsetMinutes) % MINUTES_PER_DAY;
}

/** Returns the first timestamp from `earliestStart` at which the clock shows `startMinute`. */
export function getNextStart({ mountain, earliestStart }: DayContext, startMinute: number): number {
    const midnight = getTimestampAtHour(mountain, getMountainDate(mountain, earliestStart), 0);
    const start = midnight + startMinute * MINUTE_MS;
    return start < earliestStart ? start + DAY_MS : start;
}

function getLatestDeparture(mountain: Mountain, date: CalendarDate, span: DaySpan): number {
    const { sunsetTimestamp } = getDaylight(mountain, date);
    return sunsetTimestamp - (SUNSET_MARGIN_MINUTES + getWalkingMinutes(span)) * MINUTE_MS;
}

/** The earlier of noon and the last departure from the top that ends the day in daylight. */
export function getTurnaround({ mountain, top, to }: DayContext, date: CalendarDate): number {
    return Math.min(
        getTimestampAtHour(mountain, date, 12),
        getLatestDeparture(mountain, date, { from: top, to }),
    );
}

export function getSunriseStart({ mountain, from, top, earliestStart }: DayContext): number {
    const leadMs = (getWalkingMinutes({ from, to: top }) + SUNRISE_LEAD_MINUTES) * MINUTE_MS;
    const getStart = (date: CalendarDate) => getDaylight(mountain, date).sunriseTimestamp - leadMs;
    const firstDate = getMountainDate(mountain, earliestStart + leadMs);
    if (getStart(firstDate) >= earliestStart) {
        return getStart(firstDate);
    }
    // Sunrise drifts from day to day, which must not move the departure to another date.
    return Math.min(getStart(addDays(firstDate, 1)), earliestStart + DAY_MS - MINUTE_MS);
}

function getStartRange(day: DayContext, date: CalendarDate): { preferred: number; latest: number } {
    const { mountain, from, top } = day;
    if (!isSummitDay(day)) {
        return {
            preferred: getTimestampAtHour(mountain, date, APPROACH_START_HOUR),
            latest: getLatestDeparture(mountain, date, day),
        };
    }
    const minutesUntilDescent = getWalkingMinutes({ from, to: top }) + TOP_STOP_MINUTES;
    return {
        preferred:
            from.index === 0
                ? getTimestampAtHour(mountain, date, DAY_HIKE_START_HOUR)
                : getDaylight(mountain, date).sunriseTimestamp + START_STEP_MINUTES * MINUTE_MS,
        latest: getTurnaround(day, date) - minutesUntilDescent * MINUTE_MS,
    };
}

/** A morning start, moved earlier where the turnaround or the sunset requires it. */
export function getDefaultStart(day: DayContext): number {
    const morningDate = getMountainDate(day.mountain, day.earliestStart + 12 * HOUR_MS);
    const { preferred, latest } = getStartRange(day, morningDate);
    const start = Math.min(preferred, latest - DEFAULT_SLACK_MINUTES * MINUTE_MS);
    const startMinute = getMinuteOfDay(start, getUtcOffsetMinutes(day.mountain.timeZone));
    return getNextStart(day, startMinute - (startMinute % START_STEP_MINUTES));
}

/** A short climb from a camp is made for sunrise, unless it would cross a hazard in darkness. */
export function isSunriseArrivalDefault(waypoints: Waypoint[], { from }: DaySpan): boolean {
    const top = getTop(waypoints);
    return (
        from.index > 0 &&
        getWalkingMinutes({ from, to: top }) <= MAX_DEFAULT_SUNRISE_ASCENT_MINUTES &&
        waypoints
            .slice(from.index, top.index)
            .every(({ checkpoint }) => checkpoint.kind !== 'hazard')
    );
}
