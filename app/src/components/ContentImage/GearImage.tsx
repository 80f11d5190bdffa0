import type { GearItem } from '@puncak/core';
import { gearItems } from '@puncak/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { gearBackgroundColors } from '../../theme';
import { ContentImage } from './ContentImage';

export function getGearBackgroundColor(item: GearItem): string {
    const colorIndex = gearItems.indexOf(item) % gearBackgroundColors.length;
    return gearBackgroundColors[colorIndex] ?? gearBackgroundColors[0];
}

/** A gear illustration on its pastel background; `style` gives the size and the radius. */
export function GearImage({ item, style }: { item: GearItem; style: StyleProp<ViewStyle> }) {
    return (
        <View style={[{ backgroundColor: getGearBackgroundColor(item) }, style]}>
            <ContentImage
                imageUrl={item.imageUrl}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
