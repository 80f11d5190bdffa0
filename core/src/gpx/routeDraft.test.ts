import { routes } from '../content';
import { estimateHikingMinutes, getRouteLines } from '../route';
import { parseGpx } from './parseGpx';
import { createRouteDraft, validateGain } from './routeDraft';
import {
    buildGpx,
    buildPoint,
    buildProfileSegment,
    buildSegment,
    buildSummitClimb,
    importGpx,
    importSegments,
} from './test/gpxFixtures';

describe('createRouteDraft', () => {
    it('takes its time from the formula', () => {
        const { route } = importSegments([buildSummitClimb()]);

        expect(route).toMatchObject({ distanceKm: 8, gainM: 1000, estMinutes: null });
        expect(estimateHikingMinutes(route)).toBe(220);
    });

    it('keeps segments as separate lines', () => {
        const draft = importSegments(
            [
                [-8.4, -8.401],
                [-8.501, -8.502],
            ].map((latitudes) => latitudes.map((lat) => ({ lat, lon: 116.4, elevationM: null }))),
        );

        expect(getRouteLines(draft.route).map((line) => line.length)).toEqual([2, 2]);
        expect(draft).toMatchObject({ route: { distanceKm: 0.222 }, notices: ['gaps'] });
    });

    it('raises a notice for a track that descends far past its top', () => {
        const draft = importSegments([buildProfileSegment([1000, 2000, 1200], 3000)]);

        expect(draft.notices).toEqual(['traverse']);
    });

    it('raises a notice for a track over 40 km', () => {
        expect(importSegments([buildProfileSegment([100, 2000], 41_000)]).notices).toEqual([
            'long',
        ]);
    });

    it('reaches the summit when the line continues past it', () => {
        const climb = buildSummitClimb();
        const beyondSummit = buildPoint([0, 500, 3600], climb.at(-1));

        expect(importSegments([[...climb, beyondSummit]]).route.reachesSummit).toBe(true);
    });

    it('interpolates missing elevations in the profile', () => {
        const { route } = importSegments([
            buildProfileSegment([null, 2000, null, 2050, 2100], 200),
        ]);

        expect(route.track.profile.map(([, elevationM]) => elevationM)).toEqual([
            2000, 2000, 2025, 2050, 2100,
        ]);
    });

    it.each([
        ['no elevation', [null, null, null, null]],
        ['only zeros', [0, 0, 0, 0]],
        ['elevation on a third of the line', [2000, 2100, null, null]],
    ])('has no profile for a file with %s', (_, elevations) => {
        expect(importSegments([buildProfileSegment(elevations, 500)])).toMatchObject({
            hasElevation: false,
            route: { track: { profile: [] } },
        });
    });

    it('suggests the file name when the file names no track', () => {
        const document = parseGpx(buildGpx([buildSummitClimb()], { name: '' }));
        const source = { mountainId: 'rinjani', fileName: 'Prau via Dieng #2.GPX' };

        expect(createRouteDraft(document, source).route.name).toBe('Prau via Dieng #2');
    });

    it('truncates a long name to the longest valid one', () => {
        const { route } = importGpx(buildGpx([buildSummitClimb()], { name: 'a'.repeat(100) }));

        expect(route.name).toBe('a'.repeat(60));
    });
});

describe('mountain mismatch', () => {
    it('is null for a track on the selected mountain', () => {
        expect(importSegments([buildSummitClimb('prau')], 'prau').mismatch).toBeNull();
    });

    it('is null for a trail that stops well below the summit', () => {
        expect(importSegments([buildSummitClimb().slice(0, 30)]).mismatch).toBeNull();
    });

    it('names the mountain that the track is on', () => {
        expect(importSegments([buildSummitClimb('sumbing')], 'sindoro').mismatch).toMatchObject({
            nearestMountain: { id: 'sumbing' },
            isOnNearestMountain: true,
        });
    });

    it('names the nearest mountain for a track that is on none', () => {
        const offsets: [number, number][] = [
            [0, 0],
            [0, 1000],
        ];
        const segment = buildSegment(offsets, { lat: 3.2, lon: 98.5 });

        expect(importSegments([segment]).mismatch).toMatchObject({
            nearestMountain: { id: 'kerinci' },
            isOnNearestMountain: false,
        });
    });
});

describe("the mountain's rules on an imported route", () => {
    it("takes the strictest certificate rule of the mountain's trails", () => {
        const { route } = importSegments([buildSummitClimb('raung')], 'raung');

        expect(route.healthCertificate).toBe('reported');
    });

    it('states a required certificate in the permit note', () => {
        const { route } = importSegments([buildSummitClimb('rinjani')]);

        expect(route.permitNote).toContain('This mountain requires a health certificate.');
    });

    it('states an access limit in the note, also for a line that avoids it', () => {
        const { route } = importSegments([buildSummitClimb('semeru')], 'semeru');

        expect(route.reportedAccessLimit).toBeNull();
        expect(route.note).toContain('Ranu Kumbolo');
    });

    it('has the access limit that its line crosses', () => {
        const { checkpoints } = routes.find(({ id }) => id === 'semeru-ranu-pani')!;

        expect(importSegments([checkpoints], 'semeru').route.reportedAccessLimit).toBe(
            'Ranu Kumbolo',
        );
    });
});

describe('validateGain', () => {
    it.each(['0', ' 1200 ', '9000'])('accepts "%s"', (text) => {
        expect(validateGain(text)).toBeNull();
    });

    it.each(['', '-5', '1.200', '1,200', '1e3'])('asks for digits instead of "%s"', (text) => {
        expect(validateGain(text)).toBe('Enter the total climb in digits only, such as 1200.');
    });

    it('refuses more than 9000', () => {
        expect(validateGain('9001')).toBe('Enter 9000 or less.');
    });
});
