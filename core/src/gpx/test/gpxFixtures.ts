import { getMountain, type Coordinate } from '../../content';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../../route';
import { GpxError } from '../gpxError';
import { parseGpx } from '../parseGpx';
import { createRouteDraft } from '../routeDraft';
import type { TrackPoint, TrackSegment } from '../types';

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** On Rinjani, but away from its bundled trails. */
const ORIGIN: Coordinate = { lat: -8.48, lon: 116.46 };

/** Meters east and north of an origin, and an optional elevation. */
export type Offset = [eastM: number, northM: number, elevationM?: number | null];

export function buildPoint(
    [eastM, northM, elevationM]: Offset,
    origin: Coordinate = ORIGIN,
): TrackPoint {
    return {
        lat: origin.lat + northM / METERS_PER_DEGREE,
        lon: origin.lon + eastM / METERS_PER_DEGREE / Math.cos(origin.lat * RADIANS_PER_DEGREE),
        elevationM: elevationM ?? null,
    };
}

export function buildSegment(offsets: Offset[], origin: Coordinate = ORIGIN): TrackSegment {
    return offsets.map((offset) => buildPoint(offset, origin));
}

/** A straight line northward with one point per elevation. */
export function buildProfileSegment(elevations: (number | null)[], spacingM: number): TrackSegment {
    return buildSegment(elevations.map((elevationM, index) => [0, index * spacingM, elevationM]));
}

/** A straight 8 km line that climbs 1,000 m and ends on the mountain's summit. */
export function buildSummitClimb(mountainId = 'rinjani'): TrackSegment {
    const summit = getMountain(mountainId);
    const offsets = Array.from({ length: 81 }, (_, index): Offset => {
        return [0, (index - 80) * 100, summit.elevationM - 1000 + index * 12.5];
    });
    return buildSegment(offsets, summit);
}

/** A winding 20 km climb with deterministic position and elevation noise of a few meters. */
export function buildRecording(pointCount: number): TrackSegment {
    return Array.from({ length: pointCount }, (_, index) => {
        const progress = index / pointCount;
        const noiseM = 2 * Math.sin(index * index);
        return buildPoint([
            150 * Math.sin(progress * 200) + noiseM,
            progress * 7000,
            1200 + progress * 2400 + noiseM,
        ]);
    });
}

export function formatPoint(tagName: string, point: TrackPoint, children = ''): string {
    const elevation = point.elevationM === null ? '' : `<ele>${point.elevationM.toFixed(1)}</ele>`;
    const position = `lat="${point.lat.toFixed(7)}" lon="${point.lon.toFixed(7)}"`;
    return `<${tagName} ${position}>${elevation}${children}</${tagName}>`;
}

export function formatWaypoint(name: string, point: TrackPoint): string {
    return formatPoint('wpt', point, `<name>${name}</name>`);
}

export function wrapGpx(body: string): string {
    return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>`;
}

export function buildGpx(segments: TrackSegment[], { name = 'Test track', header = '' } = {}) {
    const body = segments
        .map((segment) => segment.map((point) => formatPoint('trkpt', point)).join('\n'))
        .map((points) => `<trkseg>\n${points}\n</trkseg>`)
        .join('\n');
    return wrapGpx(`${header}<trk><name>${name}</name>${body}</trk>`);
}

export function importGpx(xml: string, mountainId = 'rinjani') {
    return createRouteDraft(parseGpx(xml), { mountainId, fileName: 'track.gpx' });
}

export function importSegments(segments: TrackSegment[], mountainId = 'rinjani') {
    return importGpx(buildGpx(segments), mountainId);
}

/** Returns the `GpxError` that importing `xml` throws, or null. Rethrows any other error. */
export function catchImportError(xml: string): GpxError | null {
    try {
        importGpx(xml);
        return null;
    } catch (error) {
        if (error instanceof GpxError) {
            return error;
        }
        throw error;
    }
}
