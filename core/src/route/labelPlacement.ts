import {
    clamp,
    createCenteredRect,
    doesSegmentCrossRect,
    doRectsOverlap,
    isPointInRect,
    isRectInside,
    type Point,
    type Rect,
    type Size,
} from './geometry';

const PIN_GAP_PX = 5;
const CLEARANCE_PX = 2;
const DIAGONAL = Math.SQRT1_2;
/** In order of preference: beside the pin, at its corners, then above and below it. */
const DIRECTIONS: Point[] = [
    { x: 1, y: 0 },
    { x: -1, y: 0 },
    { x: DIAGONAL, y: -DIAGONAL },
    { x: -DIAGONAL, y: DIAGONAL },
    { x: DIAGONAL, y: DIAGONAL },
    { x: -DIAGONAL, y: -DIAGONAL },
    { x: 0, y: -1 },
    { x: 0, y: 1 },
];

export interface LabelRequest {
    anchor: Point;
    pinRadius: number;
    size: Size;
    /** An essential label is placed first and, as a last resort, may cover a line. */
    isEssential: boolean;
}

function listCandidates({ anchor, pinRadius, size }: LabelRequest, bounds: Rect): Rect[] {
    const distance = pinRadius + PIN_GAP_PX;
    return DIRECTIONS.map(({ x, y }) => {
        const center = {
            x: anchor.x + x * distance + (Math.sign(x) * size.width) / 2,
            y: anchor.y + y * distance + (Math.sign(y) * size.height) / 2,
        };
        const rect = createCenteredRect(center, size);
        // A label above or below its pin can slide sideways to stay inside the bounds.
        const maxX = bounds.x + bounds.width - size.width;
        return x === 0 ? { ...rect, x: clamp(rect.x, bounds.x, maxX) } : rect;
    });
}

function addClearance({ x, y, width, height }: Rect): Rect {
    return {
        x: x - CLEARANCE_PX,
        y: y - CLEARANCE_PX,
        width: width + 2 * CLEARANCE_PX,
        height: height + 2 * CLEARANCE_PX,
    };
}

function doesCoverLine(rect: Rect, lines: readonly Point[][]): boolean {
    return lines.some((line) =>
        line.some((point, index) => doesSegmentCrossRect(line[index - 1] ?? point, point, rect)),
    );
}

/**
 * Greedy placement inside `bounds`, clear of every pin, of the other labels and of `lines`.
 * Returns one rectangle per request, or null where the label has no room or its pin is outside.
 */
export function placeLabels(
    requests: readonly LabelRequest[],
    lines: readonly Point[][],
    bounds: Rect,
): (Rect | null)[] {
    const obstacles = requests.map(({ anchor, pinRadius }) =>
        createCenteredRect(anchor, { width: 2 * pinRadius, height: 2 * pinRadius }),
    );
    const visibleRequests = requests.filter(({ anchor }) => isPointInRect(anchor, bounds));
    const rectByRequest = new Map<LabelRequest, Rect>();

    for (const request of [
        ...visibleRequests.filter(({ isEssential }) => isEssential),
        ...visibleRequests.filter(({ isEssential }) => !isEssential),
    ]) {
        const ownPin = obstacles[requests.indexOf(request)];
        const freeRects = listCandidates(request, bounds).filter(
            (rect) =>
                isRectInside(rect, bounds) &&
                !obstacles.some(
                    (obstacle) => obstacle !== ownPin && doRectsOverlap(rect, obstacle),
                ),
        );
        const rect =
            freeRects.find((candidate) => !doesCoverLine(addClearance(candidate), lines)) ??
            (request.isEssential ? freeRects[0] : undefined);
        if (rect) {
            rectByRequest.set(request, rect);
            obstacles.push(addClearance(rect));
        }
    }
    return requests.map((request) => rectByRequest.get(request) ?? null);
}
