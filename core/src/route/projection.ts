import type { Coordinate, LatLon } from '../content';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance';
import type { Point } from './geometry';

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toCoordinate([lat, lon]: LatLon): Coordinate {
    return { lat, lon };
}

/**
 * Equirectangular projection to meters east (x) and south (y) of `origin`. Its distortion is
 * negligible over the extent of one mountain.
 */
export function projectToMeters({ lat, lon }: Coordinate, origin: Coordinate): Point {
    return {
        x: (lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
        y: (origin.lat - lat) * METERS_PER_DEGREE,
    };
}
