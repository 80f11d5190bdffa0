import { CHECKPOINT_KINDS, type Checkpoint, type CheckpointKind } from '../content';
import { measureDistanceM } from '../route';
import { MAX_NAME_LENGTH, truncateCharacters } from '../text';
import { findFarthestSample, locateOnTrack } from './trackSearch';
import { getTrackEnds } from './measureTrack';
import { getAccessLimits, getBundledRoutes } from './mountainRules';
import { roundDegrees, roundToKilometers } from './simplifyTrack';
import type { TrackSample, Waypoint } from './types';

export const MAX_CHECKPOINT_OFFSET_M = 100;
/** A checkpoint within this distance along the line of an end names that end. */
const END_RADIUS_KM = 0.05;
/** Bounds the cost of a file that also holds a whole collection of points of interest. */
const MAX_WAYPOINT_COUNT = 200;

// English and Indonesian terms. The first match decides.
const KIND_PATTERNS: [CheckpointKind, RegExp][] = [
    ['basecamp', /\bbase ?camp\b/i],
    ['secondary_summit', /\b(puncak|summit|peak)\b/i],
    ['camp', /\b(camp(site|ing|ground)?|kemah)\b/i],
    ['post', /\b(post?\s?\d+|pos|shelter)\b/i],
    ['water', /\b(mata air|sumber air|water source|spring)\b/i],
];

type Landmark = Omit<Checkpoint, 'distanceKm'>;
type EndLandmark = Omit<Landmark, 'lat' | 'lon'>;

const UNKNOWN_FEATURES = { elevationM: null, hasWater: null };
const DEFAULT_START: EndLandmark = { name: 'Trailhead', kind: 'trailhead', ...UNKNOWN_FEATURES };
const DEFAULT_END: EndLandmark = { name: 'End of track', kind: 'landmark', ...UNKNOWN_FEATURES };
const DEFAULT_SUMMIT: EndLandmark = { name: 'Summit', kind: 'summit', ...UNKNOWN_FEATURES };

function toLandmarks({ name, type, lat, lon, elevationM }: Waypoint): Landmark[] {
    if (name === null) {
        return [];
    }
    const kind =
        CHECKPOINT_KINDS.find((candidate) => candidate === type) ??
        KIND_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ??
        'landmark';
    return [
        {
            name: truncateCharacters(name, MAX_NAME_LENGTH),
            kind,
            lat,
            lon,
            // Planners write 0 for a waypoint without elevation.
            elevationM: elevationM === 0 ? null : elevationM,
            hasWater: null,
        },
    ];
}

function createCheckpoint(landmark: Landmark, sample: TrackSample): Checkpoint {
    const elevationM = sample.elevationM ?? landmark.elevationM;
    return {
        name: landmark.name,
        kind: landmark.kind,
        lat: roundDegrees(landmark.lat),
        lon: roundDegrees(landmark.lon),
        elevationM: elevationM === null ? null : Math.round(elevationM),
        distanceKm: roundToKilometers(sample.distanceM),
        hasWater: landmark.hasWater,
    };
}

function locateLandmarks(landmarks: Landmark[], samples: TrackSample[]): Checkpoint[] {
    const { start } = getTrackEnds(samples);
    const reachM = measureDistanceM(start, findFarthestSample(samples, start));
    return landmarks
        .filter((landmark) => measureDistanceM(start, landmark) <= reachM + MAX_CHECKPOINT_OFFSET_M)
        .slice(0, MAX_WAYPOINT_COUNT)
        .flatMap((landmark) => {
            const { sample, offsetM } = locateOnTrack(samples, landmark);
            return offsetM <= MAX_CHECKPOINT_OFFSET_M ? [createCheckpoint(landmark, sample)] : [];
        });
}

/** Trails that share a section list the same checkpoint, and a file may mark one twice. */
function removeDuplicates(checkpoints: Checkpoint[]): Checkpoint[] {
    const isSame = (first: Checkpoint, second: Checkpoint) =>
        first.distanceKm === second.distanceKm ||
        (first.name === second.name && measureDistanceM(first, second) <= MAX_CHECKPOINT_OFFSET_M);
    return checkpoints.filter(
        (checkpoint, index) =>
            !checkpoints.slice(0, index).some((other) => isSame(other, checkpoint)),
    );
}

/** Trips and access limits refer to a checkpoint by its name. */
function numberRepeatedNames(checkpoints: Checkpoint[]): Checkpoint[] {
    const usedNames = new Set<string>();
    return checkpoints.map((checkpoint) => {
        let name = checkpoint.name;
        for (let count = 2; usedNames.has(name); count += 1) {
            name = `${checkpoint.name} (${count})`;
        }
        usedNames.add(name);
        return { ...checkpoint, name };
    });
}

function createEndCheckpoint(landmark: EndLandmark, sample: TrackSample): Checkpoint {
    return createCheckpoint({ ...landmark, lat: sample.lat, lon: sample.lon }, sample);
}

function addEnds(located: Checkpoint[], samples: TrackSample[], endsAtSummit: boolean) {
    const { start, end } = getTrackEnds(samples);
    const lengthKm = roundToKilometers(end.distanceM);
    const middle = [...located].sort((first, second) => first.distanceKm - second.distanceKm);
    const first = (middle[0]?.distanceKm ?? Infinity) <= END_RADIUS_KM ? middle.shift() : undefined;
    const last =
        (middle.at(-1)?.distanceKm ?? -Infinity) >= lengthKm - END_RADIUS_KM
            ? middle.pop()
            : undefined;
    return [
        createEndCheckpoint(first ?? DEFAULT_START, start),
        ...middle,
        endsAtSummit
            ? createEndCheckpoint({ ...(last ?? DEFAULT_SUMMIT), kind: 'summit' }, end)
            : createEndCheckpoint(last ?? DEFAULT_END, end),
    ];
}

interface CheckpointSources {
    samples: TrackSample[];
    waypoints: Waypoint[];
    mountainId: string;
    endsAtSummit: boolean;
}

/**
 * The line's two ends and the named waypoints near it. A file without such waypoints takes the
 * mountain's bundled checkpoints that its line passes, so an itinerary can still propose camps.
 */
export function buildCheckpoints(sources: CheckpointSources): Checkpoint[] {
    const { samples, waypoints, mountainId, endsAtSummit } = sources;
    const fromFile = locateLandmarks(waypoints.flatMap(toLandmarks), samples);
    const bundled = getBundledRoutes(mountainId).flatMap((route) => route.checkpoints);
    const located = removeDuplicates([
        ...locateLandmarks(getAccessLimits(mountainId), samples),
        ...(fromFile.length > 0 ? fromFile : locateLandmarks(bundled, samples)),
    ]);
    return numberRepeatedNames(addEnds(located, samples, endsAtSummit));
}
