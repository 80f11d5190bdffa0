import type { Coordinate } from '@puncak/core';
import { getRouteBounds } from '@puncak/core';
import { useTheme } from '@react-navigation/native';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { EdgePadding } from 'react-native-maps';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { GUTTER, spacing, useColors } from '../../theme';
import { CONTROL_STRIP_HEIGHT } from '../RouteMap/layout';
import type { RouteMapProps } from '../RouteMap/types';
import { getRegionCorners, toLatLng, toRegion } from './conversions';
import { RouteOverlays } from './RouteOverlays';

/** A transparent marker still takes taps, so the idle cursor is kept away from every pin. */
const HIDDEN_COORDINATE = { latitude: 0, longitude: 0 };

/** Clears the top pin and the buttons, but always leaves half of `uncoveredHeight` to fit into. */
function getFitPadding(uncoveredHeight: number): EdgePadding {
    const vertical = Math.min(CONTROL_STRIP_HEIGHT + spacing.sm, Math.floor(uncoveredHeight / 4));
    return { top: vertical, bottom: vertical, left: 2 * GUTTER, right: 2 * GUTTER };
}

function GoogleMap({ ref, route, otherRoutes, position, cursor, padding, onReady }: RouteMapProps) {
    const colors = useColors();
    const { dark } = useTheme();
    const mapRef = useRef<MapView>(null);
    const [isReady, setIsReady] = useState(false);
    const [size, handleLayout] = useLayoutSize();
    const region = useMemo(() => toRegion(getRouteBounds(route)), [route]);
    const uncoveredHeight = (size?.height ?? 0) - padding.top - padding.bottom;

    const fitRoute = useCallback(() => {
        // Android ignores a fit before the map is ready and laid out.
        if (isReady && uncoveredHeight > 0) {
            const edgePadding = getFitPadding(uncoveredHeight);
            mapRef.current?.fitToCoordinates(getRegionCorners(region), { edgePadding });
        }
    }, [isReady, region, uncoveredHeight]);

    useEffect(fitRoute, [fitRoute]);

    useImperativeHandle(ref, () => ({
        fitRoute,
        centerOn: (coordinate: Coordinate) =>
            mapRef.current?.animateCamera({ center: toLatLng(coordinate) }),
    }));

    function handleMapReady() {
        setIsReady(true);
        onReady?.();
    }

    return (
        <MapView
            ref={mapRef}
            provider={PROVIDER_GOOGLE}
            mapType="terrain"
            userInterfaceStyle={dark ? 'dark' : 'light'}
            initialRegion={region}
            // Android crashes when mapPadding changes between layout and onMapReady.
            mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
            // On iOS this prop prompts for the permission, so it waits for a permitted fix.
            showsUserLocation={position !== null}
            showsMyLocationButton={false}
            toolbarEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            onMapReady={handleMapReady}
            onLayout={handleLayout}
            style={StyleSheet.absoluteFill}
        >
            <RouteOverlays route={route} otherRoutes={otherRoutes} />
            <Marker
                identifier="cursor"
                coordinate={cursor ? toLatLng(cursor) : HIDDEN_COORDINATE}
                opacity={cursor ? 1 : 0}
                pinColor={colors.amber}
                tracksViewChanges={false}
                zIndex={2}
            />
        </MapView>
    );
}

/**
 * Inserting a child into a live map can crash on iOS, and neither platform clears a dash pattern.
 * Bundled routes therefore share one map with a constant set of children, and each recorded track
 * gets a map of its own.
 */
export function GoogleRouteMap(props: RouteMapProps) {
    return <GoogleMap key={props.route.track ? props.route.id : 'bundled'} {...props} />;
}
