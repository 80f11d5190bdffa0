import { searchMountains } from '../assistant/searchMountains';
import { getMountain, mountains, type Mountain, type Route } from '../content';

export interface RouteGroup {
    mountain: Mountain;
    routes: Route[];
}

function filterRoutes(routes: readonly Route[], query: string): Route[] {
    const words = query.toLowerCase().split(/\s+/);
    const literalMatches = routes.filter(({ mountainId, name }) => {
        const text = `${getMountain(mountainId).name} ${name}`.toLowerCase();
        return words.every((word) => text.includes(word));
    });
    if (literalMatches.length > 0) {
        return literalMatches;
    }
    // The mountain search also accepts typos, provinces and the "Gunung" prefix.
    const mountainIds = searchMountains(query).map(({ id }) => id);
    return routes.filter(({ mountainId }) => mountainIds.includes(mountainId));
}

/** The routes that match `query`, grouped by mountain in alphabetical order. */
export function groupRoutesByMountain(routes: readonly Route[], query: string): RouteGroup[] {
    const matches = filterRoutes(routes, query);
    return mountains
        .map((mountain) => ({
            mountain,
            routes: matches.filter(({ mountainId }) => mountainId === mountain.id),
        }))
        .filter((group) => group.routes.length > 0)
        .sort((first, second) => (first.mountain.name < second.mountain.name ? -1 : 1));
}
