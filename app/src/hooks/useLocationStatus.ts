import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../providers/ServicesProvider';
import type { LocationStatus } from '../services/location.service';

/** The permission state, null until read. It never starts the GPS. */
export function useLocationStatus() {
    const { location } = useServices();
    const [status, setStatus] = useState<LocationStatus | null>(null);

    useFocusEffect(
        useCallback(() => {
            const readStatus = () => void location.getStatus().then(setStatus);
            readStatus();
            // The user may have changed the permission in the system settings.
            const subscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'active') {
                    readStatus();
                }
            });
            return () => subscription.remove();
        }, [location]),
    );

    async function requestPermission(): Promise<LocationStatus> {
        const newStatus = await location.requestPermission();
        setStatus(newStatus);
        return newStatus;
    }

    return { status, requestPermission, openSettings: () => location.openSettings() };
}
