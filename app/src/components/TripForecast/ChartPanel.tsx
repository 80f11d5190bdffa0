import { getKnownValues, isThunderstorm } from '@puncak/core';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { fontFamilies, useColors } from '../../theme';
import { Text } from '../Text/Text';
import type { Timeline } from './chartLayout';
import {
    AXIS_FONT_SIZE,
    buildBandPath,
    buildMarkerPath,
    createChartScale,
    getValueRange,
    PLOT_LEFT,
} from './chartLayout';
import type { ChartPanelSpec } from './chartPanels';
import { SeriesPath } from './SeriesPath';
import { styles } from './style';

export function ChartPanel({ panel, timeline }: { panel: ChartPanelSpec; timeline: Timeline }) {
    const colors = useColors();
    const { hours, width, ticks, markerTimestamp } = timeline;
    const { series, height } = panel;
    const values = series.flatMap(({ variable }) => getKnownValues(hours, variable));
    const range = getValueRange([...panel.baseValues, ...values], panel.step);
    const scale = createChartScale(timeline, range, height);
    const stormHours = hours.filter((hour) => isThunderstorm(hour.weatherCode));
    const unknownHours = hours.filter((hour) =>
        series.every(({ variable }) => hour[variable] === null),
    );
    const verticalSpan = { y1: scale.getY(range.max), y2: scale.getY(range.min) };

    return (
        <View style={styles.panel}>
            <View accessible style={styles.legend}>
                {series.map(({ variable, label, summary, color }) => (
                    <View key={variable} style={styles.legendItem}>
                        <View style={[styles.swatch, { backgroundColor: color }]} />
                        <Text variant="secondary" color="textSecondary" style={styles.legendText}>
                            {`${label} `}
                            <Text variant="secondary" weight="bold">
                                {summary}
                            </Text>
                        </Text>
                    </View>
                ))}
            </View>
            {values.length > 0 && (
                <View aria-hidden style={{ height }}>
                    <Svg width={width} height={height}>
                        <Path
                            d={buildBandPath(stormHours, scale, range)}
                            fill={colors.warningBackground}
                        />
                        <Path d={buildBandPath(unknownHours, scale, range)} fill={colors.divider} />
                        {ticks.map(({ timestamp }) => (
                            <Line
                                key={timestamp}
                                x1={scale.getX(timestamp)}
                                x2={scale.getX(timestamp)}
                                {...verticalSpan}
                                stroke={colors.divider}
                            />
                        ))}
                        {[range.min, range.max].map((value) => (
                            <Fragment key={value}>
                                <Line
                                    x1={PLOT_LEFT}
                                    x2={width}
                                    y1={scale.getY(value)}
                                    y2={scale.getY(value)}
                                    stroke={colors.divider}
                                />
                                <SvgText
                                    x={PLOT_LEFT - 6}
                                    y={scale.getY(value) + 4}
                                    textAnchor="end"
                                    fontFamily={fontFamilies.medium}
                                    fontSize={AXIS_FONT_SIZE}
                                    fill={colors.textSecondary}
                                >
                                    {panel.formatAxisValue(value)}
                                </SvgText>
                            </Fragment>
                        ))}
                        {series.map((item) => (
                            <SeriesPath
                                key={item.variable}
                                series={item}
                                hours={hours}
                                scale={scale}
                            />
                        ))}
                        {markerTimestamp !== null && (
                            <Path
                                d={buildMarkerPath(scale.getX(markerTimestamp), height)}
                                fill={colors.selection}
                            />
                        )}
                    </Svg>
                </View>
            )}
        </View>
    );
}
