import type { MapCamera, MapPin, Rect } from '@puncak/core';
import { clamp, isPointInRect, projectToScreen } from '@puncak/core';
import { View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import { Text } from '../Text/Text';
import { getCircleStyle, PIN_RADII, useStyles } from './style';

interface PinCalloutProps {
    pin: MapPin;
    camera: MapCamera;
    bounds: Rect;
}

/** The details of a tapped pin: above it, or below it near the top edge. */
export function PinCallout({ pin, camera, bounds }: PinCalloutProps) {
    const styles = useStyles();
    const [size, handleLayout] = useLayoutSize();
    const point = projectToScreen(pin, camera);
    if (!isPointInRect(point, bounds)) {
        return null;
    }
    const { width, height } = size ?? { width: 0, height: 0 };
    const ringRadius = PIN_RADII[pin.role] + spacing.xs;
    const offset = ringRadius + spacing.xs;
    const topAbovePin = point.y - offset - height;
    const translateX = clamp(point.x - width / 2, bounds.x, bounds.x + bounds.width - width);
    const translateY = topAbovePin >= bounds.y ? topAbovePin : point.y + offset;
    // A transform, unlike `left`, does not narrow the space in which the text wraps.
    const placement = { transform: [{ translateX }, { translateY }], opacity: size ? 1 : 0 };

    return (
        <View style={styles.layer}>
            <View style={[styles.selectionRing, getCircleStyle(point, ringRadius)]} />
            <View style={[styles.callout, placement]} onLayout={handleLayout}>
                <Text variant="body" weight="bold" color="onPrimary">
                    {pin.name}
                </Text>
                <Text variant="secondary" color="mint">
                    {pin.details}
                </Text>
            </View>
        </View>
    );
}
