import { interpolate } from '../route';
import type { TrackSample } from './types';

/** A change of direction smaller than this is sensor noise, not a climb or a descent. */
const NOISE_THRESHOLD_M = 10;
/** No trail changes height by more than this step plus this slope between two points. */
const MAX_STEP_M = 50;
const MAX_SLOPE = 2;
/** Below this share of the distance, the readings would understate the gain. */
const MIN_COVERAGE = 0.5;

export type ElevationSample = TrackSample & { elevationM: number };

export function hasElevation(sample: TrackSample): sample is ElevationSample {
    return sample.elevationM !== null;
}

/** 1 for an impossible rise, -1 for an impossible drop, otherwise 0. */
function getJumpDirection(from?: ElevationSample, to?: ElevationSample): number {
    if (!from || !to || from.segmentIndex !== to.segmentIndex) {
        return 0;
    }
    const riseM = to.elevationM - from.elevationM;
    const maxRiseM = MAX_STEP_M + MAX_SLOPE * (to.distanceM - from.distanceM);
    return Math.abs(riseM) > maxRiseM ? Math.sign(riseM) : 0;
}

/** Some apps write 0 for "no reading". A real sea level is reached without a jump. */
function removeZeroPlaceholders(readings: ElevationSample[]): ElevationSample[] {
    const nonZeroReadings = readings.filter(({ elevationM }) => elevationM !== 0);
    const isZeroPlaceholder =
        nonZeroReadings.length === 0 ||
        readings.some(
            (reading, index) =>
                reading.elevationM === 0 &&
                (getJumpDirection(readings[index - 1], reading) !== 0 ||
                    getJumpDirection(reading, readings[index + 1]) !== 0),
        );
    return isZeroPlaceholder ? nonZeroReadings : readings;
}

/** The samples that have a credible elevation: no placeholder zeros and no one-point spikes. */
export function selectElevationReadings(samples: TrackSample[]): ElevationSample[] {
    const readings = removeZeroPlaceholders(samples.filter(hasElevation));
    return readings.filter((reading, index) => {
        const direction = getJumpDirection(readings[index - 1], reading);
        return direction === 0 || getJumpDirection(reading, readings[index + 1]) !== -direction;
    });
}

/** Sums every climb from its lowest to its highest point, ignoring noise and gaps. */
export function measureGainM(readings: ElevationSample[]): number {
    let gainM = 0;
    let isClimbing = false;
    // Height relative to the top of the current climb, or to the bottom of the current descent.
    let offsetM = 0;
    let previous: ElevationSample | undefined;
    for (const reading of readings) {
        if (previous?.segmentIndex === reading.segmentIndex) {
            offsetM += reading.elevationM - previous.elevationM;
        }
        previous = reading;
        if (offsetM >= (isClimbing ? 0 : NOISE_THRESHOLD_M)) {
            gainM += offsetM;
            isClimbing = true;
            offsetM = 0;
        } else if (offsetM <= (isClimbing ? -NOISE_THRESHOLD_M : 0)) {
            isClimbing = false;
            offsetM = 0;
        }
    }
    return gainM;
}

function interpolateElevationM(from: ElevationSample, to: ElevationSample, distanceM: number) {
    const spanM = to.distanceM - from.distanceM;
    const fraction = spanM > 0 ? (distanceM - from.distanceM) / spanM : 0;
    return interpolate(from.elevationM, to.elevationM, fraction);
}

/** Gives every sample an elevation, or none when the readings cover too little of the track. */
export function fillElevations(samples: TrackSample[]): TrackSample[] {
    const readings = selectElevationReadings(samples);
    const first = readings[0];
    const last = readings.at(-1);
    const lengthM = samples.at(-1)?.distanceM ?? 0;
    if (!first || !last || last.distanceM - first.distanceM < lengthM * MIN_COVERAGE) {
        return samples.map((sample) => ({ ...sample, elevationM: null }));
    }
    let nextIndex = 0;
    return samples.map((sample) => {
        if (sample === readings[nextIndex]) {
            nextIndex += 1;
            return sample;
        }
        const from = readings[nextIndex - 1] ?? first;
        const to = readings[nextIndex] ?? last;
        return { ...sample, elevationM: interpolateElevationM(from, to, sample.distanceM) };
    });
}
