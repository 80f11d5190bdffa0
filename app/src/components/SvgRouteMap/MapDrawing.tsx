import type { MapCamera, MapPin, Rect, Route, Size } from '@puncak/core';
import { formatSvgPath, getRouteLines, projectLine } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { MapGrid } from './MapGrid';
import { PinLayer } from './PinLayer';
import { OtherRouteLines, RouteLine } from './RouteLine';
import { useStyles } from './style';
import { usePinLayout } from './usePinLayout';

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
    const colors = useColors();
    const lines = getRouteLines(route).map((line) => projectLine(line, camera));
    const otherLines = otherRoutes.flatMap(getRouteLines).map((line) => projectLine(line, camera));
    const placedPins = usePinLayout(pins, camera, lines, labelBounds);
    const leaders = placedPins.flatMap(({ label }) => (label ? [label.leader] : []));

    return (
        <View style={styles.layer}>
            <Svg width={size.width} height={size.height}>
                <MapGrid camera={camera} size={size} />
                <OtherRouteLines lines={otherLines} />
                <RouteLine lines={lines} isDashed={route.track === null} />
                <Path d={formatSvgPath(leaders)} stroke={colors.textSecondary} fill="none" />
            </Svg>
            <PinLayer placedPins={placedPins} />
        </View>
    );
});
