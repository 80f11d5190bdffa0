import { createRouteLocator } from '@puncak/core';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/IconButton/BackButton';
import { SosButton } from '../../components/IconButton/SosButton';
import type { RouteMapHandle } from '../../components/RouteMap/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocation } from '../../hooks/useLocation';
import { spacing } from '../../theme';
import { AdaptiveMap } from './AdaptiveMap';
import { MapControls } from './MapControls';
import { RoutePanel } from './Panel/RoutePanel';
import { RoutePicker } from './Picker/RoutePicker';
import { HEADER_HEIGHT, useStyles } from './style';
import { useShownRoute } from './useShownRoute';

/** The share of the screen's height that the expanded panel adds for the checkpoint list. */
const LIST_HEIGHT_RATIO = 0.27;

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
    const frame = useSafeAreaFrame();
    const mapRef = useRef<RouteMapHandle>(null);
    const [route, showRoute] = useShownRoute(preferredRouteId);
    const location = useLocation();
    const [summarySize, handleSummaryLayout] = useLayoutSize();
    const [isExpanded, setIsExpanded] = useState(false);
    const [selection, setSelection] = useState<{ routeId: string; distanceKm: number } | null>(
        null,
    );

    const locatePoint = useMemo(() => createRouteLocator(route), [route]);
    const cursor = selection?.routeId === route.id ? locatePoint(selection.distanceKm) : null;
    const listHeight = Math.round(frame.height * LIST_HEIGHT_RATIO);
    const headerTop = insets.top + spacing.md;
    const panelHeight = (summarySize?.height ?? 0) + (isExpanded ? listHeight : 0) + bottomInset;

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
                    route={route}
                    menuTop={headerTop + HEADER_HEIGHT + spacing.sm}
                    onSelect={showRoute}
                />
            </View>
            <View style={styles.footer}>
                <MapControls mapRef={mapRef} route={route} location={location} />
                <RoutePanel
                    route={route}
                    cursor={cursor}
                    onCursorChange={(distanceKm) => setSelection({ routeId: route.id, distanceKm })}
                    isExpanded={isExpanded}
                    onExpandedChange={setIsExpanded}
                    listHeight={listHeight}
                    bottomInset={bottomInset}
                    onSummaryLayout={handleSummaryLayout}
                />
            </View>
        </View>
    );
}
