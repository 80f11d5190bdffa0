import { findPlanProblems } from '../planProblems';
import { checkCertificate, checkHealthCheckAge } from './healthRules';
import * as mountainRules from './mountainRules';
import { checkMissingGear } from './neededGear';
import { WARNING_SEVERITIES } from './types';
import type { TripWarning, WarningContext, WarningRule } from './types';
import * as weatherRules from './weatherRules';

/** Warnings of equal severity keep this order. */
const RULES: WarningRule[] = [
    mountainRules.checkSeason,
    weatherRules.checkThunderstorm,
    weatherRules.checkStrongWind,
    mountainRules.checkVolcanoAlert,
    mountainRules.checkUnresolvedClosure,
    mountainRules.checkAccessLimit,
    checkMissingGear,
    checkCertificate,
    weatherRules.checkHeavyRain,
    weatherRules.checkFreezing,
    mountainRules.checkHighNight,
    checkHealthCheckAge,
    weatherRules.checkMissingForecast,
];

function listPlanWarnings({ itinerary, trip, mountain, route }: WarningContext): TripWarning[] {
    const input = { mountain, route, date: trip.date, schedule: itinerary.schedule };
    return findPlanProblems(itinerary, input).map(({ kind, severity, title, detail }) => ({
        kind,
        severity,
        title,
        detail,
        target: { type: 'itinerary' },
    }));
}

function getSeverityRank({ severity }: TripWarning): number {
    return WARNING_SEVERITIES.indexOf(severity);
}

/** The "Before you go" list, the most severe first. */
export function listWarnings(context: WarningContext): TripWarning[] {
    return [...listPlanWarnings(context), ...RULES.flatMap((rule) => rule(context) ?? [])].sort(
        (first, second) => getSeverityRank(first) - getSeverityRank(second),
    );
}
