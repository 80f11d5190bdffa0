import type { Coordinate } from '../content';
import { interpolate, measureDistanceM, measureDistanceToSegment } from '../route';
import { projectToMeters } from '../route/projection';
import { getTrackEnds } from './measureTrack';
import type { TrackSample } from './types';

const ORIGIN = { x: 0, y: 0 };

export interface TrackLocation {
    /** The interpolated point of the track that is nearest to the target. */
    sample: TrackSample;
    /** Distance from the target to that point. */
    offsetM: number;
}

/** The first item with the highest score. */
export function findMaxBy<Item>(items: Item[], getScore: (item: Item) => number): Item {
    let bestItem: Item | undefined;
    let bestScore = -Infinity;
    for (const item of items) {
        const score = getScore(item);
        if (score > bestScore) {
            bestItem = item;
            bestScore = score;
        }
    }
    if (bestItem === undefined) {
        throw new Error(`none of the ${items.length} items has a numeric score`);
    }
    return bestItem;
}

export function findFarthestSample(samples: TrackSample[], origin: Coordinate): TrackSample {
    return findMaxBy(samples, (sample) => measureDistanceM(origin, sample));
}

function interpolateSample(from: TrackSample, to: TrackSample, fraction: number): TrackSample {
    return {
        lat: interpolate(from.lat, to.lat, fraction),
        lon: interpolate(from.lon, to.lon, fraction),
        elevationM:
            from.elevationM === null || to.elevationM === null
                ? null
                : interpolate(from.elevationM, to.elevationM, fraction),
        distanceM: interpolate(from.distanceM, to.distanceM, fraction),
        segmentIndex: from.segmentIndex,
    };
}

/** The point between `from` and `to` that is nearest to `target`. */
function locateOnEdge(from: TrackSample, to: TrackSample, target: Coordinate): TrackSample {
    const start = projectToMeters(from, target);
    const end = projectToMeters(to, target);
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const dotProduct = -start.x * deltaX - start.y * deltaY;
    const fraction = dotProduct > 0 ? Math.min(1, dotProduct / (deltaX ** 2 + deltaY ** 2)) : 0;
    return interpolateSample(from, to, fraction);
}

/** Finds the point nearest to `target` on the lines between samples, but not in a gap. */
export function locateOnTrack(samples: TrackSample[], target: Coordinate): TrackLocation {
    let previous = getTrackEnds(samples).start;
    let start = projectToMeters(previous, target);
    let nearest = { from: previous, to: previous, offsetM: Infinity };
    for (const current of samples) {
        const end = projectToMeters(current, target);
        const offsetM = measureDistanceToSegment(ORIGIN, start, end);
        if (offsetM < nearest.offsetM && current.segmentIndex === previous.segmentIndex) {
            nearest = { from: previous, to: current, offsetM };
        }
        previous = current;
        start = end;
    }
    const sample = locateOnEdge(nearest.from, nearest.to, target);
    return { sample, offsetM: measureDistanceM(target, sample) };
}
