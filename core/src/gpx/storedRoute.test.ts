import * as v from 'valibot';
import { locateOnTrack } from './trackSearch';
import { flattenTrack, measureTrack } from './measureTrack';
import { validateRouteSize } from './storageLimits';
import { decodeRoute, encodeRoute, storedRouteSchema } from './storedRoute';
import {
    buildProfileSegment,
    buildRecording,
    buildSegment,
    buildSummitClimb,
    importSegments,
} from './test/gpxFixtures';

const { route: summitRoute } = importSegments([buildSummitClimb()]);

/** A route that takes about 4 bytes per point when stored. */
function buildRouteWithPointCount(pointCount: number) {
    return { ...summitRoute, path: Array(pointCount).fill(summitRoute.path[0]) };
}

describe('simplification', () => {
    const recording = buildRecording(5000);
    const { route } = importSegments([recording]);

    it('keeps the line within 5 m of every recorded point', () => {
        const line = flattenTrack([
            route.path.map(([lat, lon]) => ({ lat, lon, elevationM: null })),
        ]);
        const offsets = recording.map((point) => locateOnTrack(line, point).offsetM);

        expect(route.path.length).toBeLessThan(1000);
        expect(Math.max(...offsets)).toBeLessThan(5);
    });

    it('keeps the distance of the full track', () => {
        expect(route.distanceKm).toBeCloseTo(measureTrack([recording]).distanceKm, 2);
    });

    it('keeps a hill on a straight line', () => {
        const elevations = Array.from({ length: 1000 }, (_, index) => 2000 - Math.abs(index - 777));
        const { profile } = importSegments([buildProfileSegment(elevations, 5)]).route.track;

        expect(profile).toContainEqual([3.885, 2000]);
    });

    it('handles a long zigzag, in which every point is needed', () => {
        const zigzag = buildSegment(
            Array.from({ length: 20_000 }, (_, index) => [(index % 2) * 30, index * 5]),
        );

        expect(importSegments([zigzag]).route.path).toHaveLength(20_000);
    });

    it('stores a 100,000-point recording in under 50 kB', () => {
        const stored = encodeRoute(importSegments([buildRecording(100_000)]).route);

        expect(JSON.stringify(stored).length).toBeLessThan(50_000);
    });
});

describe('stored routes', () => {
    it('decode to the route that was encoded', () => {
        const json = JSON.stringify(encodeRoute(summitRoute));

        expect(decodeRoute(v.parse(storedRouteSchema, JSON.parse(json)))).toEqual(summitRoute);
    });

    it.each([
        { pathDeltas: [1, 2, 3, null] },
        { pathDeltas: [1, 2, 3, 4, 5] },
        { pathDeltas: [] },
        { checkpoints: [] },
        { mountainId: 'fuji' },
    ])('are invalid with %j', (overrides) => {
        expect(v.is(storedRouteSchema, { ...encodeRoute(summitRoute), ...overrides })).toBe(false);
    });
});

describe('validateRouteSize', () => {
    const largeRoute = buildRouteWithPointCount(300_000);

    it('accepts a route within both limits', () => {
        expect(validateRouteSize(largeRoute, [largeRoute])).toBeNull();
    });

    it('refuses a route over 1.5 MB', () => {
        expect(validateRouteSize(buildRouteWithPointCount(400_000), [])).toMatch(
            /too long to store/,
        );
    });

    it('refuses a route that takes the total over 3 MB', () => {
        expect(validateRouteSize(largeRoute, [largeRoute, largeRoute])).toMatch(/no room/);
    });
});
