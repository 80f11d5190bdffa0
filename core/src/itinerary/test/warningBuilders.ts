import { gearItems } from '../../content';
import type { HealthAnswer } from '../../health';
import { buildHealth } from '../../health/test/buildHealth';
import type { Trip } from '../../trip';
import { buildHour } from '../../weather/test/builders';
import { buildItinerary } from '../buildItinerary';
import type { TripSchedule } from '../tripSchedule';
import type { WarningContext } from '../warnings/types';
import { buildInput } from './itineraryBuilders';

export const NOW = Date.parse('2027-07-08T09:00+07:00');

export interface ContextOptions {
    routeId?: string;
    date?: string;
    schedule?: Partial<TripSchedule>;
    uncheckedItemIds?: string[];
    health?: HealthAnswer | null;
    forecastHours?: WarningContext['forecastHours'];
}

export function buildRecentHealth(overrides: Partial<HealthAnswer> = {}): HealthAnswer {
    return buildHealth({ evaluatedAt: new Date(NOW).toISOString(), ...overrides });
}

/** Defaults to a fully prepared hiker on Prau in good weather, two days before the trip. */
export function buildContext({
    routeId = 'prau-patak-banteng',
    uncheckedItemIds = [],
    health = buildRecentHealth(),
    forecastHours = [buildHour()],
    ...options
}: ContextOptions): WarningContext {
    const input = buildInput(routeId, options.schedule, options.date);
    const { mountain, route, date, schedule } = input;
    const checkedItemIds = gearItems
        .map(({ id }) => id)
        .filter((id) => !uncheckedItemIds.includes(id));
    const trip: Trip = {
        id: 'trip-1',
        name: mountain.name,
        mountainId: mountain.id,
        routeId,
        date,
        createdAt: new Date(NOW).toISOString(),
        schedule,
        gear: { checkedItemIds, customItems: [] },
        health,
        isHealthSubmitted: health !== null,
    };
    return { trip, mountain, route, itinerary: buildItinerary(input), forecastHours, now: NOW };
}
