import type { Route } from '../content';
import { estimatePlanningMinutes, getCheckpointMinutes, roundToFiveMinutes } from '../route';
import { getElement } from './getElement';
import type { Pace, TripSchedule } from './tripSchedule';
import type { DaySpan, Waypoint } from './types';

const PACE_FACTORS: Record<Pace, number> = { steady: 1, slow: 1.25 };
const DIN_KM_PER_HOUR = 4;
const DIN_DESCENT_METERS_PER_HOUR = 500;
const BREAK_FACTOR = 1.2;
const MIN_DESCENT_RATIO = 0.6;

/** DIN 33466 plus breaks, with a floor for trails whose quoted ascent shows them to be slow. */
export function estimateDescentMinutes(route: Route): number {
    const horizontalHours = route.distanceKm / DIN_KM_PER_HOUR;
    const verticalHours = route.gainM / DIN_DESCENT_METERS_PER_HOUR;
    const dinHours =
        Math.max(horizontalHours, verticalHours) + Math.min(horizontalHours, verticalHours) / 2;
    return Math.max(
        roundToFiveMinutes(dinHours * 60 * BREAK_FACTOR),
        Math.ceil(estimatePlanningMinutes(route) * MIN_DESCENT_RATIO),
    );
}

function getTopIndex({ checkpoints, reportedAccessLimit }: Route, schedule: TripSchedule): number {
    const limitIndex = checkpoints.findIndex(({ name }) => name === reportedAccessLimit);
    return limitIndex > 0 && !schedule.isAccessConfirmed ? limitIndex : checkpoints.length - 1;
}

/** Lists the round trip: up to the top, then down the same way. */
export function buildWaypoints(route: Route, schedule: TripSchedule): Waypoint[] {
    const distributeMinutes = (totalMinutes: number) =>
        getCheckpointMinutes(route, totalMinutes * PACE_FACTORS[schedule.pace]).map(Math.round);
    const ascentMinutes = distributeMinutes(estimatePlanningMinutes(route));
    const descentMinutes = distributeMinutes(estimateDescentMinutes(route));
    const topIndex = getTopIndex(route, schedule);
    const totalMinutes = getElement(ascentMinutes, topIndex) + getElement(descentMinutes, topIndex);

    return Array.from({ length: 2 * topIndex + 1 }, (_, index): Waypoint => {
        if (index <= topIndex) {
            return {
                index,
                checkpoint: getElement(route.checkpoints, index),
                stage: index === topIndex ? 'top' : 'ascent',
                walkingMinutes: getElement(ascentMinutes, index),
            };
        }
        const checkpointIndex = 2 * topIndex - index;
        return {
            index,
            checkpoint: getElement(route.checkpoints, checkpointIndex),
            stage: 'descent',
            walkingMinutes: totalMinutes - getElement(descentMinutes, checkpointIndex),
        };
    });
}

export function getTop(waypoints: Waypoint[]): Waypoint {
    return getElement(waypoints, (waypoints.length - 1) / 2);
}

export function getWalkingMinutes({ from, to }: DaySpan): number {
    return to.walkingMinutes - from.walkingMinutes;
}

/** True for the day that climbs to the top and leaves it again. */
export function isSummitDay({ from, to }: DaySpan): boolean {
    return from.stage === 'ascent' && to.stage === 'descent';
}

export function splitIntoDays(waypoints: Waypoint[], nights: Waypoint[]): DaySpan[] {
    return [getElement(waypoints, 0), ...nights].map((from, dayIndex) => ({
        from,
        to: nights[dayIndex] ?? getElement(waypoints, -1),
    }));
}
