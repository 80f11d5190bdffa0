import type { ImportedRoute } from '@puncak/core';
import { decodeRoute, encodeRoute, storedRouteSchema } from '@puncak/core';
import * as v from 'valibot';
import type { StoredCollection } from '../persistence/StoredCollection';
import { importedRoutesRestored } from './importedRoutes.slice';

export const importedRoutesCollection: StoredCollection<ImportedRoute> = {
    name: 'route',
    select: (state) => state.importedRoutes,
    restore: importedRoutesRestored,
    encode: encodeRoute,
    // Immer does not descend into a frozen object, which saves a pass over every point at launch.
    decode: (data) => Object.freeze(decodeRoute(v.parse(storedRouteSchema, data))),
};
