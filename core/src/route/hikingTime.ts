import type { Route } from '../content';

const FLAT_MINUTES_PER_KM = 15;
const CLIMB_MINUTES_PER_METER = 10 / 100;
/** Quoted ascent times of the bundled routes are a median 1.53 times the formula. */
const PLANNING_FACTOR = 1.5;

type RouteEffort = Pick<Route, 'distanceKm' | 'gainM' | 'estMinutes'>;

export function roundToFiveMinutes(minutes: number): number {
    return Math.round(minutes / 5) * 5;
}

/** Unrounded walking time at 4 km/h plus 10 minutes per 100 m of gain, without breaks. */
export function calculateFormulaMinutes(distanceKm: number, gainM: number): number {
    return distanceKm * FLAT_MINUTES_PER_KM + gainM * CLIMB_MINUTES_PER_METER;
}

/** The displayed one-way estimate. */
export function estimateHikingMinutes({ distanceKm, gainM, estMinutes }: RouteEffort): number {
    return estMinutes ?? roundToFiveMinutes(calculateFormulaMinutes(distanceKm, gainM));
}

/** The one-way time with breaks, which itineraries use. */
export function estimatePlanningMinutes({ distanceKm, gainM, estMinutes }: RouteEffort): number {
    return (
        estMinutes ??
        roundToFiveMinutes(calculateFormulaMinutes(distanceKm, gainM) * PLANNING_FACTOR)
    );
}
