import type { Coordinate } from '../content';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Horizontal haversine distance. */
export function measureDistanceM(from: Coordinate, to: Coordinate): number {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
    const cosineProduct =
        Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "850 m", "2.4 km", "5 km" or "412 km". */
export function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) {
        return `${roundedMeters} m`;
    }
    return `${Number((meters / 1000).toFixed(meters < 10_000 ? 1 : 0))} km`;
}
