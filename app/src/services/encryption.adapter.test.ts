import { createFakeKeyStore } from '../../../dev/services/fakeKeyStore';
import { createEncryptionService } from './encryption.adapter';

it('decrypts its ciphertext after a restart', async () => {
    const keyStore = createFakeKeyStore();
    const ciphertext = await createEncryptionService(keyStore).encrypt('asma 🤒');

    expect(await createEncryptionService(keyStore).decrypt(ciphertext)).toBe('asma 🤒');
});

it('stores the key for this device only', async () => {
    const keyStore = {
        ...createFakeKeyStore(),
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
        setItemAsync: jest.fn(),
    };

    await createEncryptionService(keyStore).encrypt('text');

    expect(keyStore.setItemAsync.mock.calls[0][2]).toEqual({ keychainAccessible: 6 });
});

it('does not replace the key after a key store error', async () => {
    const values = { 'puncak.encryption-key': 'existing' };
    const keyStore = {
        ...createFakeKeyStore(values),
        getItemAsync: jest.fn().mockRejectedValue(new Error('locked')),
    };

    await createEncryptionService(keyStore)
        .encrypt('text')
        .catch(() => undefined);

    expect(values).toEqual({ 'puncak.encryption-key': 'existing' });
});

it('reads the key again after a key store error', async () => {
    const keyStore = createFakeKeyStore();
    const ciphertext = await createEncryptionService(keyStore).encrypt('text');
    jest.spyOn(keyStore, 'getItemAsync').mockRejectedValueOnce(new Error('locked'));
    const encryption = createEncryptionService(keyStore);
    await encryption.decrypt(ciphertext).catch(() => undefined);

    expect(await encryption.decrypt(ciphertext)).toBe('text');
});

it('rejects decryption once the key is deleted', async () => {
    const encryption = createEncryptionService(createFakeKeyStore());
    const ciphertext = await encryption.encrypt('text');

    await encryption.deleteKey();

    await expect(encryption.decrypt(ciphertext)).rejects.toThrow(
        'no value for "puncak.encryption-key"',
    );
});
