import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationService, LocationStatus, Position } from './location.service';

/** A GPS receiver without network assistance needs about 30 s for its first fix. */
const POSITION_TIMEOUT_MS = 30_000;
const LAST_KNOWN_MAX_AGE_MS = 60_000;
const LOCATION_OPTIONS: Location.LocationOptions = {
    // The default, Balanced, may use only Wi-Fi and cell towers, which a mountain lacks.
    accuracy: Location.Accuracy.High,
    distanceInterval: 5,
    timeInterval: 5000,
    // Android's "improve accuracy" dialog would reappear each time a screen gains focus.
    mayShowUserSettingsDialog: false,
};

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
    // Both platforms report altitude 0 with a non-positive accuracy when they have none.
    const hasAltitude = coords.altitudeAccuracy !== null && coords.altitudeAccuracy > 0;
    return {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        altitudeM: hasAltitude ? coords.altitude : null,
        timestamp,
    };
}

async function getStatus(): Promise<LocationStatus> {
    // Checked first because iOS reports the permission as denied while services are off.
    if (!(await Location.hasServicesEnabledAsync())) {
        return 'services_off';
    }
    const { status, ios, android } = await Location.getForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) {
        return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
    }
    const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'granted';
}

async function requestPermission(): Promise<LocationStatus> {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && canAskAgain) {
        await Location.requestForegroundPermissionsAsync();
    }
    return getStatus();
}

async function readPosition(): Promise<Position> {
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    return toPosition(lastKnown ?? (await Location.getCurrentPositionAsync(LOCATION_OPTIONS)));
}

function getPosition(): Promise<Position | null> {
    return new Promise((resolve) => {
        // getCurrentPositionAsync has no timeout of its own and can hang.
        const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
        readPosition()
            .then(resolve, () => resolve(null))
            .finally(() => clearTimeout(timer));
    });
}

function watchPosition(onPosition: (position: Position) => void): () => void {
    const subscription = Location.watchPositionAsync(LOCATION_OPTIONS, (location) =>
        onPosition(toPosition(location)),
    )
        // It rejects when the permission was just revoked, which the next getStatus reports.
        .catch(() => null);
    return () => void subscription.then((started) => started?.remove());
}

async function openSettings(): Promise<void> {
    // Android's location switch is not on the app's own settings page.
    if (Platform.OS === 'android' && (await getStatus()) === 'services_off') {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
}

export function createLocationService(): LocationService {
    return { getStatus, requestPermission, getPosition, watchPosition, openSettings };
}
