import * as v from 'valibot';
import type { StoredCollection } from '../persistence/StoredCollection';
import { routeViewed } from './map.slice';

export const mapCollection: StoredCollection<string> = {
    name: 'map',
    select: ({ map: { lastViewedRouteId } }): Record<string, string> =>
        lastViewedRouteId === undefined ? {} : { lastViewedRouteId },
    encode: (routeId) => routeId,
    decode: (data) => v.parse(v.string(), data),
    restore: ({ lastViewedRouteId }) => routeViewed(lastViewedRouteId),
};
