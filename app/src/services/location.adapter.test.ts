import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { createLocationService } from './location.adapter';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
    hasServicesEnabledAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const service = createLocationService();

function setPermission(response: object) {
    native.getForegroundPermissionsAsync.mockResolvedValue(
        response as Location.LocationPermissionResponse,
    );
}

function buildLocation(
    coords: Partial<Location.LocationObjectCoords> = {},
): Location.LocationObject {
    return {
        timestamp: 1000,
        coords: {
            latitude: -8.4,
            longitude: 116.4,
            accuracy: 8,
            altitude: 2100,
            altitudeAccuracy: 12,
            heading: null,
            speed: null,
            ...coords,
        },
    };
}

beforeEach(() => {
    jest.clearAllMocks();
    native.hasServicesEnabledAsync.mockResolvedValue(true);
    native.getLastKnownPositionAsync.mockResolvedValue(null);
});

describe('getStatus', () => {
    it.each([
        [{ status: 'undetermined' }, 'undetermined'],
        [{ status: 'denied' }, 'denied'],
        [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
        [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
        [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    ])('maps %j to %s', async (response, expected) => {
        setPermission(response);

        expect(await service.getStatus()).toBe(expected);
    });

    it('reports disabled services instead of the denial that iOS returns for them', async () => {
        native.hasServicesEnabledAsync.mockResolvedValue(false);
        setPermission({ status: 'denied' });

        expect(await service.getStatus()).toBe('services_off');
    });
});

describe('requestPermission', () => {
    it.each([
        [true, 1],
        [false, 0],
    ])('after a denial with canAskAgain %s prompts %d times', async (canAskAgain, promptCount) => {
        setPermission({ status: 'denied', granted: false, canAskAgain });

        await service.requestPermission();

        expect(native.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
    });
});

describe('getPosition', () => {
    it('returns a recent last known position', async () => {
        native.getLastKnownPositionAsync.mockResolvedValue(buildLocation());

        expect(await service.getPosition()).toEqual({
            lat: -8.4,
            lon: 116.4,
            accuracyM: 8,
            altitudeM: 2100,
            timestamp: 1000,
        });
    });

    it('requests high accuracy when there is no recent position', async () => {
        native.getCurrentPositionAsync.mockResolvedValue(buildLocation());

        await service.getPosition();

        expect(native.getCurrentPositionAsync).toHaveBeenCalledWith(
            expect.objectContaining({ accuracy: 4 }),
        );
    });

    it('reports an invalid altitude as null, not 0', async () => {
        native.getCurrentPositionAsync.mockResolvedValue(
            buildLocation({ altitude: 0, altitudeAccuracy: -1 }),
        );

        expect((await service.getPosition())?.altitudeM).toBeNull();
    });

    it('resolves to null after 30 s when the native call hangs', async () => {
        native.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

        const position = service.getPosition();
        await jest.advanceTimersByTimeAsync(30_000);

        expect(await position).toBeNull();
    });

    it('resolves to null when the native call rejects', async () => {
        native.getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));

        expect(await service.getPosition()).toBeNull();
    });
});

describe('watchPosition', () => {
    it('removes a subscription that starts after the watch was stopped', async () => {
        const remove = jest.fn();
        native.watchPositionAsync.mockResolvedValue({ remove });

        service.watchPosition(jest.fn())();
        await jest.advanceTimersByTimeAsync(0);

        expect(remove).toHaveBeenCalledTimes(1);
    });
});

describe('openSettings', () => {
    it('opens the settings of the app after a denial', async () => {
        setPermission({ status: 'denied' });

        await service.openSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    it('opens the location switch only on Android when services are off', async () => {
        native.hasServicesEnabledAsync.mockResolvedValue(false);

        await service.openSettings();

        expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
            Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
        );
    });
});
