/** A position on a plane whose y axis points down, as on a screen. */
export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point, Size {}

export function clamp(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}

export function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
    const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
    return Math.hypot(
        point.x - interpolate(start.x, end.x, fraction),
        point.y - interpolate(start.y, end.y, fraction),
    );
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
    return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredRect({ x, y }: Point, { width, height }: Size): Rect {
    return { x: x - width / 2, y: y - height / 2, width, height };
}

export function doRectsOverlap(first: Rect, second: Rect): boolean {
    return (
        first.x < second.x + second.width &&
        second.x < first.x + first.width &&
        first.y < second.y + second.height &&
        second.y < first.y + first.height
    );
}

export function isRectInside(inner: Rect, outer: Rect): boolean {
    return (
        inner.x >= outer.x &&
        inner.y >= outer.y &&
        inner.x + inner.width <= outer.x + outer.width &&
        inner.y + inner.height <= outer.y + outer.height
    );
}

export function isPointInRect(point: Point, rect: Rect): boolean {
    return isRectInside({ ...point, width: 0, height: 0 }, rect);
}

/** Separating axis test on the two axes of `rect` and the normal of the segment. */
export function doesSegmentCrossRect(start: Point, end: Point, rect: Rect): boolean {
    const halfDeltaX = (end.x - start.x) / 2;
    const halfDeltaY = (end.y - start.y) / 2;
    const halfWidth = rect.width / 2;
    const halfHeight = rect.height / 2;
    const offsetX = start.x + halfDeltaX - rect.x - halfWidth;
    const offsetY = start.y + halfDeltaY - rect.y - halfHeight;
    return (
        Math.abs(offsetX) <= halfWidth + Math.abs(halfDeltaX) &&
        Math.abs(offsetY) <= halfHeight + Math.abs(halfDeltaY) &&
        Math.abs(offsetX * halfDeltaY - offsetY * halfDeltaX) <=
            halfWidth * Math.abs(halfDeltaY) + halfHeight * Math.abs(halfDeltaX)
    );
}
