import type { Coordinate } from '@puncak/core';
import { getRouteBounds } from '@puncak/core';
import { useTheme } from '@react-navigation/native';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useColors } from '../../theme';
import { CONTROL_STRIP_HEIGHT } from '../RouteMap/layout';
import type { RouteMapProps } from '../RouteMap/types';
import { getRegionCorners, toLatLng, toRegion } from './conversions';
import { RouteOverlays } from './RouteOverlays';

/** A default pin extends about 40 points above its coordinate. */
const FIT_PADDING = { top: 48, right: 40, bottom: CONTROL_STRIP_HEIGHT + 8, left: 40 };

/** A transparent marker still takes taps, so the idle cursor waits away from every pin. */
const HIDDEN_COORDINATE = { latitude: 0, longitude: 0 };

function GoogleMap({ ref, route, otherRoutes, position, cursor, padding, onReady }: RouteMapProps) {
    const colors = useColors();
    const { dark } = useTheme();
    const mapRef = useRef<MapView>(null);
    const [isReady, setIsReady] = useState(false);
    const [size, handleLayout] = useLayoutSize();
    const region = useMemo(() => toRegion(getRouteBounds(route)), [route]);
    const canFit = isReady && size !== null;

    const fitRoute = useCallback(() => {
        mapRef.current?.fitToCoordinates(getRegionCorners(region), { edgePadding: FIT_PADDING });
    }, [region]);

    // Android ignores a fit before the map is ready and laid out.
    useEffect(() => {
        if (canFit) {
            fitRoute();
        }
    }, [canFit, fitRoute, padding.bottom]);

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
