import type { ImportedRoute } from './mountainRules';
import { encodeRoute } from './storedRoute';

// Android's AsyncStorage reads about 2 MB a row and holds 6 MB, shared with trips, chat and weather.
const MAX_ROUTE_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 3_000_000;

function measureStoredBytes(route: ImportedRoute): number {
    return new TextEncoder().encode(JSON.stringify(encodeRoute(route))).length;
}

/** Returns the user-facing reason why `route` cannot be stored beside `savedRoutes`, or null. */
export function validateRouteSize(
    route: ImportedRoute,
    savedRoutes: ImportedRoute[],
): string | null {
    const routeBytes = measureStoredBytes(route);
    if (routeBytes > MAX_ROUTE_BYTES) {
        return 'This track is too long to store. Trim it to a single climb and try again.';
    }
    const savedBytes = savedRoutes.reduce((total, saved) => total + measureStoredBytes(saved), 0);
    if (savedBytes + routeBytes > MAX_TOTAL_BYTES) {
        return 'There is no room for another imported route. Delete one that you no longer need, then add this one again.';
    }
    return null;
}
