import type { StoredCollection } from '../persistence/StoredCollection';

export const importedRoutesCollection: StoredCollection<unknown> = {
    name: 'importedRoutes',
    select: () => ({}),
    encode: (value) => value,
    decode: (data) => data,
    restore: (payload) => ({ type: 'importedRoutes/restored', payload }),
};
