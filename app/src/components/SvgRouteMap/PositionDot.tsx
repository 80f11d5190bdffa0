import type { MapCamera, Point } from '@puncak/core';
import { clamp, projectToScreen } from '@puncak/core';
import { View } from 'react-native';
import type { Position } from '../../services/location.service';
import { getCircleStyle, useStyles } from './style';

const DOT_RADIUS = 10;
const MIN_ACCURACY_RADIUS = 22;
/** A larger circle covers the whole screen anyway. */
const MAX_ACCURACY_RADIUS = 1000;

export function PositionDot({ position, camera }: { position: Position; camera: MapCamera }) {
    const styles = useStyles();
    const point = projectToScreen(position, camera);
    const accuracyPx = (position.accuracyM ?? 0) / camera.metersPerPixel;
    const accuracyRadius = clamp(accuracyPx, MIN_ACCURACY_RADIUS, MAX_ACCURACY_RADIUS);

    return (
        <View style={styles.layer}>
            <View style={[styles.accuracy, getCircleStyle(point, accuracyRadius)]} />
            <View
                accessible
                role="img"
                aria-label="Your position"
                style={[styles.pin, styles.position, getCircleStyle(point, DOT_RADIUS)]}
            />
        </View>
    );
}

export function CursorDot({ point }: { point: Point }) {
    const styles = useStyles();

    return (
        <View
            testID="map-cursor"
            style={[styles.pin, styles.cursor, getCircleStyle(point, DOT_RADIUS)]}
        />
    );
}
