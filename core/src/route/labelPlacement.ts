import { RADIANS_PER_DEGREE } from './distance';
import {
    clamp,
    createCenteredRect,
    doesSegmentCrossRect,
    doRectsOverlap,
    isPointInRect,
    isRectInside,
    measureDistanceToSegment,
    type Point,
    type Rect,
    type Size,
} from './geometry';

/** Distances between a pin's edge and its label, in order of preference. */
const PIN_GAPS_PX = [7, 20, 36];
const CLEARANCE_PX = 3;
/** Degrees clockwise from the right, in order of preference: beside the pin, then diagonal. */
const ANGLES = [0, 180, -45, 135, 45, -135, -90, 90, 22, -158, -22, 158];
// Rounding makes the components along the axes exactly 0, which Math.sign relies on.
const DIRECTIONS = ANGLES.map((degrees) => ({
    x: Number(Math.cos(degrees * RADIANS_PER_DEGREE).toFixed(3)),
    y: Number(Math.sin(degrees * RADIANS_PER_DEGREE).toFixed(3)),
}));

export interface LabelRequest {
    anchor: Point;
    pinRadius: number;
    size: Size;
    /** An essential label is placed first and, as a last resort, may cover a line. */
    isEssential: boolean;
}

export interface LabelPlacement {
    rect: Rect;
    /** The leader line, from the pin to the inside of the label. */
    leader: [Point, Point];
}

function placeInDirection(
    { anchor, pinRadius, size }: LabelRequest,
    direction: Point,
    gap: number,
    bounds: Rect,
): LabelPlacement {
    // A label is a pill: the leader ends at the center of its nearer cap, or at its middle.
    const capRadius = size.height / 2;
    const distance = pinRadius + gap + capRadius;
    const end = { x: anchor.x + direction.x * distance, y: anchor.y + direction.y * distance };
    const centerX = end.x + Math.sign(direction.x) * (size.width / 2 - capRadius);
    const rect = createCenteredRect({ x: centerX, y: end.y }, size);
    // Near an edge, the label slides sideways along the end of its leader.
    const x = clamp(rect.x, bounds.x, bounds.x + bounds.width - size.width);
    return { rect: { ...rect, x }, leader: [anchor, end] };
}

function doesCoverPin({ x, y, width, height }: Rect, { anchor, pinRadius }: LabelRequest): boolean {
    const capRadius = height / 2;
    const leftCap = { x: x + capRadius, y: y + capRadius };
    const rightCap = { x: x + width - capRadius, y: y + capRadius };
    return (
        measureDistanceToSegment(anchor, leftCap, rightCap) < capRadius + pinRadius + CLEARANCE_PX
    );
}

/** A leader that emerges from under a larger pin would appear to name that pin. */
function doesPassUnderPin(
    { leader }: LabelPlacement,
    request: LabelRequest,
    pin: LabelRequest,
): boolean {
    return (
        !request.isEssential &&
        pin.isEssential &&
        measureDistanceToSegment(pin.anchor, ...leader) < pin.pinRadius
    );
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

function doLabelsConflict(first: LabelPlacement, second: LabelPlacement): boolean {
    return (
        doRectsOverlap(addClearance(first.rect), second.rect) ||
        doesSegmentCrossRect(...first.leader, second.rect) ||
        doesSegmentCrossRect(...second.leader, first.rect)
    );
}

/**
 * Greedy placement inside `bounds`, clear of every pin, of the other labels and of `lines`.
 * Returns one placement per request, or null where the label has no room or its pin is outside.
 */
export function placeLabels(
    requests: readonly LabelRequest[],
    lines: readonly Point[][],
    bounds: Rect,
): (LabelPlacement | null)[] {
    const visibleRequests = requests.filter(({ anchor }) => isPointInRect(anchor, bounds));
    const placements = new Map<LabelRequest, LabelPlacement>();

    for (const request of [
        ...visibleRequests.filter(({ isEssential }) => isEssential),
        ...visibleRequests.filter(({ isEssential }) => !isEssential),
    ]) {
        const placedLabels = [...placements.values()];
        const isFree = (candidate: LabelPlacement) =>
            isRectInside(candidate.rect, bounds) &&
            isPointInRect(candidate.leader[1], bounds) &&
            !requests.some(
                (pin) =>
                    doesCoverPin(candidate.rect, pin) || doesPassUnderPin(candidate, request, pin),
            ) &&
            !placedLabels.some((label) => doLabelsConflict(candidate, label));
        const candidates = PIN_GAPS_PX.flatMap((gap) =>
            DIRECTIONS.map((direction) => placeInDirection(request, direction, gap, bounds)),
        );
        const placement =
            candidates.find(
                (candidate) =>
                    isFree(candidate) && !doesCoverLine(addClearance(candidate.rect), lines),
            ) ?? (request.isEssential ? candidates.find(isFree) : undefined);
        if (placement) {
            placements.set(request, placement);
        }
    }
    return requests.map((request) => placements.get(request) ?? null);
}
