import type { StorageService } from '@puncak/app/src/services/storage.service';

export interface MemoryStorage extends StorageService {
    values: Map<string, string>;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
    const values = new Map(entries);

    return {
        values,
        getAllKeys: async () => [...values.keys()],
        getItem: async (key) => values.get(key) ?? null,
        async setItem(key, value) {
            values.set(key, value);
        },
        async multiRemove(keys) {
            keys.forEach((key) => values.delete(key));
        },
    };
}

/** With `scenario` "full" every write fails; with "unavailable" storage cannot be opened. */
export function createFaultyStorage(
    storage: StorageService,
    scenario: string | null,
): StorageService {
    const rejectCall = () => Promise.reject(new Error(`storage scenario is "${scenario}"`));

    switch (scenario) {
        case 'full':
            return { ...storage, setItem: rejectCall };
        case 'unavailable':
            return { ...storage, getAllKeys: rejectCall };
        default:
            return storage;
    }
}
