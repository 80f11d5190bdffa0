import type { StoredCollection } from '../persistence/StoredCollection';

export const mapCollection: StoredCollection<unknown> = {
    name: 'map',
    select: () => ({}),
    encode: (value) => value,
    decode: (data) => data,
    restore: (payload) => ({ type: 'map/restored', payload }),
};
