import { getMountain, routes } from '../content';
import { getMapPins, getRouteBounds, describeCheckpoint } from './mapPins';
import { buildCheckpoint, buildRouteWithGap, getBundledRoute } from './test/routeBuilders';

describe('getMapPins', () => {
    it('returns exactly one summit pin for every bundled route', () => {
        const summitCounts = routes.map(
            (route) => getMapPins(route).filter(({ role }) => role === 'summit').length,
        );

        expect(new Set(summitCounts)).toEqual(new Set([1]));
    });

    it('keeps the summit pin on the summit when the route ends at the crater rim', () => {
        const { lat, lon } = getMountain('rinjani');

        expect(getMapPins(getBundledRoute('rinjani-senaru')).slice(-2)).toMatchObject([
            { role: 'end', name: 'Plawangan Senaru' },
            { role: 'summit', lat, lon, details: '3,726 m · Not on this route' },
        ]);
    });

    it('describes a checkpoint by elevation, distance and water', () => {
        expect(getMapPins(getBundledRoute('rinjani-sembalun'))[3]?.details).toBe(
            '1,530 m · 6.0 km · Water',
        );
    });

    it('omits an unknown elevation', () => {
        expect(getMapPins(buildRouteWithGap())[1]?.details).toBe('0.2 km');
    });
});

describe('describeCheckpoint', () => {
    it('lists a dry camp', () => {
        expect(describeCheckpoint(buildCheckpoint({ kind: 'camp', hasWater: false }))).toBe(
            '1,000 m · 0.0 km · Camp · No water',
        );
    });

    it('omits unknown water', () => {
        expect(describeCheckpoint(buildCheckpoint({ hasWater: null }))).toBe('1,000 m · 0.0 km');
    });
});

describe('getRouteBounds', () => {
    it('excludes a summit that is far from the route', () => {
        const { center, latSpan } = getRouteBounds(getBundledRoute('semeru-ranu-kumbolo'));

        expect(center.lat - latSpan / 2).toBeGreaterThan(getMountain('semeru').lat + 0.04);
    });
});
