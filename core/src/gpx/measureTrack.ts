import { measureDistanceM } from '../route';
import { measureGainM, selectElevationReadings } from './elevation';
import type { TrackSample, TrackSegment } from './types';

export function flattenTrack(segments: TrackSegment[]): TrackSample[] {
    const samples: TrackSample[] = [];
    let distanceM = 0;
    segments.forEach((segment, segmentIndex) => {
        segment.forEach((point, index) => {
            const { lat, lon, elevationM } = point;
            distanceM += index === 0 ? 0 : measureDistanceM(segment[index - 1] ?? point, point);
            samples.push({ lat, lon, elevationM, distanceM, segmentIndex });
        });
    });
    return samples;
}

/** The inverse of `flattenTrack`. */
export function splitTrack(samples: TrackSample[]): TrackSample[][] {
    const segments: TrackSample[][] = [];
    let segment: TrackSample[] = [];
    for (const sample of samples) {
        if (sample.segmentIndex !== segment[0]?.segmentIndex) {
            segment = [];
            segments.push(segment);
        }
        segment.push(sample);
    }
    return segments;
}

/** Flattens cut or reordered samples again, so that their distances start at 0. */
export function remeasureTrack(samples: TrackSample[]): TrackSample[] {
    return flattenTrack(splitTrack(samples).filter((segment) => segment.length > 1));
}

export function getTrackEnds(samples: TrackSample[]): { start: TrackSample; end: TrackSample } {
    const start = samples[0];
    const end = samples.at(-1);
    if (!start || !end) {
        throw new Error('samples is empty; expected at least one sample');
    }
    return { start, end };
}

export function measureSamples(samples: TrackSample[]): { distanceKm: number; gainM: number } {
    return {
        distanceKm: (samples.at(-1)?.distanceM ?? 0) / 1000,
        gainM: measureGainM(selectElevationReadings(samples)),
    };
}

/** Unrounded horizontal distance and climb. Gaps between segments add to neither. */
export function measureTrack(segments: TrackSegment[]): { distanceKm: number; gainM: number } {
    return measureSamples(flattenTrack(segments));
}
