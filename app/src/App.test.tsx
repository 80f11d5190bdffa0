import { screen } from '@testing-library/react-native';
import { createFakeKeyStore } from '../../dev/services/fakeKeyStore';
import { createMemoryStorage } from '../../dev/services/fakeStorage';
import { buildReadyTrip, buildTrip } from '../test/buildTrip';
import { createTestServices } from '../test/createTestServices';
import { advanceTime, pressButton, pressControl, pressTab, renderApp } from '../test/renderApp';
import { renderTripDetail } from '../test/tripActions';
import { createEncryptionService } from './services/encryption.adapter';

afterEach(() => jest.restoreAllMocks());

describe('a failed write', () => {
    async function tickOnFullDisk() {
        const { storage } = await renderTripDetail(buildTrip());
        await pressButton('Start Gear Check');
        const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
        await pressControl('checkbox', 'Whistle');
        return { storage, setItem };
    }

    it('is shown', async () => {
        await tickOnFullDisk();

        expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen();
    });

    it('is retried without a tap', async () => {
        const { storage, setItem } = await tickOnFullDisk();

        setItem.mockRestore();
        await advanceTime(5_000);

        expect(storage.values.get('trip/trip-1')).toContain('whistle');
    });

    it('is no longer shown after "Save again" succeeds', async () => {
        const { setItem } = await tickOnFullDisk();

        setItem.mockRestore();
        await pressButton('Save again');

        expect(screen.queryByText('Your latest changes are not saved')).toBeNull();
    });
});

describe('launch', () => {
    it('reports a damaged record on Home', async () => {
        const storage = createMemoryStorage([['trip/damaged', '{"version":1,"da']]);

        await renderApp({ services: createTestServices({ storage }) });

        expect(screen.getByText('1 saved item could not be opened')).toBeOnTheScreen();
    });

    it('mounts only Home at first', async () => {
        await renderApp();

        expect(screen.queryByText('Ask before you climb', { hidden: true })).toBeNull();
    });

    it('mounts the other tabs in the background', async () => {
        await renderApp();

        await advanceTime(4_500);

        expect(screen.getByText('Ask before you climb', { hidden: true })).toBeTruthy();
    });

    it('can be retried when storage fails to open', async () => {
        const services = createTestServices();
        jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
        await renderApp({ services });

        await pressButton('Try again');

        expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    });
});

describe('a render error', () => {
    async function renderBrokenMap() {
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        const mapComponent = () => {
            throw new Error('render failed');
        };
        const services = await renderApp({ mapComponent, trips: [buildTrip()] });
        await pressTab('Map');
        return services;
    }

    it('keeps the call to 115', async () => {
        const { device } = await renderBrokenMap();

        await pressButton(/^Call 115/);

        expect(device.openUrl).toHaveBeenCalledWith('tel:115');
    });

    it('keeps the trips', async () => {
        await renderBrokenMap();

        await pressButton('Try again');

        expect(screen.getByRole('button', { name: 'Prau' })).toBeOnTheScreen();
    });
});

describe('"Delete all my data"', () => {
    async function deleteAllData() {
        await pressButton('Settings');
        await pressButton('Delete all my data');
        await pressButton('Delete everything');
    }

    it('empties storage', async () => {
        const { storage } = await renderApp({ trips: [buildReadyTrip()] });

        await deleteAllData();

        expect(storage.values.size).toBe(0);
    });

    it('deletes the encryption key', async () => {
        const keyValues = {};
        const encryption = createEncryptionService(createFakeKeyStore(keyValues));
        await renderApp({
            services: createTestServices({ encryption }),
            trips: [buildReadyTrip()],
        });

        await deleteAllData();

        expect(keyValues).toEqual({});
    });

    it('deletes the copies of exported routes', async () => {
        const { gpxFile } = await renderApp();
        await gpxFile.shareFile({ name: 'route.gpx', text: '<gpx/>' });

        await deleteAllData();

        expect(gpxFile.sharedFiles).toEqual([]);
    });

    it('leaves Home empty', async () => {
        await renderApp({ trips: [buildReadyTrip()] });

        await deleteAllData();
        await pressButton('Back');

        expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    });

    it('reports a failure', async () => {
        const { storage } = await renderApp({ trips: [buildReadyTrip()] });
        jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

        await deleteAllData();

        expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();
    });
});
