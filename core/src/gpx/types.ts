import type { Coordinate } from '../content';

export interface TrackPoint extends Coordinate {
    elevationM: number | null;
}

/** A continuous recording. The gap between two segments is neither drawn nor measured. */
export type TrackSegment = TrackPoint[];

export interface Waypoint extends TrackPoint {
    name: string | null;
    type: string | null;
}

export interface GpxDocument {
    name: string | null;
    /** The attribution that the file's metadata states. */
    credit: string | null;
    /** Non-empty `<trkseg>` elements, or `<rte>` elements when no track has a line. */
    segments: TrackSegment[];
    waypoints: Waypoint[];
}

/** A point of a flattened track. */
export interface TrackSample extends TrackPoint {
    /** Distance along the track from its start, without gaps. */
    distanceM: number;
    segmentIndex: number;
}
