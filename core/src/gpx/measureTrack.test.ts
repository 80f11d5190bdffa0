import { measureTrack } from './measureTrack';
import { buildProfileSegment, buildSegment } from './test/gpxFixtures';

function measureProfileGainM(elevations: (number | null)[], spacingM: number): number {
    return measureTrack([buildProfileSegment(elevations, spacingM)]).gainM;
}

describe('measureTrack', () => {
    it('returns zero for no segments', () => {
        expect(measureTrack([])).toEqual({ distanceKm: 0, gainM: 0 });
    });

    it('does not count the distance between segments', () => {
        const segments = [
            [-8.4, -8.401],
            [-8.501, -8.502],
        ].map((latitudes) => latitudes.map((lat) => ({ lat, lon: 116.4, elevationM: null })));

        expect(measureTrack(segments).distanceKm).toBeCloseTo(0.222, 3);
    });

    it('does not count the climb between segments', () => {
        const segments = [
            buildProfileSegment([1000, 1050], 200),
            buildProfileSegment([2000, 2050], 200),
        ];

        expect(measureTrack(segments).gainM).toBe(100);
    });

    it('sums a climb that is recorded as many short segments', () => {
        const segments = Array.from({ length: 20 }, (_, index) =>
            buildSegment([
                [0, index * 50, 1000 + index * 5],
                [0, index * 50 + 50, 1005 + index * 5],
            ]),
        );

        expect(measureTrack(segments).gainM).toBe(100);
    });

    it('does not count noise as gain', () => {
        const elevations = Array.from({ length: 201 }, (_, index) => 2000 + (index % 2) * 3);

        expect(measureProfileGainM(elevations, 10)).toBe(0);
    });

    it('counts repeated climbs in full', () => {
        expect(measureProfileGainM([2000, 2100, 2000, 2100, 2000], 500)).toBe(200);
    });

    it('counts a gradual climb in full', () => {
        const elevations = Array.from({ length: 106 }, (_, index) => 2000 + index);

        expect(measureProfileGainM(elevations, 10)).toBe(105);
    });

    it('skips missing elevations', () => {
        expect(measureProfileGainM([null, 2000, null, 2050, 2100], 200)).toBe(100);
    });

    it('skips zeros that stand for missing elevations', () => {
        expect(measureProfileGainM([0, 0, 2000, 0, 0, 2020, 2030], 20)).toBe(30);
    });

    it('counts a climb from sea level', () => {
        expect(measureProfileGainM([0, 50, 100], 500)).toBe(100);
    });

    it('skips a one-point spike', () => {
        expect(measureProfileGainM([2000, 2010, 2900, 2020, 2030], 20)).toBe(30);
    });
});
