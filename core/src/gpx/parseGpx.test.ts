import { measureTrack } from './measureTrack';
import { parseGpx, parseGpxInChunks } from './parseGpx';
import { buildGpx, buildRecording, catchImportError, wrapGpx } from './test/gpxFixtures';

const ROUTE = '<rte><rtept lat="-8.400" lon="116.400"/><rtept lat="-8.401" lon="116.400"/></rte>';
const ROUTE_FILE = wrapGpx(ROUTE);

function wrapTrackPoints(points: string): string {
    return wrapGpx(`<trk><trkseg>${points}</trkseg></trk>`);
}

function measureFileM(xml: string): number {
    return Math.round(measureTrack(parseGpx(xml).segments).distanceKm * 1000);
}

describe('parseGpx', () => {
    it('reads a <rte> as a line', () => {
        expect(measureFileM(ROUTE_FILE)).toBe(111);
    });

    it.each([
        ['a byte order mark', '\uFEFF'],
        ['blank lines before the declaration', '\r\n\r\n'],
    ])('ignores %s', (_, prefix) => {
        expect(measureFileM(prefix + ROUTE_FILE)).toBe(111);
    });

    it('reads elements with a namespace prefix', () => {
        const xml = `<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1">${ROUTE.replace(/<(\/?)/g, '<$1g:')}</g:gpx>`;

        expect(measureFileM(xml)).toBe(111);
    });

    it('reads the top-level name of GPX 1.0', () => {
        expect(parseGpx(`<gpx version="1.0"><name>Senaru</name>${ROUTE}</gpx>`).name).toBe(
            'Senaru',
        );
    });

    it('reads only the track when a file has both a track and a route', () => {
        const track =
            '<trk><trkseg><trkpt lat="-8.4" lon="116.4"/><trkpt lat="-8.402" lon="116.4"/></trkseg></trk>';

        expect(measureFileM(wrapGpx(ROUTE + track))).toBe(222);
    });

    it('reads the route when the track is empty', () => {
        expect(measureFileM(wrapGpx(`${ROUTE}<trk><trkseg/></trk>`))).toBe(111);
    });

    it('joins CDATA, entities and character references in a name', () => {
        const xml = wrapGpx('<trk><name><![CDATA[<Pos 1>]]> &amp; caf&#233;</name></trk>');

        expect(parseGpx(xml).name).toBe('<Pos 1> & café');
    });

    it('ignores GPX element names inside extensions with an undeclared prefix', () => {
        const xml = wrapTrackPoints(
            '<trkpt lon="116.4" lat="-8.4"><ele>2000</ele><extensions><x:ele>5</x:ele></extensions></trkpt>',
        );

        expect(parseGpx(xml).segments).toEqual([[{ lat: -8.4, lon: 116.4, elevationM: 2000 }]]);
    });

    it.each(['', '<ele/>', '<ele> </ele>', '<ele>NaN</ele>', '<ele>-32768</ele>'])(
        'reads the elevation "%s" as null',
        (elevation) => {
            const xml = wrapTrackPoints(`<trkpt lat="-8.4" lon="116.4">${elevation}</trkpt>`);

            expect(parseGpx(xml).segments[0]![0]!.elevationM).toBeNull();
        },
    );

    it('reads a waypoint', () => {
        const xml = wrapGpx(
            '<wpt lat="-8.4" lon="116.4"><ele>1500</ele><name> Pos\n 1 </name><type>post</type></wpt>',
        );

        expect(parseGpx(xml).waypoints).toEqual([
            { lat: -8.4, lon: 116.4, elevationM: 1500, name: 'Pos 1', type: 'post' },
        ]);
    });

    it.each([
        ['<copyright author="Park office"/>', 'Park office'],
        ['<link href="x"><text>(c) Map makers</text></link>', '(c) Map makers'],
        ['<desc>Survey, © Map makers, ODbL 1.0. Steep.</desc>', '© Map makers, ODbL 1.0'],
        ['<author><name>Sari</name></author>', 'Sari'],
        ['<link href="x"><text>Home page</text></link>', null],
    ])('reads the credit of the metadata %s as %s', (metadata, expectedCredit) => {
        expect(parseGpx(wrapGpx(`<metadata>${metadata}</metadata>`)).credit).toBe(expectedCredit);
    });
});

describe('parseGpxInChunks', () => {
    it('yields increasing fractions below 1 for a large file', () => {
        const fractions = [...parseGpxInChunks(buildGpx([buildRecording(3300)]))];

        expect(fractions.map((fraction) => fraction.toFixed(1))).toEqual([
            '0.0',
            '0.3',
            '0.6',
            '0.9',
        ]);
    });

    it('keeps a name that spans chunks', () => {
        const name = '⛰🥾'.repeat(50_000);

        expect(parseGpx(buildGpx([], { name })).name).toBe(name);
    });
});

describe('import errors', () => {
    it.each([
        ['white space', ' \n', 'empty'],
        ['plain text', 'lat,lon\n-8.4,116.4', 'notGpx'],
        ['binary data', '\uFFFD\u0000\u0010JFIF', 'notGpx'],
        ['KML', '<?xml version="1.0"?><kml><Document/></kml>', 'notGpx'],
        ['a web page', '<!DOCTYPE html><html><body>Sign in<br></body></html>', 'notGpx'],
        ['a mismatched end tag', wrapGpx('<trk></rte>'), 'malformed'],
        ['an unescaped ampersand', wrapGpx('<trk><name>Pos 1 & 2</name></trk>'), 'malformed'],
        ['a custom entity', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', 'customEntity'],
        ['only a waypoint', wrapGpx('<wpt lat="-8.4" lon="116.4"/>'), 'noLine'],
        ['a single point', wrapTrackPoints('<trkpt lat="1" lon="1"/>'), 'noLine'],
        ['identical points', wrapTrackPoints('<trkpt lat="1" lon="1"/>'.repeat(2)), 'tooShort'],
    ])('names the cause for %s', (_, xml, expectedCode) => {
        expect(catchImportError(xml)?.code).toBe(expectedCode);
    });

    it('reports every cut after the root start tag begins as truncated', () => {
        const codes = new Set<string | undefined>();
        for (let length = ROUTE_FILE.indexOf('<gpx') + 4; length < ROUTE_FILE.length; length += 1) {
            codes.add(catchImportError(ROUTE_FILE.slice(0, length))?.code);
        }

        expect([...codes]).toEqual(['truncated']);
    });

    it.each([
        ['lat="116.4" lon="-8.4"', 'Line 3: the latitude is "116.4".'],
        ['lat="-8.4" lon="181"', 'Line 3: the longitude is "181".'],
        ['lat="-8,4" lon="116,4"', 'Line 3: the latitude is "-8,4".'],
        ['lat="0x10" lon="116.4"', 'Line 3: the latitude is "0x10".'],
        ['lat="" lon="116.4"', 'Line 3: the latitude is missing.'],
        ['lat="-8.4"', 'Line 3: the longitude is missing.'],
    ])('names the line and value of the coordinate %s', (attributes, expectedDetail) => {
        expect(catchImportError(wrapTrackPoints(`<trkpt ${attributes}/>`))).toMatchObject({
            code: 'invalidCoordinate',
            detail: expectedDetail,
        });
    });
});
