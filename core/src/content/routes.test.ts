import { measureDistanceM } from '../route';
import { getMountain, routes } from './catalog';
import { listSchemaIssues, routeSchema } from './test/schemas';

// The highest point of a crater rim or a ridge can lie this far from where a trail tops out.
const MAX_SUMMIT_OFFSET_M = 300;
// Checkpoint distances are rounded, and some checkpoints lie beside the recorded track.
const LEG_TOLERANCE_M = 50;

describe.each(routes)('route $id', (route) => {
    const { checkpoints } = route;
    const start = checkpoints[0]!;
    const end = checkpoints.at(-1)!;

    it('matches the schema', () => {
        expect(listSchemaIssues(routeSchema, route)).toEqual([]);
    });

    it('has checkpoints from 0 km to its full distance', () => {
        expect([start.distanceKm, end.distanceKm]).toEqual([0, route.distanceKm]);
    });

    it('lists its checkpoints in walking order', () => {
        const distancesKm = checkpoints.map(({ distanceKm }) => distanceKm);

        expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
    });

    it('has no leg shorter than the straight line between its checkpoints', () => {
        const tooShortLegEnds = checkpoints.slice(1).filter((to, index) => {
            const from = checkpoints[index]!;
            const legDistanceM = (to.distanceKm - from.distanceKm) * 1000;
            return legDistanceM + LEG_TOLERANCE_M < measureDistanceM(from, to);
        });

        expect(tooShortLegEnds).toEqual([]);
    });

    it('gains at least the net elevation of its checkpoints', () => {
        // gainM is rounded to 10 m.
        expect(route.gainM + 10).toBeGreaterThanOrEqual(end.elevationM! - start.elevationM!);
    });

    it("stays at or below its mountain's summit", () => {
        const maxElevationM = Math.max(...checkpoints.map(({ elevationM }) => elevationM!));

        expect(maxElevationM).toBeLessThanOrEqual(getMountain(route.mountainId).elevationM);
    });

    it('mentions the health certificate or check in its permit note', () => {
        expect(route.permitNote).toMatch(/health (certificate|check)/);
    });
});

it.each(routes.filter(({ reachesSummit }) => reachesSummit))(
    'route $id ends at the summit',
    ({ mountainId, checkpoints }) => {
        const offsetM = measureDistanceM(checkpoints.at(-1)!, getMountain(mountainId));

        expect(offsetM).toBeLessThan(MAX_SUMMIT_OFFSET_M);
    },
);

it.each(routes.filter(({ healthCertificate }) => healthCertificate === 'unknown'))(
    'route $id tells the hiker to ask about its unknown certificate requirement',
    ({ permitNote }) => {
        expect(permitNote).toMatch(/Ask .* whether you need a health certificate/);
    },
);

it.each(routes.filter(({ reportedAccessLimit }) => reportedAccessLimit !== null))(
    'route $id has its access limit among its checkpoints',
    ({ checkpoints, reportedAccessLimit }) => {
        expect(checkpoints.map(({ name }) => name)).toContain(reportedAccessLimit);
    },
);
