import type { Route } from '../content';
import { fitTrackToRoute } from './fitTrackToRoute';
import { buildProfileSegment, buildSegment, importSegments, type Offset } from './test/gpxFixtures';

/** An overview route that runs 2 km north. */
const route: Route = {
    ...importSegments([buildProfileSegment([1000, 1400], 2000)]).route,
    id: 'test-route',
    distanceKm: 2.1,
    track: null,
};

const TRAIL: Offset[] = [
    [0, 0, 1000],
    [100, 1000, 1250],
    [0, 2000, 1400],
];

function fitOffsets(offsets: Offset[]): Route {
    return fitTrackToRoute(route, [buildSegment(offsets)], 'Park office');
}

describe('fitTrackToRoute', () => {
    it("adds the credit and a profile on the route's distance axis", () => {
        expect(fitOffsets(TRAIL).track).toEqual({
            breakIndexes: [],
            credit: 'Park office',
            profile: [
                [0, 1000],
                [1.05, 1250],
                [2.1, 1400],
            ],
        });
    });

    it('trims the track to the first and last checkpoints', () => {
        const { path } = fitOffsets([[0, -3000, 500], ...TRAIL, [0, 2500, 1450]]);

        expect([path[0], path.at(-1)]).toEqual(route.path);
    });

    it('refuses a track that misses a checkpoint', () => {
        expect(() => fitOffsets(TRAIL.slice(1))).toThrow('"test-route": Trailhead (1,005 m)');
    });

    it('refuses a track with a side trip', () => {
        expect(() => fitOffsets([TRAIL[0]!, [1000, 1000, 1200], TRAIL[2]!])).toThrow(
            'the track is 2.8 km long',
        );
    });
});
