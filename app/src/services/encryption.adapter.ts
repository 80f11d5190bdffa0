import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type * as SecureStore from 'expo-secure-store';
import type { EncryptionService } from './encryption.service';

const KEY_NAME = 'puncak.encryption-key';

export type KeyStore = Pick<
    typeof SecureStore,
    'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'WHEN_UNLOCKED_THIS_DEVICE_ONLY'
>;

/** AES-GCM with one key in `keyStore`. Calls to `encrypt` and `deleteKey` must not overlap. */
export function createEncryptionService(keyStore: KeyStore): EncryptionService {
    const options = { keychainAccessible: keyStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
    let cachedKey: Promise<AESEncryptionKey | null> | undefined;

    async function readKey(): Promise<AESEncryptionKey | null> {
        const encodedKey = await keyStore.getItemAsync(KEY_NAME, options);
        return encodedKey === null ? null : AESEncryptionKey.import(encodedKey, 'base64');
    }

    /** Resolves to null only when no key is stored; a read error must never cause a new key. */
    function getKey(): Promise<AESEncryptionKey | null> {
        cachedKey ??= readKey().catch((error: unknown) => {
            cachedKey = undefined;
            throw error;
        });
        return cachedKey;
    }

    async function createKey(): Promise<AESEncryptionKey> {
        const key = await AESEncryptionKey.generate();
        await keyStore.setItemAsync(KEY_NAME, await key.encoded('base64'), options);
        cachedKey = Promise.resolve(key);
        return key;
    }

    return {
        async encrypt(plaintext) {
            const key = (await getKey()) ?? (await createKey());
            const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
            return sealedData.combined('base64');
        },
        async decrypt(ciphertext) {
            const key = await getKey();
            if (key === null) {
                throw new Error(`the key store has no value for "${KEY_NAME}"`);
            }
            // fromCombined throws on Android when it is given a base64 string.
            const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
            return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
        },
        async deleteKey() {
            await keyStore.deleteItemAsync(KEY_NAME, options);
            cachedKey = undefined;
        },
    };
}
