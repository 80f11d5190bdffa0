import type { StoredCollection } from '../persistence/StoredCollection';

export const emergencyContactCollection: StoredCollection<unknown> = {
    name: 'emergencyContact',
    select: () => ({}),
    encode: (value) => value,
    decode: (data) => data,
    restore: (payload) => ({ type: 'emergencyContact/restored', payload }),
};
