import { createFakeKeyStore } from '../../../../dev/services/fakeKeyStore';
import { createMemoryStorage } from '../../../../dev/services/fakeStorage';
import { createTestServices } from '../../../test/createTestServices';
import { openStore } from '../../../test/openStore';
import { createEncryptionService } from '../../services/encryption.adapter';
import { FORMAT_VERSION } from './CollectionRepository';
import { collections } from './collections';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

const readFixture = (version) => require(`../../../test/fixtures/storage-v${version}.json`);

it.each(VERSIONS)('opens data stored in format %i whole', async (version) => {
    const { keyStore, storage, expectedState } = readFixture(version);
    const services = createTestServices({
        storage: createMemoryStorage(Object.entries(storage)),
        encryption: createEncryptionService(createFakeKeyStore(keyStore)),
    });

    const { store } = await openStore(services);

    expect(store.getState()).toMatchObject(expectedState);
});

it('has a record of every collection in the latest fixture', () => {
    const keys = Object.keys(readFixture(FORMAT_VERSION).storage);

    const storedNames = new Set(keys.map((key) => key.split('/')[0]));

    expect(storedNames).toEqual(new Set(collections.map(({ name }) => name)));
});
