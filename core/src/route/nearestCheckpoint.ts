import type { Checkpoint, Coordinate, Route } from '../content';
import { measureDistanceM } from './distance';
import { measureDistanceToSegment } from './geometry';
import { projectToMeters, toCoordinate } from './projection';
import { getRouteLines } from './routeShape';

/** Within GPS error of a checkpoint. */
export const AT_CHECKPOINT_DISTANCE_M = 30;
/** An overview line strays up to 900 m from the trail; the rest allows for GPS error. */
const OVERVIEW_TOLERANCE_M = 1000;
const TRACK_TOLERANCE_M = 150;

export interface NearestCheckpoint {
    route: Route;
    checkpoint: Checkpoint;
    /** Straight-line distance to `checkpoint`. */
    distanceM: number;
    /** Whether the coordinate is within the tolerance of the route's line. */
    isOnRoute: boolean;
}

function isNearRouteLine(route: Route, coordinate: Coordinate): boolean {
    const toleranceM = route.track ? TRACK_TOLERANCE_M : OVERVIEW_TOLERANCE_M;
    return getRouteLines(route).some((line) => {
        const points = line.map((latLon) => projectToMeters(toCoordinate(latLon), coordinate));
        return points.some(
            (point, index) =>
                measureDistanceToSegment({ x: 0, y: 0 }, point, points[index + 1] ?? point) <=
                toleranceM,
        );
    });
}

/**
 * Prefers the routes that `coordinate` is on, so a hiker on a long leg is not matched to a
 * neighboring route. On a tie the earlier route wins. Returns null when `routes` is empty.
 */
export function findNearestCheckpoint(
    routes: readonly Route[],
    coordinate: Coordinate,
): NearestCheckpoint | null {
    const nearbyRoutes = routes.filter((route) => isNearRouteLine(route, coordinate));
    const isOnRoute = nearbyRoutes.length > 0;
    let nearest: NearestCheckpoint | null = null;
    for (const route of isOnRoute ? nearbyRoutes : routes) {
        for (const checkpoint of route.checkpoints) {
            const distanceM = measureDistanceM(coordinate, checkpoint);
            if (!nearest || distanceM < nearest.distanceM) {
                nearest = { route, checkpoint, distanceM, isOnRoute };
            }
        }
    }
    return nearest;
}
