import type { MapPin, MapPinRole, Point, Rect } from '@puncak/core';
import { View } from 'react-native';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { getLabelText, MAX_LABEL_FONT_SCALE } from './pinLabel';
import { getCircleStyle, PIN_RADII, useStyles } from './style';
import type { PlacedPin } from './usePinLayout';

const PIN_ICONS: Record<MapPinRole, IconName | null> = {
    trailhead: 'hiking',
    checkpoint: null,
    end: 'flag-checkered',
    summit: 'flag',
};

function Pin({ pin, point }: { pin: MapPin; point: Point }) {
    const styles = useStyles();
    const icon = PIN_ICONS[pin.role];

    return (
        <View
            accessible
            role="img"
            aria-label={`${pin.name}, ${pin.details}`}
            style={[styles.pin, styles[pin.role], getCircleStyle(point, PIN_RADII[pin.role])]}
        >
            {icon && <Icon name={icon} size={18} color="onPrimary" />}
        </View>
    );
}

function PinLabel({ pin, rect: { x, y, width, height } }: { pin: MapPin; rect: Rect }) {
    const styles = useStyles();
    const isLarge = pin.role !== 'checkpoint';

    return (
        <View
            aria-hidden
            style={[styles.label, isLarge && styles.largeLabel, { left: x, top: y, width, height }]}
        >
            <Text
                variant="caption"
                weight={isLarge ? 'bold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
                {getLabelText(pin)}
            </Text>
        </View>
    );
}

export function PinLayer({ placedPins }: { placedPins: PlacedPin[] }) {
    return (
        <>
            {placedPins.map(
                ({ pin, label }, index) =>
                    label && <PinLabel key={index} pin={pin} rect={label.rect} />,
            )}
            {placedPins.map(({ pin, anchor }, index) => (
                <Pin key={index} pin={pin} point={anchor} />
            ))}
        </>
    );
}
