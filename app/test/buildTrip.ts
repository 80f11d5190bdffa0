import { DEFAULT_TRIP_SCHEDULE } from '@puncak/core';
import { buildHealth } from '../../core/src/health/test/buildHealth';

export { buildHealth };

export const SIX_ESSENTIAL_IDS = [
    'backpack',
    'hiking-boots',
    'rain-jacket',
    'insulated-jacket',
    'headlamp',
    'water-bottle',
];

export function buildGear(checkedItemIds = SIX_ESSENTIAL_IDS) {
    return { checkedItemIds, customItems: [] };
}

/** A new trip to Prau, three days after the test clock. */
export function buildTrip(overrides = {}) {
    return {
        id: 'trip-1',
        name: 'Prau',
        mountainId: 'prau',
        routeId: 'prau-patak-banteng',
        date: '2027-07-10',
        createdAt: '2027-07-01T00:00:00.000Z',
        schedule: DEFAULT_TRIP_SCHEDULE,
        gear: buildGear([]),
        health: null,
        isHealthSubmitted: false,
        unreadableHealth: null,
        ...overrides,
    };
}

export function buildReadyTrip(overrides = {}) {
    return buildTrip({
        gear: buildGear(),
        health: buildHealth(),
        isHealthSubmitted: true,
        ...overrides,
    });
}
