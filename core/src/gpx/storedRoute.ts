import * as v from 'valibot';
import { CHECKPOINT_KINDS, findMountain, type LatLon, type ProfilePoint } from '../content';
import { applyMountainRules, type ImportedRoute } from './mountainRules';
import { UNITS_PER_DEGREE } from './simplifyTrack';

const UNITS_PER_KILOMETER = 1000;

type Pair = LatLon | ProfilePoint;
type PairScales = [first: number, second: number];

const PATH_SCALES: PairScales = [UNITS_PER_DEGREE, UNITS_PER_DEGREE];
const PROFILE_SCALES: PairScales = [UNITS_PER_KILOMETER, 1];

/** Flattens pairs into integer differences, which take a third of the space in JSON. */
function encodePairs(pairs: Pair[], [firstScale, secondScale]: PairScales): number[] {
    return pairs.flatMap(([first, second], index) => {
        const [previousFirst, previousSecond] = pairs[index - 1] ?? [0, 0];
        return [
            Math.round(first * firstScale) - Math.round(previousFirst * firstScale),
            Math.round(second * secondScale) - Math.round(previousSecond * secondScale),
        ];
    });
}

function decodePairs(deltas: number[], [firstScale, secondScale]: PairScales): [number, number][] {
    const pairs: [number, number][] = [];
    let first = 0;
    let second = 0;
    for (let index = 0; index < deltas.length; index += 2) {
        first += deltas[index] ?? 0;
        second += deltas[index + 1] ?? 0;
        pairs.push([first / firstScale, second / secondScale]);
    }
    return pairs;
}

// One native pass: a schema per number is too slow for the launch path.
const deltasSchema = v.custom<number[]>(
    (value) => Array.isArray(value) && value.length % 2 === 0 && value.every(Number.isInteger),
);

const checkpointSchema = v.object({
    name: v.string(),
    kind: v.picklist(CHECKPOINT_KINDS),
    lat: v.number(),
    lon: v.number(),
    elevationM: v.nullable(v.number()),
    distanceKm: v.number(),
    hasWater: v.nullable(v.boolean()),
});

export const storedRouteSchema = v.object({
    id: v.string(),
    mountainId: v.pipe(
        v.string(),
        v.check((mountainId) => findMountain(mountainId) !== undefined),
    ),
    name: v.string(),
    distanceKm: v.number(),
    gainM: v.number(),
    reachesSummit: v.boolean(),
    checkpoints: v.pipe(v.array(checkpointSchema), v.minLength(2)),
    pathDeltas: v.pipe(deltasSchema, v.minLength(4)),
    profileDeltas: deltasSchema,
    breakIndexes: v.array(v.number()),
    credit: v.nullable(v.string()),
});

export type StoredRoute = v.InferOutput<typeof storedRouteSchema>;

/** Omits the mountain's rules, so that a content update reaches routes imported before it. */
export function encodeRoute(route: ImportedRoute): StoredRoute {
    const { id, mountainId, name, distanceKm, gainM, reachesSummit, checkpoints, track } = route;
    return {
        id,
        mountainId,
        name,
        distanceKm,
        gainM,
        reachesSummit,
        checkpoints,
        pathDeltas: encodePairs(route.path, PATH_SCALES),
        profileDeltas: encodePairs(track.profile, PROFILE_SCALES),
        breakIndexes: track.breakIndexes,
        credit: track.credit,
    };
}

export function decodeRoute(storedRoute: StoredRoute): ImportedRoute {
    const { pathDeltas, profileDeltas, breakIndexes, credit, ...fields } = storedRoute;
    return applyMountainRules({
        ...fields,
        path: decodePairs(pathDeltas, PATH_SCALES),
        track: { breakIndexes, profile: decodePairs(profileDeltas, PROFILE_SCALES), credit },
    });
}
