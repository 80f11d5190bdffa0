import simplify from 'simplify-js';
import type { LatLon, ProfilePoint, Route, RouteTrack } from '../content';
import { projectToMeters } from '../route/projection';
import { hasElevation } from './elevation';
import { getTrackEnds, splitTrack } from './measureTrack';
import type { TrackSample } from './types';

/** Coordinates keep five decimals, which moves a point by at most 0.8 m. */
export const UNITS_PER_DEGREE = 100_000;
/** With the rounding of coordinates, the stored line stays within 5 m of the recording. */
const TOLERANCE_M = 4;
/** A track this small is kept whole, so an exported route imports again unchanged. */
const MAX_UNSIMPLIFIED_POINT_COUNT = 500;
/** Douglas–Peucker is recursive and quadratic on a zigzag; windows bound both costs. */
const WINDOW_POINT_COUNT = 200;

interface PlanePoint {
    x: number;
    y: number;
    sample: TrackSample;
}

export function roundDegrees(degrees: number): number {
    // Adding 0 turns -0 into 0, which JSON and GPX cannot distinguish.
    return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE + 0;
}

export function roundToKilometers(distanceM: number): number {
    return Math.round(distanceM) / 1000;
}

/** Omits the first sample, which is also the last of the previous window. */
function simplifyWindow(samples: TrackSample[]): TrackSample[] {
    const { start } = getTrackEnds(samples);
    const plan = samples.map((sample) => {
        const { x, y } = projectToMeters(sample, start);
        return { x, y, sample };
    });
    const profile = samples.map((sample) => ({
        x: sample.distanceM,
        y: sample.elevationM ?? 0,
        sample,
    }));
    // simplify-js returns the objects that it is given, which its types do not express.
    const simplifyPoints = (points: PlanePoint[]) =>
        (simplify(points, TOLERANCE_M, true) as PlanePoint[]).map(({ sample }) => sample);

    // The plan is simplified between the profile's points, so its tolerance holds for the result.
    const profileIndexes = simplifyPoints(profile).map((sample) => samples.indexOf(sample));
    return profileIndexes
        .slice(1)
        .flatMap((endIndex, index) =>
            simplifyPoints(plan.slice(profileIndexes[index], endIndex + 1)).slice(1),
        );
}

function simplifySegment(segment: TrackSample[]): TrackSample[] {
    const simplified = segment.slice(0, 1);
    for (let index = 0; index < segment.length - 1; index += WINDOW_POINT_COUNT) {
        simplified.push(...simplifyWindow(segment.slice(index, index + WINDOW_POINT_COUNT + 1)));
    }
    return simplified;
}

/** Drops the samples that neither the line nor the profile needs. Distances stay as measured. */
export function simplifyTrack(samples: TrackSample[]): TrackSample[] {
    return samples.length <= MAX_UNSIMPLIFIED_POINT_COUNT
        ? samples
        : splitTrack(samples).flatMap(simplifySegment);
}

/** The profile has one entry per path point, or none. Export and storage depend on that. */
export function toRouteLine(
    samples: TrackSample[],
    credit: string | null,
): Pick<Route, 'path'> & { track: RouteTrack } {
    return {
        path: samples.map(({ lat, lon }): LatLon => [roundDegrees(lat), roundDegrees(lon)]),
        track: {
            breakIndexes: samples.flatMap(({ segmentIndex }, index) =>
                index > 0 && segmentIndex !== samples[index - 1]?.segmentIndex ? [index] : [],
            ),
            profile: samples
                .filter(hasElevation)
                .map(({ distanceM, elevationM }): ProfilePoint => [
                    roundToKilometers(distanceM),
                    Math.round(elevationM),
                ]),
            credit,
        },
    };
}
