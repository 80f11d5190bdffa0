import type { LatLon, ProfilePoint, Route } from '../content';

/** Splits `route.path` at recording gaps, which are neither drawn nor measured. */
export function getRouteLines({ path, track }: Route): LatLon[][] {
    const startIndexes = [0, ...(track?.breakIndexes ?? [])];
    return startIndexes.map((startIndex, index) => path.slice(startIndex, startIndexes[index + 1]));
}

/** Empty for a route without elevation. */
export function getElevationProfile({ track, checkpoints }: Route): ProfilePoint[] {
    return (
        track?.profile ??
        checkpoints.flatMap(({ distanceKm, elevationM }): ProfilePoint[] =>
            elevationM === null ? [] : [[distanceKm, elevationM]],
        )
    );
}
