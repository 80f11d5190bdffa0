import type {
    LocationService,
    LocationStatus,
    Position,
} from '../../app/src/services/location.service';
import { routes } from '@puncak/core';

const ROUTE_ID = 'merbabu-suwanting';
const CHECKPOINT_INDEX = 7;
const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;
const POSITION_TIMEOUT_MS = 500;

const INITIAL_STATUS_BY_SCENARIO: Record<string, LocationStatus | undefined> = {
    granted: 'granted',
    denied: 'denied',
    off: 'services_off',
    approximate: 'approximate',
    timeout: 'granted',
};

function createPosition(status: LocationStatus): Position {
    const checkpoint = routes.find(({ id }) => id === ROUTE_ID)?.checkpoints[CHECKPOINT_INDEX];
    if (!checkpoint) {
        throw new Error(`routeId "${ROUTE_ID}" has no checkpoint at index ${CHECKPOINT_INDEX}`);
    }
    const isApproximate = status === 'approximate';
    return {
        lat: checkpoint.lat,
        lon: checkpoint.lon,
        accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : PRECISE_ACCURACY_M,
        altitudeM: isApproximate ? null : checkpoint.elevationM,
        timestamp: Date.now(),
    };
}

/**
 * `scenario` is `granted`, `denied`, `off`, `approximate` or `timeout` (granted, but no fix).
 * Any other value starts undetermined and grants the permission on request.
 */
export function createFakeLocationService(scenario?: string | null): LocationService {
    let status = INITIAL_STATUS_BY_SCENARIO[scenario ?? ''] ?? 'undetermined';
    const hasFix = scenario !== 'timeout';

    return {
        getStatus: async () => status,
        async requestPermission() {
            if (status === 'undetermined') {
                status = 'granted';
            }
            return status;
        },
        async getPosition() {
            if (hasFix) {
                return createPosition(status);
            }
            await new Promise((resolve) => setTimeout(resolve, POSITION_TIMEOUT_MS));
            return null;
        },
        // The fake hiker stands still, so there are no updates after getPosition.
        watchPosition: () => () => {},
        openSettings: async () => {},
    };
}
