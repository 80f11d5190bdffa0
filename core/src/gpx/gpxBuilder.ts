import { truncateCharacters } from '../text';
import { GpxError } from './gpxError';
import type { GpxDocument, TrackPoint, TrackSegment, Waypoint } from './types';

const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const MAX_QUOTED_VALUE_LENGTH = 20;
/** From a copyright sign to the end of its sentence. */
const COPYRIGHT_PATTERN = /(©|\(c\)).+?(?=\.\s|\.?$)/im;

type Attributes = Record<string, string | undefined>;

/** NaN unless `text` is a decimal number. `Number` accepts "", and `parseFloat` "8,4". */
function parseDecimal(text: string): number {
    const value = Number(text);
    return value === parseFloat(text) ? value : NaN;
}

/** Devices write values such as NaN and -32768 when they have no reading. */
function parseElevation(text: string): number | null {
    const elevationM = parseDecimal(text);
    return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null;
}

function collapseLineBreak(whiteSpace: string): string {
    return /[\r\n\t]/.test(whiteSpace) ? ' ' : whiteSpace;
}

function parseLabel(text: string): string | null {
    return text.trim().replace(/\s+/g, collapseLineBreak) || null;
}

function hasLine(segments: TrackSegment[]): boolean {
    return segments.some((segment) => segment.length > 1);
}

/**
 * Collects a document from XML events. Elements are matched by their whole path, so an element
 * with a GPX name inside `<extensions>` or `<author>` is not mistaken for track data.
 */
export class GpxBuilder {
    private readonly trackSegments: TrackSegment[] = [];
    private readonly routeSegments: TrackSegment[] = [];
    private readonly waypoints: Waypoint[] = [];
    private segment: TrackSegment = [];
    private waypoint: Waypoint = { lat: 0, lon: 0, elevationM: null, name: null, type: null };
    private point: TrackPoint = this.waypoint;
    private trackName: string | null = null;
    private routeName: string | null = null;
    private fileName: string | null = null;
    private copyright: string | null = null;
    private authorName: string | null = null;

    constructor(private readonly getLineNumber: () => number) {}

    openElement(path: string, attributes: Attributes): void {
        switch (path) {
            case '/gpx/trk/trkseg/trkpt':
            case '/gpx/rte/rtept':
                this.point = this.parsePoint(attributes);
                this.segment.push(this.point);
                break;
            case '/gpx/trk/trkseg':
                this.segment = [];
                this.trackSegments.push(this.segment);
                break;
            case '/gpx/rte':
                this.segment = [];
                this.routeSegments.push(this.segment);
                break;
            case '/gpx/wpt':
                this.waypoint = { ...this.parsePoint(attributes), name: null, type: null };
                this.point = this.waypoint;
                this.waypoints.push(this.waypoint);
                break;
            case '/gpx/metadata/copyright':
                this.copyright = parseLabel(attributes.author ?? '');
                break;
        }
    }

    closeElement(path: string, text: string): void {
        switch (path) {
            case '/gpx/trk/trkseg/trkpt/ele':
            case '/gpx/rte/rtept/ele':
            case '/gpx/wpt/ele':
                this.point.elevationM = parseElevation(text);
                break;
            case '/gpx/wpt/name':
                this.waypoint.name = parseLabel(text);
                break;
            case '/gpx/wpt/type':
                this.waypoint.type = parseLabel(text);
                break;
            case '/gpx/trk/name':
                this.trackName ??= parseLabel(text);
                break;
            case '/gpx/rte/name':
                this.routeName ??= parseLabel(text);
                break;
            case '/gpx/metadata/name':
            case '/gpx/name':
                this.fileName = parseLabel(text);
                break;
            case '/gpx/metadata/author/name':
            case '/gpx/author':
                this.authorName = parseLabel(text);
                break;
            case '/gpx/metadata/desc':
            case '/gpx/metadata/link/text':
                this.copyright ??= parseLabel(COPYRIGHT_PATTERN.exec(text)?.[0] ?? '');
                break;
        }
    }

    buildDocument(): GpxDocument {
        // Planners write one line as both a track and a coarser route; reading both would double it.
        const isRoute = !hasLine(this.trackSegments) && this.routeSegments.length > 0;
        const segments = isRoute ? this.routeSegments : this.trackSegments;
        return {
            name: (isRoute ? this.routeName : this.trackName) ?? this.fileName,
            credit: this.copyright ?? this.authorName,
            segments: segments.filter((segment) => segment.length > 0),
            waypoints: this.waypoints,
        };
    }

    private parsePoint({ lat, lon }: Attributes): TrackPoint {
        return {
            lat: this.parseDegrees('latitude', lat ?? '', 90),
            lon: this.parseDegrees('longitude', lon ?? '', 180),
            elevationM: null,
        };
    }

    private parseDegrees(label: string, text: string, maxDegrees: number): number {
        const degrees = parseDecimal(text);
        if (Math.abs(degrees) <= maxDegrees) {
            return degrees;
        }
        const value = text ? `"${truncateCharacters(text, MAX_QUOTED_VALUE_LENGTH)}"` : 'missing';
        throw new GpxError(
            'invalidCoordinate',
            `Line ${this.getLineNumber()}: the ${label} is ${value}.`,
        );
    }
}
