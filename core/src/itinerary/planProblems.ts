import { formatCount } from '../text';
import { formatClockTime, formatDuration, MINUTE_MS } from '../time';
import { buildItinerary } from './buildItinerary';
import { resetPlan, setStartMinute } from './editSchedule';
import { getElement } from './getElement';
import { getPermittedNightCount } from './overnightSites';
import { MAX_DAY_WALKING_MINUTES } from './proposeNights';
import type { TripSchedule } from './tripSchedule';
import type { Itinerary, ItineraryInput } from './types';

const MAX_WAIT_FOR_SUNRISE_MINUTES = 60;
const MIN_REST_MINUTES = 4 * 60;

export interface PlanFix {
    label: string;
    schedule: TripSchedule;
}

export interface PlanProblem {
    kind: 'pastTurnaround' | 'permitExceeded' | 'longDay' | 'shortRest' | 'earlyArrival';
    severity: 'danger' | 'caution';
    title: string;
    detail: string;
    /** Null when no plan that the app may propose avoids the problem. */
    fix: PlanFix | null;
}

/** `fix` is a candidate that has not been verified yet. */
type ProblemDetector = (itinerary: Itinerary, input: ItineraryInput) => PlanProblem | null;

const detectPastTurnaround: ProblemDetector = (itinerary, input) => {
    const dayIndex = itinerary.days.findIndex(({ topStop }) => topStop !== null);
    const topStop = itinerary.days[dayIndex]?.topStop;
    if (!topStop || topStop.departureTimestamp <= topStop.turnaroundTimestamp) {
        return null;
    }
    const formatTime = (time: number) => formatClockTime(time, itinerary.utcOffsetMinutes);
    const schedule = setStartMinute(itinerary, dayIndex, null);
    const { startTimestamp } = getElement(buildItinerary({ ...input, schedule }).days, dayIndex);
    return {
        kind: 'pastTurnaround',
        severity: 'danger',
        title: 'This plan misses the turnaround',
        detail: `You would leave the top at ${formatTime(topStop.departureTimestamp)}. Start down by ${formatTime(topStop.turnaroundTimestamp)} to avoid afternoon storms and darkness.`,
        fix: { label: `Start at ${formatTime(startTimestamp)}`, schedule },
    };
};

const detectPermitExceeded: ProblemDetector = ({ nights, schedule }, input) => {
    const permittedNightCount = getPermittedNightCount({ ...input, schedule });
    if (permittedNightCount === null || nights.length <= permittedNightCount) {
        return null;
    }
    return {
        kind: 'permitExceeded',
        severity: 'caution',
        title: 'Longer than the permit allows',
        detail: `Permits here were reported to cover ${formatCount(permittedNightCount, 'night')}. This plan has ${nights.length}.`,
        fix: null,
    };
};

const detectLongDay: ProblemDetector = ({ days }) => {
    const walkingMinutes = Math.max(...days.map((day) => day.walkingMinutes));
    if (walkingMinutes <= MAX_DAY_WALKING_MINUTES) {
        return null;
    }
    return {
        kind: 'longDay',
        severity: 'caution',
        title: `${formatDuration(walkingMinutes)} of walking in one day`,
        detail: 'That is a very long day. Start early, and keep to the turnaround.',
        fix: null,
    };
};

const detectShortRest: ProblemDetector = ({ days }) => {
    const restMinutes = days
        .slice(1)
        .map(
            (day, index) => (day.startTimestamp - getElement(days, index).endTimestamp) / MINUTE_MS,
        )
        .find((minutes) => minutes < MIN_REST_MINUTES);
    if (restMinutes === undefined) {
        return null;
    }
    return {
        kind: 'shortRest',
        severity: 'caution',
        title: `Only ${formatDuration(restMinutes)} to sleep`,
        detail: 'Reach camp earlier, or leave it later.',
        fix: null,
    };
};

const detectEarlyArrival: ProblemDetector = ({ days, schedule, topTimestamp }) => {
    const summitDay = days.find(({ topStop }) => topStop !== null);
    const waitMinutes = summitDay ? (summitDay.sunriseTimestamp - topTimestamp) / MINUTE_MS : 0;
    if (waitMinutes <= MAX_WAIT_FOR_SUNRISE_MINUTES) {
        return null;
    }
    return {
        kind: 'earlyArrival',
        severity: 'caution',
        title: `At the top ${formatDuration(waitMinutes)} before sunrise`,
        detail: 'That means a long, cold wait or a descent in the dark.',
        fix: { label: 'Arrive for sunrise', schedule: { ...schedule, isSunriseArrival: true } },
    };
};

const DETECTORS = [
    detectPastTurnaround,
    detectPermitExceeded,
    detectLongDay,
    detectShortRest,
    detectEarlyArrival,
];

/** Lists what does not fit, the most serious first, each with a fix verified to remove it. */
export function findPlanProblems(itinerary: Itinerary, input: ItineraryInput): PlanProblem[] {
    const defaultFix = { label: 'Use the suggested plan', schedule: resetPlan(itinerary.schedule) };

    return DETECTORS.flatMap((detectProblem) => {
        const problem = detectProblem(itinerary, input);
        if (!problem) {
            return [];
        }
        const fix = [problem.fix, defaultFix].find(
            (candidate) =>
                candidate &&
                !detectProblem(buildItinerary({ ...input, schedule: candidate.schedule }), input),
        );
        return [{ ...problem, fix: fix ?? null }];
    });
}
