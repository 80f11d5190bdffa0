import type { Coordinate } from '../content';
import { measureDistanceM } from '../route';
import { fillElevations } from './elevation';
import { findFarthestSample, findMaxBy, locateOnTrack } from './trackSearch';
import { GpxError } from './gpxError';
import { flattenTrack, getTrackEnds, remeasureTrack } from './measureTrack';
import type { TrackSample, TrackSegment } from './types';

const MIN_TRACK_LENGTH_M = 10;
/** Two passes of one spot are recorded within this distance of each other. */
const SAME_SPOT_RADIUS_M = 50;
/** A track is closed when its ends are within this fraction of its reach from the start. */
const MAX_CLOSING_FRACTION = 0.15;
/** An unfinished return must come back by this distance and this fraction of the reach. */
const MIN_RETURN_M = 200;
const MIN_RETURN_FRACTION = 0.2;
const MIN_DESCENT_M = 30;
const MAX_CURL_COUNT = 6;

export interface OrientedTrack {
    /** One way, uphill. Either every sample has an elevation or none has. */
    samples: TrackSample[];
    isCut: boolean;
    isReversed: boolean;
}

function reverseTrack(samples: TrackSample[]): TrackSample[] {
    return remeasureTrack([...samples].reverse());
}

function sliceThrough(samples: TrackSample[], lastSample: TrackSample): TrackSample[] {
    return samples.slice(0, samples.indexOf(lastSample) + 1);
}

function isOnTrack(samples: TrackSample[], target: Coordinate): boolean {
    return locateOnTrack(samples, target).offsetM <= SAME_SPOT_RADIUS_M;
}

export function findHighestSample(samples: TrackSample[]): TrackSample {
    return findMaxBy(samples, ({ elevationM }) => elevationM ?? 0);
}

/**
 * Where a trail curls back toward its start, the farthest point is passed twice and the hiker
 * turned between the two passes, so the search continues there.
 */
function findTurningPoint(samples: TrackSample[], farthest: TrackSample): TrackSample {
    let candidate = farthest;
    let between = samples;
    for (let curlCount = 0; curlCount < MAX_CURL_COUNT; curlCount += 1) {
        const passFlags = between.map(
            (sample) => measureDistanceM(candidate, sample) <= SAME_SPOT_RADIUS_M,
        );
        between = between.slice(passFlags.indexOf(true), passFlags.lastIndexOf(true) + 1);
        const next = findFarthestSample(between, candidate);
        if (measureDistanceM(candidate, next) <= 2 * SAME_SPOT_RADIUS_M) {
            return candidate;
        }
        candidate = next;
    }
    // The recording repeats laps, so no pass is a better turning point than the farthest.
    return farthest;
}

/** The way out of a track that comes back, or null for a one-way track. */
function findOutboundLeg(samples: TrackSample[]): TrackSample[] | null {
    const { start, end } = getTrackEnds(samples);
    const farthest = findFarthestSample(samples, start);
    const reachM = measureDistanceM(start, farthest);
    const isClosed = measureDistanceM(start, end) <= reachM * MAX_CLOSING_FRACTION;
    const isUnfinishedReturn =
        measureDistanceM(farthest, end) >= Math.max(reachM * MIN_RETURN_FRACTION, MIN_RETURN_M) &&
        isOnTrack(sliceThrough(samples, farthest), end);
    if (!isClosed && !isUnfinishedReturn) {
        return null;
    }
    const outboundLeg = sliceThrough(samples, findTurningPoint(samples, farthest));
    // A loop can reach its top after its farthest point, and the route must still include the top.
    const highest = findHighestSample(samples);
    return isOnTrack(outboundLeg, highest) ? outboundLeg : sliceThrough(samples, highest);
}

/** A traverse, which climbs before it descends, is not a descent. */
function isDescent(samples: TrackSample[], summit: Coordinate): boolean {
    const { start, end } = getTrackEnds(samples);
    if (start.elevationM === null || end.elevationM === null) {
        return measureDistanceM(start, summit) < measureDistanceM(end, summit) / 2;
    }
    const dropM = start.elevationM - end.elevationM;
    const climbM = (findHighestSample(samples).elevationM ?? 0) - start.elevationM;
    return dropM > Math.max(MIN_DESCENT_M, climbM);
}

/** Some devices write 0, 0 until they have a position. */
function hasPositionFix({ lat, lon }: Coordinate): boolean {
    return lat !== 0 || lon !== 0;
}

function assertRouteLength(samples: TrackSample[]): void {
    if ((samples.at(-1)?.distanceM ?? 0) < MIN_TRACK_LENGTH_M) {
        throw new GpxError('tooShort');
    }
}

/** Turns a recording into a one-way ascent. Throws a `GpxError` when it has no usable line. */
export function orientTrack(segments: TrackSegment[], summit: Coordinate): OrientedTrack {
    const lines = segments
        .map((segment) => segment.filter(hasPositionFix))
        .filter((segment) => segment.length > 1);
    if (lines.length === 0) {
        throw new GpxError('noLine');
    }
    const recording = fillElevations(flattenTrack(lines));

    const forwardLeg = findOutboundLeg(recording);
    // A recording that was started on the way up holds the whole trail only in its return.
    const backwardLeg = forwardLeg ? null : findOutboundLeg(reverseTrack(recording));
    const leg = forwardLeg ?? backwardLeg;
    const samples = leg ? remeasureTrack(leg) : recording;
    assertRouteLength(samples);

    const isCut = leg !== null;
    return isDescent(samples, summit)
        ? { samples: reverseTrack(samples), isCut, isReversed: backwardLeg === null }
        : { samples, isCut, isReversed: false };
}
