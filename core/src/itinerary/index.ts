export * from './buildItinerary';
export * from './editSchedule';
export * from './formatItinerary';
export { isAboveSleepLimit, isCamp, listOvernightOptions } from './overnightSites';
export * from './planProblems';
export * from './share/buildShareText';
export { calculateSunTimes } from './sunTimes';
export * from './timeline';
export * from './tripSchedule';
export type {
    Itinerary,
    ItineraryDay,
    ItineraryInput,
    Waypoint as ItineraryWaypoint,
} from './types';
export * from './warnings/listWarnings';
export { listNeededGear } from './warnings/neededGear';
export type { NeededGear } from './warnings/neededGear';
export type { TripWarning, WarningKind, WarningSeverity, WarningTarget } from './warnings/types';
export { isForecastWarning } from './warnings/weatherRules';
