/** A position on a plane whose y axis points down, as on a screen. */
export interface Point {
    x: number;
    y: number;
}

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
