import { getMountain } from '../content';
import type { Coordinate, Route } from '../content';
import { AT_CHECKPOINT_DISTANCE_M, findNearestCheckpoint, formatDistance } from '../route';
import type { NearestCheckpoint } from '../route';
import { formatCount } from '../text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** Beyond this distance a checkpoint does not help rescuers find a hiker who is off the route. */
const MAX_OFF_ROUTE_DISTANCE_M = 3000;
/** A less accurate fix can be nearest to the wrong checkpoint. */
const MAX_ACCURACY_RADIUS_M = 300;
const OUTDATED_FIX_AGE_MS = 5 * MINUTE_MS;

export interface PositionFix extends Coordinate {
    accuracyM: number | null;
    altitudeM: number | null;
    /** Epoch milliseconds. */
    timestamp: number;
}

/** Returns the checkpoint to report to rescuers, or null when naming one could mislead them. */
export function findReferenceCheckpoint(
    routes: readonly Route[],
    fix: PositionFix,
): NearestCheckpoint | null {
    if (fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_RADIUS_M) {
        return null;
    }
    const nearest = findNearestCheckpoint(routes, fix);
    if (!nearest || (!nearest.isOnRoute && nearest.distanceM > MAX_OFF_ROUTE_DISTANCE_M)) {
        return null;
    }
    return nearest;
}

/** "At Pos 3", "About 200 m from Pos 3" or "Off the route, about 1.8 km from Pos 3" */
export function describeCheckpointDistance(nearest: NearestCheckpoint): string {
    const { checkpoint, distanceM, isOnRoute } = nearest;
    if (distanceM <= AT_CHECKPOINT_DISTANCE_M) {
        return `At ${checkpoint.name}`;
    }
    const distance = formatDistance(distanceM);
    return `${isOnRoute ? 'About' : 'Off the route, about'} ${distance} from ${checkpoint.name}`;
}

/** "Merbabu, Via Suwanting" */
export function formatRouteTitle(route: Route): string {
    return `${getMountain(route.mountainId).name}, ${route.name}`;
}

export function isFixOutdated(fix: PositionFix, now: number): boolean {
    return now - fix.timestamp >= OUTDATED_FIX_AGE_MS;
}

/** "just now", "12 min ago", "3 hours ago" or "2 days ago" */
export function formatFixAge(fix: PositionFix, now: number): string {
    const ageMs = now - fix.timestamp;
    if (ageMs < MINUTE_MS) {
        return 'just now';
    }
    if (ageMs < HOUR_MS) {
        return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
    }
    if (ageMs < DAY_MS) {
        return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
    }
    return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
