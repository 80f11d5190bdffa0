import type { Route } from '@puncak/core';
import {
    AT_CHECKPOINT_DISTANCE_M,
    describeCheckpoint,
    findNearestCheckpoint,
    formatDistance,
} from '@puncak/core';
import type { IconName } from '../../components/Icon/Icon';
import type { LocationResult } from '../../hooks/useLocation';

export interface LocationMessage {
    icon: IconName;
    title: string;
    text: string;
    action: 'settings' | 'retry' | null;
}

const PERMISSION_MESSAGE: LocationMessage = {
    icon: 'map-marker-off-outline',
    title: 'Puncak can’t use your location',
    text: 'Allow it in Settings to see where you are on the route.',
    action: 'settings',
};
const SERVICES_OFF_MESSAGE: LocationMessage = {
    icon: 'crosshairs-off',
    title: 'Location is turned off',
    text: 'Turn on your phone’s location to see where you are on the route.',
    action: 'settings',
};
const APPROXIMATE_MESSAGE: LocationMessage = {
    icon: 'map-marker-radius-outline',
    title: 'Your position is approximate',
    text: 'It can be kilometres off. Turn on precise location before you hike.',
    action: 'settings',
};
const NO_FIX_MESSAGE: LocationMessage = {
    icon: 'crosshairs-question',
    title: 'Couldn’t find your position',
    text: 'Move to a spot with open sky and try again.',
    action: 'retry',
};

/** What to tell the hiker after the center button; null when the prompt was dismissed. */
export function describeLocationResult(
    { status, position }: LocationResult,
    route: Route,
): LocationMessage | null {
    switch (status) {
        case 'undetermined':
            return null;
        case 'denied':
            return PERMISSION_MESSAGE;
        case 'services_off':
            return SERVICES_OFF_MESSAGE;
        case 'approximate':
            return APPROXIMATE_MESSAGE;
    }
    const nearest = position && findNearestCheckpoint([route], position);
    if (!nearest) {
        return NO_FIX_MESSAGE;
    }
    const { checkpoint, distanceM, isOnRoute } = nearest;
    if (distanceM <= AT_CHECKPOINT_DISTANCE_M) {
        return {
            icon: 'map-marker-check-outline',
            title: `You’re at ${checkpoint.name}`,
            text: describeCheckpoint(checkpoint),
            action: null,
        };
    }
    return {
        icon: 'map-marker-distance',
        title: isOnRoute ? 'You’re near this route' : 'You’re away from this route',
        text: `${checkpoint.name} is ${formatDistance(distanceM)} away in a straight line.`,
        action: null,
    };
}
