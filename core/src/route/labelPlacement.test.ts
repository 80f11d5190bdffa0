import * as fc from 'fast-check';
import { doRectsOverlap, isRectInside } from './geometry';
import { placeLabels, type LabelRequest } from './labelPlacement';

const bounds = { x: 0, y: 0, width: 400, height: 400 };

function buildRequest(x: number, y: number, isEssential = false): LabelRequest {
    return { anchor: { x, y }, pinRadius: 5, size: { width: 80, height: 20 }, isEssential };
}

describe('placeLabels', () => {
    it('places a label to the right of its pin, with a leader line', () => {
        expect(placeLabels([buildRequest(100, 100)], [], bounds)).toEqual([
            {
                rect: { x: 112, y: 90, width: 80, height: 20 },
                leader: [
                    { x: 100, y: 100 },
                    { x: 122, y: 100 },
                ],
            },
        ]);
    });

    it('places a label to the left of a pin near the right edge', () => {
        expect(placeLabels([buildRequest(390, 100)], [], bounds)[0]?.rect.x).toBe(298);
    });

    it('places a label on the side that the line does not cross', () => {
        const line = [
            { x: 200, y: 100 },
            { x: 400, y: 100 },
        ];

        expect(placeLabels([buildRequest(200, 100)], [line], bounds)[0]?.rect.x).toBe(108);
    });

    it('omits the label of a pin outside the bounds', () => {
        expect(placeLabels([buildRequest(-3, 100)], [], bounds)).toEqual([null]);
    });

    it('omits the label of a pin that is hidden under an essential pin', () => {
        const labels = placeLabels(
            [buildRequest(200, 100), buildRequest(202, 100, true)],
            [],
            bounds,
        );

        expect(labels[0]).toBeNull();
    });

    it('gives the only free position to the essential label', () => {
        const requests = [buildRequest(5, 10), buildRequest(109, 10, true)];

        const labels = placeLabels(requests, [], { x: 0, y: 0, width: 114, height: 20 });

        expect(labels).toMatchObject([null, { rect: { x: 17 } }]);
    });

    it('returns labels inside the bounds that never overlap', () => {
        const coordinate = fc.integer({ min: 0, max: 400 });
        const request = fc
            .tuple(coordinate, coordinate, fc.boolean())
            .map((tuple) => buildRequest(...tuple));

        fc.assert(
            fc.property(fc.array(request, { maxLength: 30, size: 'max' }), (requests) => {
                const rects = placeLabels(requests, [], bounds).flatMap(
                    (label) => label?.rect ?? [],
                );
                return rects.every(
                    (rect) =>
                        isRectInside(rect, bounds) &&
                        rects.every((other) => other === rect || !doRectsOverlap(rect, other)),
                );
            }),
        );
    });
});
