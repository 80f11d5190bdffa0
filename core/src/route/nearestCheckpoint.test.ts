import { routes } from '../content';
import { findNearestCheckpoint } from './nearestCheckpoint';
import { buildCheckpoint, buildOverviewRoute, buildRouteWithGap } from './test/routeBuilders';

const longLegRoute = buildOverviewRoute([
    buildCheckpoint({ name: 'Gate' }),
    buildCheckpoint({ name: 'Top', lat: -8.45, distanceKm: 6 }),
]);

describe('findNearestCheckpoint', () => {
    it('returns the nearest bundled checkpoint and the distance to it', () => {
        const nearest = findNearestCheckpoint(routes, { lat: -8.36573, lon: 116.46574 });

        expect(nearest).toMatchObject({
            route: { id: 'rinjani-sembalun' },
            checkpoint: { name: 'Pos 2 Tengengean' },
            distanceM: expect.closeTo(111, 0),
        });
    });

    it('counts 900 m beside an overview line as on the route', () => {
        const nearest = findNearestCheckpoint([longLegRoute], { lat: -8.42, lon: 116.4082 });

        expect(nearest?.isOnRoute).toBe(true);
    });

    it('counts 1,200 m beside an overview line as off the route', () => {
        const nearest = findNearestCheckpoint([longLegRoute], { lat: -8.42, lon: 116.411 });

        expect(nearest?.isOnRoute).toBe(false);
    });

    it('counts 300 m beside a recorded track as off the route', () => {
        const nearest = findNearestCheckpoint([buildRouteWithGap()], { lat: -8.4, lon: 116.4027 });

        expect(nearest?.isOnRoute).toBe(false);
    });

    it('counts a gap in a recorded track as off the route', () => {
        const nearest = findNearestCheckpoint([buildRouteWithGap()], { lat: -8.45, lon: 116.4 });

        expect(nearest?.isOnRoute).toBe(false);
    });

    it('prefers the route that the hiker is on to a closer checkpoint of another route', () => {
        const neighbor = buildOverviewRoute([
            buildCheckpoint({ lat: -8.42, lon: 116.412 }),
            buildCheckpoint({ lat: -8.42, lon: 116.45, distanceKm: 4 }),
        ]);

        const nearest = findNearestCheckpoint([neighbor, longLegRoute], { lat: -8.42, lon: 116.4 });

        expect(nearest?.checkpoint.name).toBe('Gate');
    });

    it('returns null without routes', () => {
        expect(findNearestCheckpoint([], { lat: 0, lon: 0 })).toBeNull();
    });
});
