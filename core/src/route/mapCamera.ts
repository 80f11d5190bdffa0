import type { Coordinate, LatLon } from '../content';
import { clamp, getRectCenter, type Point, type Rect } from './geometry';
import { projectToMeters, toCoordinate } from './projection';

const MIN_METERS_PER_PIXEL = 0.5;
const MAX_METERS_PER_PIXEL = 2000;
/** In a small frame, the margins shrink to leave this share of it for the route. */
const MIN_INNER_FRACTION = 0.7;
/** Vertices closer than this to the previous one add no visible detail. */
const MIN_VERTEX_SPACING_PX = 2;

/** A north-up view that draws the coordinate `center` at the screen point `anchor`. */
export interface MapCamera {
    center: Coordinate;
    anchor: Point;
    metersPerPixel: number;
}

export interface Bounds {
    center: Coordinate;
    latSpan: number;
    lonSpan: number;
}

export function calculateBounds(coordinates: readonly Coordinate[]): Bounds {
    if (coordinates.length === 0) {
        throw new RangeError('coordinates must hold at least 1 coordinate, received 0');
    }
    let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
    for (const { lat, lon } of coordinates) {
        south = Math.min(south, lat);
        north = Math.max(north, lat);
        west = Math.min(west, lon);
        east = Math.max(east, lon);
    }
    return {
        center: { lat: (south + north) / 2, lon: (west + east) / 2 },
        latSpan: north - south,
        lonSpan: east - west,
    };
}

function clampScale(metersPerPixel: number): number {
    return clamp(metersPerPixel, MIN_METERS_PER_PIXEL, MAX_METERS_PER_PIXEL);
}

function getInnerLength(length: number, margin: number): number {
    return Math.max(1, length - 2 * margin, length * MIN_INNER_FRACTION);
}

/** The closest camera that shows all of `bounds` `margin` pixels inside the edges of `frame`. */
export function fitCamera(
    { center, latSpan, lonSpan }: Bounds,
    frame: Rect,
    margin: Point,
): MapCamera {
    const extent = projectToMeters(
        { lat: center.lat - latSpan, lon: center.lon + lonSpan },
        center,
    );
    const metersPerPixel = Math.max(
        extent.x / getInnerLength(frame.width, margin.x),
        extent.y / getInnerLength(frame.height, margin.y),
    );
    return { center, anchor: getRectCenter(frame), metersPerPixel: clampScale(metersPerPixel) };
}

export function projectToScreen(coordinate: Coordinate, camera: MapCamera): Point {
    const { x, y } = projectToMeters(coordinate, camera.center);
    return {
        x: camera.anchor.x + x / camera.metersPerPixel,
        y: camera.anchor.y + y / camera.metersPerPixel,
    };
}

/** Projects `line` without the vertices that are too close to see; both ends are kept. */
export function projectLine(line: readonly LatLon[], camera: MapCamera): Point[] {
    const points: Point[] = [];
    line.forEach((latLon, index) => {
        const point = projectToScreen(toCoordinate(latLon), camera);
        const previous = points[points.length - 1];
        if (
            !previous ||
            index === line.length - 1 ||
            Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_VERTEX_SPACING_PX
        ) {
            points.push(point);
        }
    });
    return points;
}

/** Moves the map content by `delta` pixels. */
export function panCamera(camera: MapCamera, delta: Point): MapCamera {
    return { ...camera, anchor: { x: camera.anchor.x + delta.x, y: camera.anchor.y + delta.y } };
}

/** Magnifies by `factor`, keeping the ground under the screen point `focus` stationary. */
export function zoomCamera(camera: MapCamera, factor: number, focus: Point): MapCamera {
    const metersPerPixel = clampScale(camera.metersPerPixel / factor);
    const appliedFactor = camera.metersPerPixel / metersPerPixel;
    const anchor = {
        x: focus.x + (camera.anchor.x - focus.x) * appliedFactor,
        y: focus.y + (camera.anchor.y - focus.y) * appliedFactor,
    };
    return { ...camera, anchor, metersPerPixel };
}
