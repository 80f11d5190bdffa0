import type { ProfilePoint } from '../content';
import type { Point, Rect } from './geometry';

/** Keeps the noise of a nearly flat route from being stretched into a mountain. */
const MIN_ELEVATION_SPAN_M = 100;

/** Returns the mapping from a profile point to its position in `plot`. */
export function createProfileScale(
    profile: readonly ProfilePoint[],
    totalKm: number,
    plot: Rect,
): (point: ProfilePoint) => Point {
    const elevations = profile.map(([, elevationM]) => elevationM);
    const lowestM = Math.min(...elevations);
    const spanM = Math.max(MIN_ELEVATION_SPAN_M, Math.max(...elevations) - lowestM);

    return ([distanceKm, elevationM]) => ({
        x: plot.x + (totalKm === 0 ? 0 : distanceKm / totalKm) * plot.width,
        y: plot.y + (1 - (elevationM - lowestM) / spanM) * plot.height,
    });
}
