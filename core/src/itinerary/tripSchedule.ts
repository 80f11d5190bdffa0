import * as v from 'valibot';

export const MINUTES_PER_DAY = 24 * 60;

const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The name detects an index that points at another checkpoint after a content update. */
const overnightStopSchema = v.object({ waypointIndex: indexSchema, checkpointName: v.string() });

/** The hiker's itinerary choices, stored with the trip. An absent field means its default. */
export const tripScheduleSchema = v.object({
    pace: v.picklist(['steady', 'slow']),
    /** True once the hiker has confirmed that the route is open beyond its reported limit. */
    isAccessConfirmed: v.optional(v.boolean()),
    isSunriseArrival: v.optional(v.boolean()),
    /** In walking order. */
    overnightStops: v.optional(v.array(overnightStopSchema)),
    /** One entry per day, in minutes after midnight at the mountain; null means the default. */
    startMinutes: v.optional(
        v.array(v.nullable(v.pipe(indexSchema, v.maxValue(MINUTES_PER_DAY - 1)))),
    ),
});
export type TripSchedule = v.InferOutput<typeof tripScheduleSchema>;
export type Pace = TripSchedule['pace'];

export const DEFAULT_TRIP_SCHEDULE: TripSchedule = { pace: 'steady' };

/** Drops the choices that belong to one route, for use when a trip's route changes. */
export function resetScheduleForRoute({ pace }: TripSchedule): TripSchedule {
    return { ...DEFAULT_TRIP_SCHEDULE, pace };
}
