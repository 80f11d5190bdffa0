import { chooseScaleBar, formatDistance } from '@puncak/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { Text } from '../Text/Text';
import { MAX_SCALE_BAR_WIDTH, useStyles } from './style';

/** The north arrow and the scale bar. */
export function MapScale({ metersPerPixel, bottom }: { metersPerPixel: number; bottom: number }) {
    const styles = useStyles();
    const colors = useColors();
    const { distanceM, widthPx } = chooseScaleBar(metersPerPixel, MAX_SCALE_BAR_WIDTH);
    const distance = formatDistance(distanceM);

    return (
        <View
            accessible
            role="img"
            aria-label={`North is up. Each grid square is ${distance}.`}
            style={[styles.scale, { bottom }]}
        >
            <View style={styles.compass}>
                <Svg width={12} height={15}>
                    <Path d="M6 0L0 15L6 11Z" fill={colors.accent} />
                    <Path d="M6 0L12 15L6 11Z" fill={colors.danger} />
                </Svg>
                <Text variant="caption" weight="bold" allowFontScaling={false}>
                    N
                </Text>
            </View>
            <View>
                <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.3}>
                    {distance}
                </Text>
                <View style={[styles.scaleBar, { width: widthPx }]}>
                    <View style={styles.scaleBarHalf} />
                </View>
            </View>
        </View>
    );
}
