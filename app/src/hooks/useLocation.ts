import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';
import type { LocationStatus, Position } from '../services/location.service';
import { isLocationAllowed } from '../services/location.service';
import { useLocationStatus } from './useLocationStatus';

export interface LocationResult {
    status: LocationStatus;
    /** Null without permission, or when no fix arrived before the timeout. */
    position: Position | null;
}

/** Watches the position while the screen is focused. It prompts only in `requestPosition`. */
export function useLocation() {
    const { location } = useServices();
    const { status, requestPermission, openSettings } = useLocationStatus();
    const [position, setPosition] = useState<Position | null>(null);
    const [hasTimedOut, setHasTimedOut] = useState(false);
    const isAllowed = isLocationAllowed(status);

    const readPosition = useCallback(async () => {
        setHasTimedOut(false);
        const newPosition = await location.getPosition();
        setPosition((previous) => newPosition ?? previous);
        setHasTimedOut(newPosition === null);
        return newPosition;
    }, [location]);

    useFocusEffect(
        useCallback(() => {
            if (!isLocationAllowed(status)) {
                return undefined;
            }
            void readPosition();
            return location.watchPosition(setPosition);
        }, [status, location, readPosition]),
    );

    async function requestPosition(): Promise<LocationResult> {
        const newStatus = await requestPermission();
        return {
            status: newStatus,
            position: isLocationAllowed(newStatus) ? await readPosition() : null,
        };
    }

    return {
        status,
        /** The latest fix; check its `timestamp` before calling it current. */
        position: isAllowed ? position : null,
        /** True while permitted and still waiting for the first fix. */
        isLocating: isAllowed && position === null && !hasTimedOut,
        requestPosition,
        openSettings,
    };
}
