import type { StoredCollection } from '../persistence/StoredCollection';

export const weatherCollection: StoredCollection<unknown> = {
    name: 'weather',
    select: () => ({}),
    encode: (value) => value,
    decode: (data) => data,
    restore: (payload) => ({ type: 'weather/restored', payload }),
};
