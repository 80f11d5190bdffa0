import { getMountainDate, getStartOfDay, getUtcOffsetMinutes, MINUTE_MS } from '../time';
import type { CalendarDate } from '../time';
import { getElement } from './getElement';
import { getPermittedNightCount, listOvernightOptions } from './overnightSites';
import { proposeNights } from './proposeNights';
import {
    getDefaultStart,
    getNextStart,
    getSunriseStart,
    getTurnaround,
    isSunriseArrivalDefault,
    TOP_STOP_MINUTES,
} from './startTimes';
import type { DayContext } from './startTimes';
import { countDarkMinutes, getDaylight } from './sunTimes';
import { resetScheduleForRoute } from './tripSchedule';
import type { TripSchedule } from './tripSchedule';
import type { Itinerary, ItineraryDay, ItineraryInput, TopStop, Waypoint } from './types';
import { calculateWaterLiters } from './water';
import { buildWaypoints, getTop, getWalkingMinutes, isSummitDay, splitIntoDays } from './waypoints';

function isScheduleApplicable(schedule: TripSchedule, waypoints: Waypoint[]): boolean {
    const { overnightStops = [], startMinutes } = schedule;
    const options = listOvernightOptions(waypoints);
    const areStopsValid = overnightStops.every(
        ({ waypointIndex, checkpointName }, stopIndex) =>
            waypointIndex > (overnightStops[stopIndex - 1]?.waypointIndex ?? 0) &&
            options.some(
                ({ index, checkpoint }) =>
                    index === waypointIndex && checkpoint.name === checkpointName,
            ),
    );
    return areStopsValid && (!startMinutes || startMinutes.length === overnightStops.length + 1);
}

function getArrival(day: DayContext, start: number, waypoint: Waypoint): number {
    const stopMinutes = isSummitDay(day) && waypoint.stage === 'descent' ? TOP_STOP_MINUTES : 0;
    return start + (getWalkingMinutes({ from: day.from, to: waypoint }) + stopMinutes) * MINUTE_MS;
}

function buildTopStop(day: DayContext, start: number): TopStop {
    const arrivalTimestamp = getArrival(day, start, day.top);
    return {
        arrivalTimestamp,
        departureTimestamp: arrivalTimestamp + TOP_STOP_MINUTES * MINUTE_MS,
        turnaroundTimestamp: getTurnaround(day, getMountainDate(day.mountain, arrivalTimestamp)),
    };
}

function buildDay(
    day: DayContext,
    start: number,
    { waypoints, nights }: Pick<Itinerary, 'waypoints' | 'nights'>,
): ItineraryDay {
    const { mountain, from, to } = day;
    const end = getArrival(day, start, to);
    const topStop = isSummitDay(day) ? buildTopStop(day, start) : null;
    const darkStopMinutes = topStop
        ? countDarkMinutes(mountain, topStop.arrivalTimestamp, topStop.departureTimestamp)
        : 0;
    return {
        from,
        to,
        date: getMountainDate(mountain, start),
        startTimestamp: start,
        endTimestamp: end,
        waypoints: waypoints
            .slice(from.index, to.index + 1)
            .map((waypoint) => ({ ...waypoint, timestamp: getArrival(day, start, waypoint) })),
        topStop,
        ...getDaylight(mountain, getMountainDate(mountain, topStop?.arrivalTimestamp ?? start)),
        walkingMinutes: getWalkingMinutes(day),
        darkMinutes: countDarkMinutes(mountain, start, end) - darkStopMinutes,
        waterLiters: calculateWaterLiters(day, { waypoints, nights }),
    };
}

function getStart(day: DayContext, startMinute: number | null, isSunriseArrival: boolean): number {
    if (isSunriseArrival && isSummitDay(day)) {
        return getSunriseStart(day);
    }
    return startMinute === null ? getDefaultStart(day) : getNextStart(day, startMinute);
}

/** Plans the round trip. A schedule that does not fit the route yields the default plan. */
export function buildItinerary(input: ItineraryInput): Itinerary {
    const { mountain, route, date, schedule } = input;
    const waypoints = buildWaypoints(route, schedule);
    if (!isScheduleApplicable(schedule, waypoints)) {
        return buildItinerary({ ...input, schedule: resetScheduleForRoute(schedule) });
    }

    const utcOffsetMinutes = getUtcOffsetMinutes(mountain.timeZone);
    const top = getTop(waypoints);
    const nights =
        schedule.overnightStops?.map(({ waypointIndex }) => getElement(waypoints, waypointIndex)) ??
        proposeNights(waypoints, getPermittedNightCount(input));
    const spans = splitIntoDays(waypoints, nights);
    const summitSpan = spans.find(isSummitDay);
    const isSunriseArrival =
        summitSpan !== undefined &&
        (schedule.isSunriseArrival ?? isSunriseArrivalDefault(waypoints, summitSpan));

    const days: ItineraryDay[] = [];
    let earliestStart = getStartOfDay(date, utcOffsetMinutes);
    for (const [dayIndex, span] of spans.entries()) {
        const context = { ...span, mountain, top, earliestStart };
        const startMinute = schedule.startMinutes?.[dayIndex] ?? null;
        const start = getStart(context, startMinute, isSunriseArrival);
        const day = buildDay(context, start, { waypoints, nights });
        days.push(day);
        // An overnight stop lasts at least until the sun has set.
        earliestStart = Math.max(day.endTimestamp + MINUTE_MS, day.sunsetTimestamp);
    }

    const topVisits = days.flatMap((day) => day.waypoints).filter(({ stage }) => stage === 'top');
    return {
        schedule,
        utcOffsetMinutes,
        waypoints,
        top,
        days,
        nights,
        isSunriseArrival,
        startTimestamp: getElement(days, 0).startTimestamp,
        topTimestamp: getElement(topVisits, 0).timestamp,
        endTimestamp: getElement(days, -1).endTimestamp,
    };
}

/** The date, at the mountain, on which the hiker is back at the trailhead. */
export function getReturnDate(input: ItineraryInput): CalendarDate {
    return getMountainDate(input.mountain, buildItinerary(input).endTimestamp);
}
