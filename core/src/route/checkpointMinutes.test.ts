import { routes } from '../content';
import { getCheckpointMinutes } from './checkpointMinutes';
import { buildCheckpoint } from './test/routeBuilders';

function buildCheckpoints(...profile: [distanceKm: number, elevationM: number | null][]) {
    return {
        checkpoints: profile.map(([distanceKm, elevationM]) =>
            buildCheckpoint({ distanceKm, elevationM }),
        ),
    };
}

describe('getCheckpointMinutes', () => {
    it('gives a climbing leg more time than a flat leg of the same length', () => {
        const route = buildCheckpoints([0, 1000], [2, 1000], [4, 1600]);

        expect(getCheckpointMinutes(route, 240)).toEqual([0, 60, 240]);
    });

    it('times a descending leg as a flat leg', () => {
        const route = buildCheckpoints([0, 1000], [2, 1000], [4, 400]);

        expect(getCheckpointMinutes(route, 100)).toEqual([0, 50, 100]);
    });

    it('shares the time by distance when elevation is unknown', () => {
        const route = buildCheckpoints([0, null], [1, null], [4, null]);

        expect(getCheckpointMinutes(route, 100)).toEqual([0, 25, 100]);
    });

    it('returns zeros for a route of zero length', () => {
        expect(getCheckpointMinutes(buildCheckpoints([0, 5], [0, 5]), 0)).toEqual([0, 0]);
    });

    it('ends every bundled route at totalMinutes', () => {
        const totals = routes.map((route) => getCheckpointMinutes(route, 333).at(-1));

        expect(new Set(totals)).toEqual(new Set([333]));
    });
});
