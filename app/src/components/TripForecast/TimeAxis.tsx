import { clamp } from '@puncak/core';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { fontFamilies, useColors } from '../../theme';
import type { Timeline } from './chartLayout';
import { AXIS_FONT_SIZE, getTimeX } from './chartLayout';
import { styles } from './style';

const HEIGHT = 16;
const HALF_LABEL_WIDTH = 16;

export function TimeAxis({ timeline }: { timeline: Timeline }) {
    const colors = useColors();
    const { ticks, width } = timeline;

    return (
        <View aria-hidden style={styles.timeAxis}>
            <Svg width={width} height={HEIGHT}>
                {ticks.map(({ timestamp, label, isMidnight }) => (
                    <SvgText
                        key={timestamp}
                        x={clamp(getTimeX(timeline, timestamp), 0, width - HALF_LABEL_WIDTH)}
                        y={AXIS_FONT_SIZE}
                        textAnchor="middle"
                        fontFamily={isMidnight ? fontFamilies.bold : fontFamilies.medium}
                        fontSize={AXIS_FONT_SIZE}
                        fill={isMidnight ? colors.text : colors.textSecondary}
                    >
                        {label}
                    </SvgText>
                ))}
            </Svg>
        </View>
    );
}
