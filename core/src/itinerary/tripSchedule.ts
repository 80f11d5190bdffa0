import * as v from 'valibot';

/** The hiker's itinerary choices, stored with the trip. */
export const tripScheduleSchema = v.object({
    pace: v.picklist(['steady', 'slow']),
});
export type TripSchedule = v.InferOutput<typeof tripScheduleSchema>;

export const DEFAULT_TRIP_SCHEDULE: TripSchedule = { pace: 'steady' };

/** Drops the choices that belong to one route, for use when a trip's route changes. */
export function resetScheduleForRoute({ pace }: TripSchedule): TripSchedule {
    return { ...DEFAULT_TRIP_SCHEDULE, pace };
}
