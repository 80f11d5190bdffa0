import { routes } from '../content';
import {
    buildGpx,
    buildPoint,
    buildProfileSegment,
    buildSummitClimb,
    formatWaypoint,
    importGpx,
    importSegments,
    type Offset,
} from './test/gpxFixtures';

/** Imports waypoints beside a 2 km line that has only its two end points. */
function importCheckpoints(waypoints: [name: string, offset: Offset][]) {
    const header = waypoints.map(([name, offset]) => formatWaypoint(name, buildPoint(offset)));
    const line = buildProfileSegment([1000, 1400], 2000);
    return importGpx(buildGpx([line], { header: header.join('') })).route.checkpoints;
}

function importNames(waypoints: [name: string, offset: Offset][]): string[] {
    return importCheckpoints(waypoints).map(({ name }) => name);
}

describe('checkpoints of an imported route', () => {
    it('are the start and the end when there are no waypoints', () => {
        expect(importCheckpoints([])).toMatchObject([
            { name: 'Trailhead', kind: 'trailhead', distanceKm: 0, elevationM: 1000 },
            { name: 'End of track', kind: 'landmark', distanceKm: 2, elevationM: 1400 },
        ]);
    });

    it('end with a summit when the line reaches it', () => {
        const { route } = importSegments([buildSummitClimb()]);

        expect(route.reachesSummit).toBe(true);
        expect(route.checkpoints.at(-1)!.kind).toBe('summit');
    });

    it('take distance and elevation from the nearest point of the line', () => {
        expect(importCheckpoints([['Pos 1', [60, 500, 5]]])[1]).toMatchObject({
            distanceKm: 0.5,
            elevationM: 1100,
        });
    });

    it('omit a waypoint more than 100 m from the line', () => {
        expect(importNames([['Warung', [120, 500]]])).toEqual(['Trailhead', 'End of track']);
    });

    it('are in walking order, with the ends named by their waypoints', () => {
        const names = importNames([
            ['Rim', [0, 1990]],
            ['Pos 2', [0, 1500]],
            ['Gate', [0, -20]],
            ['Pos 1', [0, 500]],
        ]);

        expect(names).toEqual(['Gate', 'Pos 1', 'Pos 2', 'Rim']);
    });

    it('have unique names', () => {
        const names = importNames([
            ['Water', [0, 500]],
            ['Water', [0, 520]],
            ['Water', [0, 1500]],
        ]);

        expect(names).toEqual(['Trailhead', 'Water', 'Water (2)', 'End of track']);
    });

    it.each([
        ['Pos 3', 'post'],
        ['Camp area', 'camp'],
        ['Base camp Selo', 'basecamp'],
        ['Camp Puncak Bayangan', 'secondary_summit'],
        ['Mata Air', 'water'],
        ['Signpost', 'landmark'],
    ])('give the waypoint "%s" the kind %s', (name, expectedKind) => {
        expect(importCheckpoints([[name, [0, 500]]])[1]!.kind).toBe(expectedKind);
    });

    it('keep their own elevation on a line that has none', () => {
        const header = formatWaypoint('Pos 9', buildPoint([0, 500, 3020]));
        const { route } = importGpx(
            buildGpx([buildProfileSegment([null, null], 2000)], { header }),
        );

        expect(route.checkpoints.map(({ elevationM }) => elevationM)).toEqual([null, 3020, null]);
    });

    it('are the bundled checkpoints on the line when the file has no waypoints', () => {
        const { checkpoints } = routes.find(({ id }) => id === 'kerinci-kersik-tuo')!;
        const { route } = importSegments([checkpoints], 'kerinci');

        expect(route.checkpoints.map(({ name }) => name)).toEqual(
            checkpoints.map(({ name }) => name),
        );
    });
});
