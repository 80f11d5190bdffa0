import type { Checkpoint, Mountain, Route } from '../content';
import type { CalendarDate } from '../time';
import type { TripSchedule } from './tripSchedule';

export interface ItineraryInput {
    mountain: Mountain;
    route: Route;
    /** The day of departure at the mountain. */
    date: CalendarDate;
    schedule: TripSchedule;
}

/** One visit to a checkpoint. Every checkpoint but the top is visited twice. */
export interface Waypoint {
    /** Position in the round trip. */
    index: number;
    checkpoint: Checkpoint;
    /** The top is the furthest point of the plan, which is not always the summit. */
    stage: 'ascent' | 'top' | 'descent';
    /** Cumulative walking time from the trailhead, without the stop at the top. */
    walkingMinutes: number;
}

/** The waypoints at which one day starts and ends. */
export interface DaySpan {
    from: Waypoint;
    to: Waypoint;
}

export interface TimedWaypoint extends Waypoint {
    /** Epoch milliseconds, as are all timestamps below. */
    timestamp: number;
}

export interface Daylight {
    sunriseTimestamp: number;
    sunsetTimestamp: number;
}

export interface TopStop {
    arrivalTimestamp: number;
    departureTimestamp: number;
    turnaroundTimestamp: number;
}

/** The sun times are those of the date at the top, or of `date` on a day without `topStop`. */
export interface ItineraryDay extends DaySpan, Daylight {
    /** The date of `startTimestamp`. */
    date: CalendarDate;
    startTimestamp: number;
    endTimestamp: number;
    /** From `from` to `to`, both included. */
    waypoints: TimedWaypoint[];
    /** Null unless the day climbs to the top and leaves it again. */
    topStop: TopStop | null;
    walkingMinutes: number;
    /** Walking time between sunset and sunrise. */
    darkMinutes: number;
    /** The most water to carry at once. */
    waterLiters: number;
}

export interface Itinerary {
    /** The schedule in effect: the default if the stored one does not fit the route. */
    schedule: TripSchedule;
    utcOffsetMinutes: number;
    /** The whole round trip. */
    waypoints: Waypoint[];
    top: Waypoint;
    days: ItineraryDay[];
    /** The waypoints at which the nights are spent. */
    nights: Waypoint[];
    isSunriseArrival: boolean;
    startTimestamp: number;
    topTimestamp: number;
    endTimestamp: number;
}
