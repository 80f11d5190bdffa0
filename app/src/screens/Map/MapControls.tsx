import type { Route } from '@puncak/core';
import type { RefObject } from 'react';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import type { RouteMapHandle } from '../../components/RouteMap/types';
import type { LocationResult, useLocation } from '../../hooks/useLocation';
import { useColors } from '../../theme';
import { describeLocationResult } from './describeLocationResult';
import { LocationCard } from './LocationCard';
import { useStyles } from './style';

interface MapControlsProps {
    mapRef: RefObject<RouteMapHandle | null>;
    route: Route;
    location: ReturnType<typeof useLocation>;
}

export function MapControls({ mapRef, route, location }: MapControlsProps) {
    const styles = useStyles();
    const colors = useColors();
    const [isSearching, setIsSearching] = useState(false);
    const [result, setResult] = useState<LocationResult | null>(null);
    // The message follows the live position, and ends when the permission changes.
    const message =
        result?.status === location.status
            ? describeLocationResult(
                  { ...result, position: result.position && location.position },
                  route,
              )
            : null;
    const isBlocked = location.status === 'denied' || location.status === 'services_off';

    async function centerOnUser() {
        setResult(null);
        setIsSearching(true);
        if (location.position) {
            mapRef.current?.centerOn(location.position);
        }
        const newResult = await location.requestPosition().finally(() => setIsSearching(false));
        setResult(newResult);
        if (newResult.position) {
            mapRef.current?.centerOn(newResult.position);
        }
    }

    function fitRoute() {
        setResult(null);
        mapRef.current?.fitRoute();
    }

    return (
        <View style={styles.controls}>
            {message && (
                <LocationCard
                    message={message}
                    onOpenSettings={location.openSettings}
                    onRetry={centerOnUser}
                    onDismiss={() => setResult(null)}
                />
            )}
            <View style={styles.buttons}>
                <IconButton
                    icon="arrow-expand-all"
                    label="Show the whole route"
                    variant="primary"
                    onPress={fitRoute}
                />
                {isSearching ? (
                    <View style={styles.searchIndicator}>
                        <ActivityIndicator aria-label="Finding your position" color={colors.mint} />
                    </View>
                ) : (
                    <IconButton
                        icon={isBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
                        label="Centre on my position"
                        variant="primary"
                        onPress={centerOnUser}
                    />
                )}
            </View>
        </View>
    );
}
