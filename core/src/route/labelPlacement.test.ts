import * as fc from 'fast-check';
import { doRectsOverlap, isRectInside } from './geometry';
import { placeLabels, type LabelRequest } from './labelPlacement';

const bounds = { x: 0, y: 0, width: 400, height: 400 };

function buildRequest(x: number, y: number, isEssential = false): LabelRequest {
    return { anchor: { x, y }, pinRadius: 5, size: { width: 80, height: 20 }, isEssential };
}

describe('placeLabels', () => {
    it('places a label to the right of its pin', () => {
        expect(placeLabels([buildRequest(100, 100)], [], bounds)).toEqual([
            { x: 110, y: 90, width: 80, height: 20 },
        ]);
    });

    it('places a label to the left of a pin near the right edge', () => {
        expect(placeLabels([buildRequest(390, 100)], [], bounds)[0]?.x).toBe(300);
    });

    it('places a label on the side that the line does not cross', () => {
        const line = [
            { x: 200, y: 100 },
            { x: 400, y: 100 },
        ];

        expect(placeLabels([buildRequest(200, 100)], [line], bounds)[0]?.x).toBe(110);
    });

    it('omits the label of a pin outside the bounds', () => {
        expect(placeLabels([buildRequest(-3, 100)], [], bounds)).toEqual([null]);
    });

    it('gives the only free position to the essential label', () => {
        const narrowBounds = { x: 0, y: 0, width: 110, height: 20 };

        const rects = placeLabels(
            [buildRequest(5, 10), buildRequest(105, 10, true)],
            [],
            narrowBounds,
        );

        expect(rects).toEqual([null, { x: 15, y: 0, width: 80, height: 20 }]);
    });

    it('returns labels inside the bounds that never overlap', () => {
        const coordinate = fc.integer({ min: 0, max: 400 });
        const requests = fc.array(fc.tuple(coordinate, coordinate, fc.boolean()), {
            maxLength: 30,
            size: 'max',
        });

        fc.assert(
            fc.property(requests, (tuples) => {
                const rects = placeLabels(
                    tuples.map((tuple) => buildRequest(...tuple)),
                    [],
                    bounds,
                ).filter((rect) => rect !== null);
                return rects.every(
                    (rect) =>
                        isRectInside(rect, bounds) &&
                        rects.every((other) => other === rect || !doRectsOverlap(rect, other)),
                );
            }),
        );
    });
});
