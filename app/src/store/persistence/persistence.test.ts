import { getReadiness } from '@puncak/core';
import { createFakeKeyStore } from '../../../../dev/services/fakeKeyStore';
import { createMemoryStorage } from '../../../../dev/services/fakeStorage';
import { buildHealth, buildReadyTrip, buildTrip } from '../../../test/buildTrip';
import { createTestServices } from '../../../test/createTestServices';
import { openStore } from '../../../test/openStore';
import { createEncryptionService } from '../../services/encryption.adapter';
import { gearItemToggled, healthChanged, tripCreated, tripRenamed } from '../trips/trips.slice';

const tripId = 'trip-1';

async function saveActions(services, ...actions) {
    const { store, persistence } = await openStore(services);
    actions.forEach((action) => store.dispatch(action));
    await persistence.saveChanges();
    return store.getState();
}

async function restoreState(services) {
    return (await openStore(services)).store.getState();
}

it('stores no readable health answer', async () => {
    const services = createTestServices();
    const health = buildHealth({
        hasCertificate: false,
        conditions: ['asthma'],
        notes: 'Penicillin',
    });

    await saveActions(services, tripCreated(buildReadyTrip({ health })));

    expect(services.storage.values.get('trip/trip-1')).not.toMatch(
        /asthma|Penicillin|chestPain|Certificate|caution/,
    );
});

it('writes only the record that changed', async () => {
    const services = createTestServices();
    await saveActions(services, tripCreated(buildTrip()), tripCreated(buildTrip({ id: 'other' })));
    const setItem = jest.spyOn(services.storage, 'setItem');

    await saveActions(services, gearItemToggled({ tripId, itemId: 'tent' }));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['trip/trip-1']);
});

it('stores the last change when an earlier write is slow', async () => {
    const services = createTestServices();
    const { store, persistence } = await openStore(services);
    const { setItem } = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        await setItem(key, value);
    });

    store.dispatch(tripCreated(buildTrip()));
    await jest.advanceTimersByTimeAsync(10);
    store.dispatch(tripRenamed({ tripId, name: 'Latest' }));
    await jest.advanceTimersByTimeAsync(1000);
    await persistence.saveChanges();

    expect((await restoreState(services)).trips[tripId].name).toBe('Latest');
});

it('stores other records while one cannot be written', async () => {
    const services = createTestServices();
    jest.spyOn(services.encryption, 'encrypt').mockRejectedValue(new Error('key store locked'));

    await saveActions(
        services,
        tripCreated(buildReadyTrip()),
        tripCreated(buildTrip({ id: 'other' })),
    );

    expect([...services.storage.values.keys()]).toEqual(['trip/other']);
});

describe.each([
    ['truncated JSON', '{"version":1,"data":{"id":"tri'],
    ['the wrong shape', '{"version":1,"data":{"id":7}}'],
    ['a newer format version', '{"version":2,"data":{"id":"trip-1"}}'],
])('a record with %s', (_name, text) => {
    const createServices = () =>
        createTestServices({ storage: createMemoryStorage([['trip/trip-1', text]]) });

    it('is reported', async () => {
        expect((await restoreState(createServices())).storage.unreadableRecordCount).toBe(1);
    });

    it('does not stop other records from loading', async () => {
        const services = createServices();
        await saveActions(services, tripCreated(buildTrip({ id: 'other' })));

        expect(Object.keys((await restoreState(services)).trips)).toEqual(['other']);
    });

    it('is not overwritten by a new record with its id', async () => {
        const services = createServices();

        await saveActions(services, tripCreated(buildTrip()));

        expect(services.storage.values.get('trip/trip-1')).toBe(text);
    });

    it('does not hide a new record with its id', async () => {
        const services = createServices();

        await saveActions(services, tripCreated(buildTrip()));

        expect((await restoreState(services)).trips[tripId]).toEqual(buildTrip());
    });
});

it('loads the other records when storage cannot read one', async () => {
    const services = createTestServices();
    await saveActions(
        services,
        tripCreated(buildTrip({ id: 'a' })),
        tripCreated(buildTrip({ id: 'b' })),
    );
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('row too big'));

    expect(Object.keys((await restoreState(services)).trips)).toEqual(['b']);
});

describe('without the encryption key', () => {
    async function createServicesWithLostKey() {
        const servicesWithKey = createTestServices();
        await saveActions(servicesWithKey, tripCreated(buildReadyTrip()));
        const encryption = createEncryptionService(createFakeKeyStore());
        return { servicesWithKey, services: { ...servicesWithKey, encryption } };
    }

    it('a trip loses only its health result', async () => {
        const { services } = await createServicesWithLostKey();

        const trip = (await restoreState(services)).trips[tripId];

        expect(getReadiness(trip)).toMatchObject({ gearPassed: true, healthResult: 'none' });
    });

    it('later writes keep the ciphertext', async () => {
        const { services, servicesWithKey } = await createServicesWithLostKey();

        await saveActions(services, tripRenamed({ tripId, name: 'Renamed' }));

        const trip = (await restoreState(servicesWithKey)).trips[tripId];
        expect(trip).toEqual(buildReadyTrip({ name: 'Renamed' }));
    });

    it('new answers replace the ciphertext', async () => {
        const { services } = await createServicesWithLostKey();
        const health = buildHealth({ hasCertificate: false });

        await saveActions(services, healthChanged({ tripId, health }));

        expect((await restoreState(services)).trips[tripId].health).toEqual(health);
    });
});
