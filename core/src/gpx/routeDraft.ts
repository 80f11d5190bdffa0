import { getMountain, mountains, type Mountain } from '../content';
import { measureDistanceM } from '../route';
import { MAX_NAME_LENGTH, truncateCharacters } from '../text';
import { buildCheckpoints } from './checkpoints';
import { findMaxBy, locateOnTrack } from './trackSearch';
import { getTrackEnds, measureSamples } from './measureTrack';
import { applyMountainRules, type ImportedRoute } from './mountainRules';
import { findHighestSample, orientTrack } from './orientTrack';
import { roundToKilometers, simplifyTrack, toRouteLine } from './simplifyTrack';
import type { GpxDocument, TrackSample } from './types';

const DRAFT_ROUTE_ID = 'draft';
const MAX_CREDIT_LENGTH = 200;
const MAX_GAIN_M = 9000;
const SUMMIT_RADIUS_M = 150;
/** Beyond this distance from the summit, a line that is nearer another summit belongs there. */
const NEIGHBOR_DISTANCE_M = 2000;
/** Beyond this distance from the summit, a line is not on the mountain. */
const FAR_DISTANCE_M = 10_000;
const MIN_TRAVERSE_DROP_M = 200;
/** More than twice the longest bundled route. */
const MAX_USUAL_LENGTH_M = 40_000;

export type ImportNotice = 'cut' | 'reversed' | 'gaps' | 'traverse' | 'long';

export interface MountainMismatch {
    /** From the line to the summit of the selected mountain. */
    distanceKm: number;
    /** The selected mountain itself, when every other is farther still. */
    nearestMountain: Mountain;
    nearestDistanceKm: number;
    isOnNearestMountain: boolean;
}

export interface RouteDraft {
    /** Has a placeholder id, and no gain when `hasElevation` is false. */
    route: ImportedRoute;
    hasElevation: boolean;
    notices: ImportNotice[];
    mismatch: MountainMismatch | null;
}

function findMountainMismatch(samples: TrackSample[], mountain: Mountain): MountainMismatch | null {
    const measureOffsetM = (summit: Mountain) => locateOnTrack(samples, summit).offsetM;
    const offsetM = measureOffsetM(mountain);
    if (offsetM <= NEIGHBOR_DISTANCE_M) {
        return null;
    }
    const nearestMountain = findMaxBy(mountains, (candidate) => -measureOffsetM(candidate));
    if (nearestMountain.id === mountain.id && offsetM <= FAR_DISTANCE_M) {
        return null;
    }
    const nearestOffsetM = measureOffsetM(nearestMountain);
    return {
        distanceKm: offsetM / 1000,
        nearestMountain,
        nearestDistanceKm: nearestOffsetM / 1000,
        isOnNearestMountain: nearestOffsetM <= FAR_DISTANCE_M,
    };
}

function isTraverse(samples: TrackSample[]): boolean {
    const topM = findHighestSample(samples).elevationM ?? 0;
    return topM - (getTrackEnds(samples).end.elevationM ?? 0) >= MIN_TRAVERSE_DROP_M;
}

function suggestRouteName(document: GpxDocument, fileName: string): string {
    const name = document.name ?? fileName.replace(/\.(gpx|xml)$/i, '');
    return truncateCharacters(name, MAX_NAME_LENGTH).trim();
}

/** Builds the route that an import previews. Throws a `GpxError` when there is no usable line. */
export function createRouteDraft(
    document: GpxDocument,
    { mountainId, fileName }: { mountainId: string; fileName: string },
): RouteDraft {
    const mountain = getMountain(mountainId);
    const { samples: fullSamples, isCut, isReversed } = orientTrack(document.segments, mountain);
    const samples = simplifyTrack(fullSamples);
    const { end } = getTrackEnds(samples);
    const endsAtSummit = measureDistanceM(end, mountain) <= SUMMIT_RADIUS_M;
    const credit = document.credit && truncateCharacters(document.credit, MAX_CREDIT_LENGTH);
    const { waypoints } = document;
    const route = applyMountainRules({
        id: DRAFT_ROUTE_ID,
        mountainId,
        name: suggestRouteName(document, fileName),
        distanceKm: roundToKilometers(end.distanceM),
        gainM: Math.round(measureSamples(fullSamples).gainM),
        reachesSummit: locateOnTrack(samples, mountain).offsetM <= SUMMIT_RADIUS_M,
        checkpoints: buildCheckpoints({ samples, waypoints, mountainId, endsAtSummit }),
        ...toRouteLine(samples, credit),
    });
    const noticeFlags: [ImportNotice, boolean][] = [
        ['cut', isCut],
        ['reversed', isReversed],
        ['gaps', route.track.breakIndexes.length > 0],
        ['traverse', isTraverse(samples)],
        ['long', end.distanceM > MAX_USUAL_LENGTH_M],
    ];
    return {
        route,
        hasElevation: end.elevationM !== null,
        notices: noticeFlags.filter(([, isRaised]) => isRaised).map(([notice]) => notice),
        mismatch: findMountainMismatch(samples, mountain),
    };
}

/** Validates the gain typed for a file without elevation. Returns the user-facing error, or null. */
export function validateGain(text: string): string | null {
    // "1.200" is 1,200 m in Indonesia and 1.2 m elsewhere, so separators are refused.
    if (!/^\d+$/.test(text.trim())) {
        return 'Enter the total climb in digits only, such as 1200.';
    }
    return Number(text) > MAX_GAIN_M ? `Enter ${MAX_GAIN_M} or less.` : null;
}
