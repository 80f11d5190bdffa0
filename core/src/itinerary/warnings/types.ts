import type { Mountain, Route } from '../../content';
import type { Trip } from '../../trip';
import type { HourlyForecast } from '../../weather';
import type { PlanProblem } from '../planProblems';
import type { Itinerary } from '../types';

/** In display order. */
export const WARNING_SEVERITIES = ['danger', 'caution', 'info'] as const;
export type WarningSeverity = (typeof WARNING_SEVERITIES)[number];

export type WarningKind =
    | PlanProblem['kind']
    | 'missingGear'
    | 'thunderstorm'
    | 'strongWind'
    | 'heavyRain'
    | 'freezing'
    | 'missingForecast'
    | 'usualClosure'
    | 'unresolvedClosure'
    | 'wetSeason'
    | 'accessLimit'
    | 'volcanoAlert'
    | 'highNight'
    | 'missingCertificate'
    | 'outdatedHealthCheck';

/** Where a tap on the warning leads. */
export type WarningTarget =
    | { type: 'gearCheck' | 'healthCheck' | 'itinerary' | 'mountain' | 'editPlan' }
    | { type: 'topic'; topicId: string }
    | { type: 'website'; url: string };

export interface TripWarning {
    kind: WarningKind;
    severity: WarningSeverity;
    title: string;
    detail: string;
    target: WarningTarget;
}

export interface WarningContext {
    trip: Trip;
    mountain: Mountain;
    route: Route;
    itinerary: Itinerary;
    /**
     * The trip's hours. Empty when the forecast is unavailable; null when none is expected yet,
     * because it is loading or the trip is beyond its range.
     */
    forecastHours: readonly HourlyForecast[] | null;
    /** Epoch milliseconds. */
    now: number;
}

export type WarningRule = (context: WarningContext) => TripWarning | null;
