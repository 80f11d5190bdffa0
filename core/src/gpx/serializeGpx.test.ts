import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { routes } from '../content';
import { serializeGpx, getGpxFileName } from './serializeGpx';
import { parseGpx } from './parseGpx';
import { buildSummitClimb, importGpx, importSegments } from './test/gpxFixtures';

const climb = buildSummitClimb();
const { route: importedRoute } = importSegments([climb.slice(0, 40), climb.slice(45)]);
const overviewRoute = { ...routes.find(({ id }) => id === 'prau-dieng')!, track: null };

describe('serializeGpx', () => {
    const name = 'Pos 1 & 2 <air>';

    it('writes XML that another parser accepts', () => {
        const parser = new DOMParser({ onError: onWarningStopParsing });
        const document = parser.parseFromString(
            serializeGpx({ ...importedRoute, name }),
            'text/xml',
        );

        expect(document.getElementsByTagName('name')[0]!.textContent).toBe(name);
    });

    it('writes a file that imports with the same name and points', () => {
        const { route } = importGpx(serializeGpx({ ...importedRoute, name }));

        expect(route).toMatchObject({
            name,
            path: importedRoute.path,
            track: { breakIndexes: [40] },
        });
    });

    it('writes an overview route as waypoints only', () => {
        const { segments, waypoints } = parseGpx(serializeGpx(overviewRoute));

        expect(segments).toEqual([]);
        expect(waypoints.map((waypoint) => waypoint.name)).toEqual(
            overviewRoute.checkpoints.map((checkpoint) => checkpoint.name),
        );
    });

    it('writes the credit', () => {
        const track = { ...importedRoute.track, credit: '© "Map" makers' };

        expect(parseGpx(serializeGpx({ ...importedRoute, track })).credit).toBe('© "Map" makers');
    });

    it('omits characters that XML cannot hold', () => {
        expect(parseGpx(serializeGpx({ ...importedRoute, name: 'A\u0000B\ud83d' })).name).toBe(
            'AB',
        );
    });
});

describe('getGpxFileName', () => {
    it.each([
        ['Via Dieng #2', 'Prau-Via-Dieng-2.gpx'],
        ['../../x', 'Prau-x.gpx'],
        ['⛰', 'Prau.gpx'],
    ])('turns "%s" into %s', (name, expectedFileName) => {
        expect(getGpxFileName({ ...overviewRoute, name })).toBe(expectedFileName);
    });
});
