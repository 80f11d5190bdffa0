import type { Coordinate, Route } from '../content';
import { measureDistanceM } from './distance';
import { clamp, interpolate } from './geometry';
import { toCoordinate } from './projection';
import { getElevationProfile, getRouteLines } from './routeShape';

type Sample = [distanceKm: number, value: number];

export interface RoutePoint extends Coordinate {
    distanceKm: number;
    /** Null on a route without elevation. */
    elevationM: number | null;
}

/** Linear interpolation in `samples`, which ascend by distance; null when there are none. */
function interpolateSamples(samples: readonly Sample[], distanceKm: number): number | null {
    const nextIndex = samples.findIndex(([sampleKm]) => sampleKm >= distanceKm);
    const next = samples.at(nextIndex);
    const previous = samples[nextIndex - 1];
    if (!next || !previous) {
        return next?.[1] ?? null;
    }
    return interpolate(previous[1], next[1], (distanceKm - previous[0]) / (next[0] - previous[0]));
}

function measureTrackVertices(route: Route): (Coordinate & { distanceKm: number })[] {
    let lengthM = 0;
    const vertices = getRouteLines(route).flatMap((line) =>
        line.map(toCoordinate).map((coordinate, index, coordinates) => {
            lengthM += measureDistanceM(coordinates[index - 1] ?? coordinate, coordinate);
            return { coordinate, distanceM: lengthM };
        }),
    );
    // The stored line is simplified, so it is slightly shorter than route.distanceKm.
    const kilometersPerMeter = lengthM === 0 ? 0 : route.distanceKm / lengthM;
    return vertices.map(({ coordinate, distanceM }) => ({
        ...coordinate,
        distanceKm: distanceM * kilometersPerMeter,
    }));
}

/**
 * Returns a lookup from distance along `route` to the point on its drawn line. The line is
 * measured once, so the lookup is cheap enough to run on every frame of a drag.
 */
export function createRouteLocator(route: Route): (distanceKm: number) => RoutePoint {
    const vertices = route.track ? measureTrackVertices(route) : route.checkpoints;
    const latitudes = vertices.map(({ distanceKm, lat }): Sample => [distanceKm, lat]);
    const longitudes = vertices.map(({ distanceKm, lon }): Sample => [distanceKm, lon]);
    const elevations = getElevationProfile(route);

    return (requestedKm) => {
        const distanceKm = clamp(requestedKm, 0, route.distanceKm);
        const lat = interpolateSamples(latitudes, distanceKm);
        const lon = interpolateSamples(longitudes, distanceKm);
        if (lat === null || lon === null) {
            throw new Error(`routeId "${route.id}" has no coordinates`);
        }
        return { lat, lon, distanceKm, elevationM: interpolateSamples(elevations, distanceKm) };
    };
}
