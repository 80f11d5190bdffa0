import type { Route } from '../content';
import { getMountain } from '../content';
import { getReturnDate } from '../itinerary';
import type { CalendarDate } from '../time';
import { countDaysBetween, getEarliestOpenDate } from '../time';
import type { Trip } from './types';

/** A trip that started longer ago is past without calculating its itinerary. */
const MAX_TRIP_DAY_COUNT = 31;

/** Returns the user-facing error, or null. */
export function validateTripDate(
    date: CalendarDate,
    mountainId: string,
    now: number,
): string | null {
    return date < getEarliestOpenDate(now, getMountain(mountainId).timeZone)
        ? 'That date has passed. Pick today or later.'
        : null;
}

/** A trip is past once its return day is. Without a route, that is its day of departure. */
export function isTripPast(trip: Trip, routes: Route[], now: number): boolean {
    const mountain = getMountain(trip.mountainId);
    const earliestOpenDate = getEarliestOpenDate(now, mountain.timeZone);
    if (trip.date >= earliestOpenDate) {
        return false;
    }
    const route = routes.find(({ id }) => id === trip.routeId);
    if (!route || countDaysBetween(trip.date, earliestOpenDate) > MAX_TRIP_DAY_COUNT) {
        return true;
    }
    const { date, schedule } = trip;
    return getReturnDate({ mountain, route, date, schedule }) < earliestOpenDate;
}

function compareTrips(a: Trip, b: Trip): number {
    const [keyA, keyB] = [a.date + a.createdAt, b.date + b.createdAt];
    return Number(keyA > keyB) - Number(keyA < keyB);
}

export interface TripGroups {
    /** Soonest first. */
    upcoming: Trip[];
    /** Latest first. */
    past: Trip[];
}

export function groupTrips(trips: Trip[], routes: Route[], now: number): TripGroups {
    const upcoming: Trip[] = [];
    const past: Trip[] = [];
    for (const trip of [...trips].sort(compareTrips)) {
        (isTripPast(trip, routes, now) ? past : upcoming).push(trip);
    }
    return { upcoming, past: past.reverse() };
}
