import type { MapCamera, Point } from '@puncak/core';
import { clamp, projectToScreen } from '@puncak/core';
import { View } from 'react-native';
import type { Position } from '../../services/location.service';
import { getCircleStyle, useStyles } from './style';

const DOT_RADIUS = 10;
const MIN_ACCURACY_RADIUS = 22;
/** A larger circle covers the whole screen anyway. */
const MAX_ACCURACY_RADIUS = 1000;

interface PositionProps {
    position: Position;
    camera: MapCamera;
}

export function AccuracyCircle({ position, camera }: PositionProps) {
    const styles = useStyles();
    const accuracyPx = (position.accuracyM ?? 0) / camera.metersPerPixel;
    const radius = clamp(accuracyPx, MIN_ACCURACY_RADIUS, MAX_ACCURACY_RADIUS);

    return (
        <View
            style={[styles.accuracy, getCircleStyle(projectToScreen(position, camera), radius)]}
        />
    );
}

export function PositionDot({ position, camera }: PositionProps) {
    const styles = useStyles();
    const circleStyle = getCircleStyle(projectToScreen(position, camera), DOT_RADIUS);

    return (
        <View
            accessible
            role="img"
            aria-label="Your position"
            style={[styles.pin, styles.position, circleStyle]}
        />
    );
}

export function CursorDot({ point }: { point: Point }) {
    const styles = useStyles();

    return <View style={[styles.pin, styles.cursor, getCircleStyle(point, DOT_RADIUS)]} />;
}
