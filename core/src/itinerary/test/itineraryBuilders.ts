import { getMountain, routes } from '../../content';
import type { Checkpoint, Route } from '../../content';
import { formatDayAndTime } from '../formatItinerary';
import type { TripSchedule } from '../tripSchedule';
import type { Itinerary, ItineraryInput } from '../types';

export function buildInput(
    routeId: string,
    schedule: Partial<TripSchedule> = {},
    date = '2027-07-10',
): ItineraryInput {
    const route = routes.find(({ id }) => id === routeId)!;
    const mountain = getMountain(route.mountainId);
    return { mountain, route, date, schedule: { pace: 'steady', ...schedule } };
}

/** A route as imported from a GPX file without waypoints or elevation. */
export function buildImportedInput(overrides: Partial<Route> & { distanceKm: number }) {
    const input = buildInput('prau-dieng');
    const base = { lat: -7.2, lon: 109.9, elevationM: null, hasWater: null };
    const checkpoints: Checkpoint[] = [
        { ...base, name: 'Start', kind: 'trailhead', distanceKm: 0 },
        { ...base, name: 'End', kind: 'landmark', distanceKm: overrides.distanceKm },
    ];
    const route = { ...input.route, gainM: 0, estMinutes: null, checkpoints, ...overrides };
    return { ...input, route };
}

export function formatTime({ utcOffsetMinutes }: Itinerary, timestamp: number): string {
    return formatDayAndTime(timestamp, utcOffsetMinutes);
}

export function listNightNames({ nights }: Itinerary): string[] {
    return nights.map(({ checkpoint }) => checkpoint.name);
}
