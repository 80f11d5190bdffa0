import type { KeyStore } from '@puncak/app/src/services/encryption.adapter';

/** Stands in for the keychain. `values` is not protected in any way. */
export function createFakeKeyStore(values: Record<string, string> = {}): KeyStore {
    return {
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 0,
        getItemAsync: async (name) => values[name] ?? null,
        async setItemAsync(name, value) {
            values[name] = value;
        },
        async deleteItemAsync(name) {
            delete values[name];
        },
    };
}
