import type { TripGear } from '../gear';
import type { HealthAnswer } from '../health';
import type { TripSchedule } from '../itinerary';
import type { CalendarDate } from '../time';

export interface Trip {
    id: string;
    name: string;
    mountainId: string;
    /** May name a route that no longer exists. */
    routeId: string;
    /** The day of departure at the mountain. */
    date: CalendarDate;
    /** ISO 8601 date and time. */
    createdAt: string;
    schedule: TripSchedule;
    gear: TripGear;
    health: HealthAnswer | null;
    /** False once the gear check has failed since `health` was submitted. */
    isHealthSubmitted: boolean;
}
