import fc from 'fast-check';
import * as v from 'valibot';
import { getRouteLines } from '../route';
import { validateName } from '../text';
import { serializeGpx } from './serializeGpx';
import { parseGpx } from './parseGpx';
import { decodeRoute, encodeRoute, storedRouteSchema } from './storedRoute';
import {
    buildGpx,
    buildPoint,
    buildSegment,
    buildSummitClimb,
    catchImportError,
    formatWaypoint,
    importGpx,
    importSegments,
    type Offset,
} from './test/gpxFixtures';

const PARAMETERS = { seed: 6, numRuns: 300 };

const nameArbitrary = fc
    .string({
        unit: fc.oneof(
            fc.constantFrom(...'&<>"\' ];'),
            fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
        ),
    })
    .map((name) => name.trim())
    .filter((name) => validateName(name) === null);

const offsetArbitrary = fc.tuple(
    fc.integer({ min: -2000, max: 2000 }),
    fc.integer({ min: -2000, max: 2000 }),
    fc.option(fc.integer({ min: 0, max: 3800 })),
);

/** Lines in any direction, with gaps, crossings and missing elevations. */
const recordingArbitrary = fc
    .array(fc.array(offsetArbitrary, { minLength: 2, maxLength: 15 }), {
        minLength: 1,
        maxLength: 4,
    })
    .map((segments) => segments.map((offsets) => buildSegment(offsets)))
    .filter((segments) => catchImportError(buildGpx(segments)) === null);

const ascentArbitrary = fc
    .array(fc.integer({ min: -100, max: 100 }), { minLength: 2, maxLength: 50 })
    .map((eastings) =>
        eastings.map((eastM, index): Offset => [eastM, index * 300, 1000 + index * 40]),
    );

describe('export then import', () => {
    it('keeps the name, points and checkpoint names of an ascent', () => {
        const property = fc.property(nameArbitrary, ascentArbitrary, (name, offsets) => {
            const route = { ...importSegments([buildSegment(offsets)]).route, name };

            expect(importGpx(serializeGpx(route)).route).toMatchObject({
                name,
                path: route.path,
                gainM: route.gainM,
                checkpoints: route.checkpoints.map((checkpoint) => ({ name: checkpoint.name })),
            });
        });

        fc.assert(property, PARAMETERS);
    });

    it('keeps the lines of any route', () => {
        const property = fc.property(recordingArbitrary, (segments) => {
            const { route } = importSegments(segments);
            const lines = parseGpx(serializeGpx(route)).segments.map((segment) =>
                segment.map(({ lat, lon }) => [lat, lon]),
            );

            expect(lines).toEqual(getRouteLines(route));
        });

        fc.assert(property, PARAMETERS);
    });
});

it('restores any imported route from its stored JSON', () => {
    const property = fc.property(recordingArbitrary, (segments) => {
        const { route } = importSegments(segments);
        const stored = JSON.parse(JSON.stringify(encodeRoute(route)));

        expect(decodeRoute(v.parse(storedRouteSchema, stored))).toEqual(route);
    });

    fc.assert(property, PARAMETERS);
});

it('gives a storable route or a GpxError for a mutated file', () => {
    const original = buildGpx([buildSummitClimb().slice(0, 5)], {
        header: formatWaypoint('Pos 1', buildPoint([0, 0])),
    });
    const mutationArbitrary = fc.record({
        index: fc.nat(original.length),
        removedLength: fc.nat(12),
        insertedText: fc.oneof(
            fc.constantFrom('', '-', '9', 'e9', '<', '&', '"', '<trkseg>', '</trkseg><trkseg>'),
            fc.string({ unit: 'binary', maxLength: 3 }),
        ),
    });
    const property = fc.property(fc.array(mutationArbitrary, { maxLength: 3 }), (mutations) => {
        const xml = mutations.reduce(
            (text, { index, removedLength, insertedText }) =>
                text.slice(0, index) + insertedText + text.slice(index + removedLength),
            original,
        );

        return (
            catchImportError(xml) !== null ||
            v.is(storedRouteSchema, encodeRoute(importGpx(xml).route))
        );
    });

    fc.assert(property, { ...PARAMETERS, numRuns: 3000 });
});
