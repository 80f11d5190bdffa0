import type { Coordinate } from '../content';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, measureDistanceM } from '../route';
import { getTrackEnds } from './measureTrack';
import type { TrackSample } from './types';

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface TrackLocation {
    /** The interpolated point of the track that is nearest to the target. */
    sample: TrackSample;
    /** Distance from the target to that point. */
    offsetM: number;
}

/** Maps coordinates to meters east (`x`) and north (`y`) of `origin`; accurate near `origin`. */
export function createProjection(origin: Coordinate) {
    const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
    return ({ lat, lon }: Coordinate) => ({
        x: (lon - origin.lon) * metersPerLonDegree,
        y: (lat - origin.lat) * METERS_PER_DEGREE,
    });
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
    const interpolate = (start: number, end: number) => start + fraction * (end - start);
    return {
        lat: interpolate(from.lat, to.lat),
        lon: interpolate(from.lon, to.lon),
        elevationM:
            from.elevationM === null || to.elevationM === null
                ? null
                : interpolate(from.elevationM, to.elevationM),
        distanceM: interpolate(from.distanceM, to.distanceM),
        segmentIndex: from.segmentIndex,
    };
}

/** Finds the point nearest to `target` on the lines between samples, but not in a gap. */
export function locateOnTrack(samples: TrackSample[], target: Coordinate): TrackLocation {
    const project = createProjection(target);
    let previous = getTrackEnds(samples).start;
    let from = project(previous);
    let nearest = { from: previous, to: previous, fraction: 0, squaredOffset: Infinity };
    for (const sample of samples) {
        const to = project(sample);
        if (sample.segmentIndex === previous.segmentIndex) {
            const deltaX = to.x - from.x;
            const deltaY = to.y - from.y;
            const squaredLength = deltaX * deltaX + deltaY * deltaY;
            const dotProduct = -from.x * deltaX - from.y * deltaY;
            const fraction = dotProduct > 0 ? Math.min(1, dotProduct / squaredLength) : 0;
            const x = from.x + fraction * deltaX;
            const y = from.y + fraction * deltaY;
            const squaredOffset = x * x + y * y;
            if (squaredOffset < nearest.squaredOffset) {
                nearest = { from: previous, to: sample, fraction, squaredOffset };
            }
        }
        previous = sample;
        from = to;
    }
    const sample = interpolateSample(nearest.from, nearest.to, nearest.fraction);
    return { sample, offsetM: measureDistanceM(target, sample) };
}
