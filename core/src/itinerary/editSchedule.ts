import { getElement } from './getElement';
import { getMinuteOfDay } from './startTimes';
import { resetScheduleForRoute } from './tripSchedule';
import type { TripSchedule } from './tripSchedule';
import type { Itinerary, Waypoint } from './types';

function toOvernightStops(nights: Waypoint[]): TripSchedule['overnightStops'] {
    return nights.map(({ index, checkpoint }) => ({
        waypointIndex: index,
        checkpointName: checkpoint.name,
    }));
}

/** The start of one day in minutes after midnight at the mountain. */
export function getStartMinute({ days, utcOffsetMinutes }: Itinerary, dayIndex: number): number {
    return getMinuteOfDay(getElement(days, dayIndex).startTimestamp, utcOffsetMinutes);
}

/**
 * Sets one day's start, or restores its default when `startMinute` is null. The nights are stored
 * with it, so that a later change of pace cannot move the start to a different day.
 */
export function setStartMinute(
    { schedule, days, nights }: Itinerary,
    dayIndex: number,
    startMinute: number | null,
): TripSchedule {
    const startMinutes = days.map((_, index) => schedule.startMinutes?.[index] ?? null);
    startMinutes[dayIndex] = startMinute;
    return {
        ...schedule,
        overnightStops: toOvernightStops(nights),
        startMinutes,
        isSunriseArrival: getElement(days, dayIndex).topStop ? false : schedule.isSunriseArrival,
    };
}

/** Adds or removes a night. The days change, so their start times return to the defaults. */
export function toggleNight(
    { schedule, waypoints, nights }: Itinerary,
    waypointIndex: number,
): TripSchedule {
    const isNight = (index: number) => nights.some((night) => night.index === index);
    const nextNights = waypoints.filter(({ index }) =>
        index === waypointIndex ? !isNight(index) : isNight(index),
    );
    return { ...schedule, overnightStops: toOvernightStops(nextNights), startMinutes: undefined };
}

/** Restores the default nights and times. The pace and the end of the route stay. */
export function resetPlan({ pace, isAccessConfirmed }: TripSchedule): TripSchedule {
    return { pace, isAccessConfirmed };
}

export function isPlanCustomized(schedule: TripSchedule): boolean {
    return schedule.overnightStops !== undefined || schedule.isSunriseArrival !== undefined;
}

/** Moves the end of the route, which invalidates the nights and times. */
export function setAccessConfirmed(
    schedule: TripSchedule,
    isAccessConfirmed: boolean,
): TripSchedule {
    return { ...resetScheduleForRoute(schedule), isAccessConfirmed };
}
