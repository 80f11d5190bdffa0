import type { MapCamera, MapPin, Rect, Route, Size } from '@puncak/core';
import { getRouteLines, projectLine } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { MapGrid } from './MapGrid';
import { PinLayer } from './PinLayer';
import { OtherRouteLines, RouteLine } from './RouteLine';
import { useStyles } from './style';

interface MapDrawingProps {
    route: Route;
    otherRoutes?: Route[];
    pins: MapPin[];
    camera: MapCamera;
    size: Size;
    labelBounds: Rect;
}

/** Everything that changes only with the route or the camera. */
export const MapDrawing = memo(function MapDrawing(props: MapDrawingProps) {
    const { route, otherRoutes = [], pins, camera, size, labelBounds } = props;
    const styles = useStyles();
    const lines = getRouteLines(route).map((line) => projectLine(line, camera));
    const otherLines = otherRoutes.flatMap(getRouteLines).map((line) => projectLine(line, camera));

    return (
        <View style={styles.layer}>
            <Svg width={size.width} height={size.height}>
                <MapGrid camera={camera} size={size} />
                {otherLines.length > 0 && <OtherRouteLines lines={otherLines} />}
                <RouteLine lines={lines} isDashed={route.track === null} />
            </Svg>
            <PinLayer pins={pins} camera={camera} lines={lines} labelBounds={labelBounds} />
        </View>
    );
});
