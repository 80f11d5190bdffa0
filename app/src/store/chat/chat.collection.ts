import type { StoredCollection } from '../persistence/StoredCollection';

export const chatCollection: StoredCollection<unknown> = {
    name: 'chat',
    select: () => ({}),
    encode: (value) => value,
    decode: (data) => data,
    restore: (payload) => ({ type: 'chat/restored', payload }),
};
