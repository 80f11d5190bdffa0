import { createRouteLocator } from './routeLocator';
import { buildCheckpoint, buildOverviewRoute, buildRouteWithGap } from './test/routeBuilders';

const route = buildOverviewRoute([
    buildCheckpoint({ lat: -8.4, elevationM: 1000 }),
    buildCheckpoint({ lat: -8.41, elevationM: 1400, distanceKm: 4 }),
    buildCheckpoint({ lat: -8.45, elevationM: 2000, distanceKm: 9 }),
]);

describe('createRouteLocator', () => {
    it('interpolates between checkpoints by their trail distance', () => {
        expect(createRouteLocator(route)(1)).toEqual({
            lat: expect.closeTo(-8.4025, 6),
            lon: 116.4,
            distanceKm: 1,
            elevationM: 1100,
        });
    });

    it('clamps a negative distance to the trailhead', () => {
        expect(createRouteLocator(route)(-2)).toMatchObject({ lat: -8.4, distanceKm: 0 });
    });

    it('clamps an excess distance to the end', () => {
        expect(createRouteLocator(route)(20)).toMatchObject({ lat: -8.45, distanceKm: 9 });
    });

    it('skips a gap in a recorded track', () => {
        expect(createRouteLocator(buildRouteWithGap())(0.1665).lat).toBeCloseTo(-8.5015, 5);
    });

    it('returns a null elevation for a track without elevation', () => {
        expect(createRouteLocator(buildRouteWithGap())(0.1).elevationM).toBeNull();
    });
});
