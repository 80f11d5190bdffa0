import type { Route, Size } from '@puncak/core';
import { fitCamera, getMapPins, getRouteBounds } from '@puncak/core';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { radii } from '../../theme';
import { MapBackground } from './MapBackground';
import { MapDrawing } from './MapDrawing';

const FIT_MARGIN = { x: 28, y: 28 };

function FittedDrawing({ route, size }: { route: Route; size: Size }) {
    const drawingProps = useMemo(() => {
        const frame = { x: 0, y: 0, ...size };
        return {
            pins: getMapPins(route).filter(({ role }) => role !== 'checkpoint'),
            camera: fitCamera(getRouteBounds(route), frame, FIT_MARGIN),
            labelBounds: frame,
        };
    }, [route, size]);

    return <MapDrawing route={route} size={size} {...drawingProps} />;
}

interface StaticRouteMapProps {
    route: Route;
    /** Must give the map a height. */
    style: StyleProp<ViewStyle>;
}

/** A small, non-interactive picture of a route. */
export function StaticRouteMap({ route, style }: StaticRouteMapProps) {
    const [size, handleLayout] = useLayoutSize();

    return (
        <MapBackground
            accessible
            role="img"
            aria-label={`Map of ${route.name}`}
            style={[{ borderRadius: radii.card }, style]}
            onLayout={handleLayout}
        >
            {size && <FittedDrawing route={route} size={size} />}
        </MapBackground>
    );
}
