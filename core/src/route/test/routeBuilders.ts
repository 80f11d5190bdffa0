import { routes, type Checkpoint, type Route } from '../../content';

export function getBundledRoute(routeId: string): Route {
    return routes.find(({ id }) => id === routeId)!;
}

export function buildCheckpoint(overrides: Partial<Checkpoint> = {}): Checkpoint {
    return {
        name: 'Pos',
        kind: 'post',
        lat: -8.4,
        lon: 116.4,
        elevationM: 1000,
        distanceKm: 0,
        hasWater: null,
        ...overrides,
    };
}

/** An overview route on Rinjani whose path joins `checkpoints`. */
export function buildOverviewRoute(checkpoints: Checkpoint[], id = 'overview'): Route {
    return {
        ...getBundledRoute('rinjani-sembalun'),
        id,
        checkpoints,
        path: checkpoints.map(({ lat, lon }) => [lat, lon]),
        distanceKm: checkpoints.at(-1)!.distanceKm,
    };
}

/** An imported route without elevation: two 111 m lines southward, 11 km apart. */
export function buildRouteWithGap(): Route {
    return {
        ...buildOverviewRoute([
            buildCheckpoint({ name: 'Start', elevationM: null }),
            buildCheckpoint({ name: 'End', lat: -8.502, distanceKm: 0.222, elevationM: null }),
        ]),
        id: 'imported',
        name: 'Recorded track',
        gainM: 0,
        estMinutes: null,
        difficulty: null,
        reachesSummit: false,
        path: [
            [-8.4, 116.4],
            [-8.401, 116.4],
            [-8.501, 116.4],
            [-8.502, 116.4],
        ],
        track: { breakIndexes: [2], profile: [], credit: 'Recorded by Sari' },
    };
}
