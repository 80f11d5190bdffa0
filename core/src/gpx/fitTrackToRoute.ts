import { getMountain, type Route } from '../content';
import { formatKilometers, formatMeters } from '../text';
import { MAX_CHECKPOINT_OFFSET_M } from './checkpoints';
import { locateOnTrack } from './trackSearch';
import { getTrackEnds, remeasureTrack } from './measureTrack';
import { orientTrack } from './orientTrack';
import { simplifyTrack, toRouteLine } from './simplifyTrack';
import type { TrackSample, TrackSegment } from './types';

/** A larger difference from the route's sourced distance means a side trip or another trail. */
const MAX_LENGTH_DEVIATION = 0.2;

function assertCheckpointsOnTrack({ id, checkpoints }: Route, samples: TrackSample[]): void {
    const misses = checkpoints.flatMap((checkpoint) => {
        const { offsetM } = locateOnTrack(samples, checkpoint);
        return offsetM > MAX_CHECKPOINT_OFFSET_M
            ? [`${checkpoint.name} (${formatMeters(offsetM)})`]
            : [];
    });
    if (misses.length > 0) {
        throw new Error(
            `the track passes more than ${MAX_CHECKPOINT_OFFSET_M} m from these checkpoints of routeId "${id}": ${misses.join(', ')}`,
        );
    }
}

/** The part of the track from the route's first checkpoint to its last. */
function trimToCheckpoints({ id, checkpoints }: Route, samples: TrackSample[]): TrackSample[] {
    const { start, end } = getTrackEnds(
        checkpoints.map((checkpoint) => locateOnTrack(samples, checkpoint).sample),
    );
    if (start.distanceM >= end.distanceM) {
        throw new Error(`the track passes the checkpoints of routeId "${id}" in reverse order`);
    }
    const between = samples.filter(
        ({ distanceM }) => distanceM > start.distanceM && distanceM < end.distanceM,
    );
    return remeasureTrack([start, ...between, end]);
}

/**
 * Gives a bundled route an exact line and keeps its sourced distance, gain and checkpoints.
 * Throws when the track is not that route.
 */
export function fitTrackToRoute(
    route: Route,
    segments: TrackSegment[],
    credit: string | null,
): Route {
    const { samples } = orientTrack(segments, getMountain(route.mountainId));
    assertCheckpointsOnTrack(route, samples);
    const trimmedSamples = trimToCheckpoints(route, samples);
    assertCheckpointsOnTrack(route, trimmedSamples);

    const lengthKm = getTrackEnds(trimmedSamples).end.distanceM / 1000;
    if (Math.abs(lengthKm / route.distanceKm - 1) > MAX_LENGTH_DEVIATION) {
        throw new Error(
            `the track is ${formatKilometers(lengthKm)} long, but distanceKm of routeId "${route.id}" is ${route.distanceKm}; remove any side trip`,
        );
    }
    // The profile shares its distance axis with the checkpoints.
    const scaledSamples = simplifyTrack(trimmedSamples).map((sample) => ({
        ...sample,
        distanceM: (sample.distanceM * route.distanceKm) / lengthKm,
    }));
    return { ...route, ...toRouteLine(scaledSamples, credit) };
}
