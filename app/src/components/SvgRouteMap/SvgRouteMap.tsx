import type { MapCamera, MapPin, Point, Rect, Size } from '@puncak/core';
import { getMapPins, projectToScreen } from '@puncak/core';
import { useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useResettingState } from '../../hooks/useResettingState';
import { spacing, TOUCH_TARGET } from '../../theme';
import { CONTROL_STRIP_HEIGHT } from '../RouteMap/layout';
import type { RouteMapProps } from '../RouteMap/types';
import { createMapGesture } from './createMapGesture';
import { MapBackground } from './MapBackground';
import { MapDrawing } from './MapDrawing';
import { MapScale } from './MapScale';
import { PinCallout } from './PinCallout';
import { AccuracyCircle, CursorDot, PositionDot } from './PositionDot';
import { useMapCamera } from './useMapCamera';

/** On a small screen the expanded panel covers the route instead of shrinking it further. */
const MIN_FRAME_HEIGHT = 100;

function findPinAt(point: Point, pins: MapPin[], camera: MapCamera): MapPin | null {
    const distances = pins.map((pin) => {
        const { x, y } = projectToScreen(pin, camera);
        return Math.hypot(x - point.x, y - point.y);
    });
    const nearestDistance = Math.min(...distances);
    const nearestPin = pins[distances.indexOf(nearestDistance)];
    return nearestPin && nearestDistance <= TOUCH_TARGET / 2 ? nearestPin : null;
}

function getUncoveredRect({ width, height }: Size, padding: RouteMapProps['padding']): Rect {
    const coveredHeight = padding.top + padding.bottom + CONTROL_STRIP_HEIGHT + 2 * spacing.sm;
    return {
        x: spacing.sm,
        y: padding.top + spacing.sm,
        width: width - 2 * spacing.sm,
        height: Math.max(MIN_FRAME_HEIGHT, height - coveredHeight),
    };
}

function InteractiveMap(props: RouteMapProps & { size: Size }) {
    const { ref, route, otherRoutes, position, cursor, padding, size } = props;
    const pins = useMemo(() => getMapPins(route), [route]);
    const uncoveredRect = useMemo(() => getUncoveredRect(size, padding), [size, padding]);
    const { camera, moveCamera, fitRoute, centerOn } = useMapCamera(route, uncoveredRect);
    const [selectedPin, setSelectedPin] = useResettingState<MapPin>(route.id);
    const gesture = createMapGesture({
        onMove: moveCamera,
        onTap: (point) => setSelectedPin(findPinAt(point, pins, camera)),
    });

    useImperativeHandle(ref, () => ({ fitRoute, centerOn }));

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                {position && <AccuracyCircle position={position} camera={camera} />}
                <MapDrawing
                    route={route}
                    otherRoutes={otherRoutes}
                    pins={pins}
                    camera={camera}
                    size={size}
                    labelBounds={uncoveredRect}
                />
                {position && <PositionDot position={position} camera={camera} />}
                {cursor && <CursorDot point={projectToScreen(cursor, camera)} />}
                <MapScale
                    metersPerPixel={camera.metersPerPixel}
                    bottom={padding.bottom + spacing.md}
                />
                {selectedPin && (
                    <PinCallout pin={selectedPin} camera={camera} bounds={uncoveredRect} />
                )}
            </View>
        </GestureDetector>
    );
}

/** Draws the route without a base map, so it needs neither a network nor a key. */
export function SvgRouteMap(props: RouteMapProps) {
    const [size, handleLayout] = useLayoutSize();

    return (
        <MapBackground style={StyleSheet.absoluteFill} onLayout={handleLayout}>
            {size && <InteractiveMap {...props} size={size} />}
        </MapBackground>
    );
}
