import { getElement } from './getElement';
import type { DaySpan, Itinerary, Waypoint } from './types';
import { getWalkingMinutes } from './waypoints';

const LITERS_PER_HOUR = 0.5;
const RESERVE_LITERS = 1;
const LITERS_PER_DRY_NIGHT = 1;

function hasWater({ checkpoint }: Waypoint): boolean {
    return checkpoint.hasWater === true;
}

function calculateWalkingLiters(span: DaySpan): number {
    return (getWalkingMinutes(span) / 60) * LITERS_PER_HOUR;
}

/**
 * The most water to carry on one day, rounded up to half a litre. It covers the whole day, in
 * case a spring is dry, or the stretch from the day's last water point to the next, if longer.
 */
export function calculateWaterLiters(
    day: DaySpan,
    { waypoints, nights }: Pick<Itinerary, 'waypoints' | 'nights'>,
): number {
    const from = waypoints.slice(day.from.index, day.to.index).filter(hasWater).at(-1) ?? day.from;
    const to = waypoints.slice(day.to.index).find(hasWater) ?? getElement(waypoints, -1);
    const dryNights = nights.filter(({ index }) => index > from.index && index < to.index);
    const stretchLiters =
        calculateWalkingLiters({ from, to }) + dryNights.length * LITERS_PER_DRY_NIGHT;
    const liters = Math.max(calculateWalkingLiters(day), stretchLiters) + RESERVE_LITERS;
    return Math.ceil(liters * 2) / 2;
}
