import { createRouteLocator } from '@puncak/core';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/IconButton/BackButton';
import { SosButton } from '../../components/IconButton/SosButton';
import type { RouteMapHandle } from '../../components/RouteMap/types';
import { useLocation } from '../../hooks/useLocation';
import { useResettingState } from '../../hooks/useResettingState';
import { spacing } from '../../theme';
import { AdaptiveMap } from './AdaptiveMap';
import { MapControls } from './MapControls';
import { RoutePanel } from './Panel/RoutePanel';
import { RoutePicker } from './Picker/RoutePicker';
import { HEADER_HEIGHT, useStyles } from './style';
import { useShownRoute } from './useShownRoute';

interface RouteExplorerProps {
    preferredRouteId: string | undefined;
    hasBackButton?: boolean;
    /** The height that the tab bar or the home indicator covers at the bottom. */
    bottomInset: number;
}

export function RouteExplorer({
    preferredRouteId,
    hasBackButton,
    bottomInset,
}: RouteExplorerProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const mapRef = useRef<RouteMapHandle>(null);
    const [selectedRoute, showRoute] = useShownRoute(preferredRouteId);
    // The menu closes first; the map and the panel change together in the following render.
    const route = useDeferredValue(selectedRoute);
    const location = useLocation();
    const [panelHeight, setPanelHeight] = useState(0);
    const [cursorKm, setCursorKm] = useResettingState<number>(route.id);

    const locatePoint = useMemo(() => createRouteLocator(route), [route]);
    const cursor = cursorKm === null ? null : locatePoint(cursorKm);
    const headerTop = insets.top + spacing.md;

    return (
        <View style={styles.screen}>
            <AdaptiveMap
                ref={mapRef}
                route={route}
                position={location.position}
                cursor={cursor}
                paddingTop={headerTop + HEADER_HEIGHT}
                paddingBottom={panelHeight}
            />
            <View style={[styles.header, { top: headerTop }]}>
                {hasBackButton && <BackButton variant="primary" />}
                <SosButton variant="call" params={{ routeId: route.id }} />
                <RoutePicker
                    route={selectedRoute}
                    menuTop={headerTop + HEADER_HEIGHT + spacing.sm}
                    onSelect={showRoute}
                />
            </View>
            <View style={styles.footer}>
                <MapControls mapRef={mapRef} route={route} location={location} />
                <RoutePanel
                    route={route}
                    cursor={cursor}
                    onCursorChange={setCursorKm}
                    bottomInset={bottomInset}
                    onHeightChange={setPanelHeight}
                />
            </View>
        </View>
    );
}
