import type { HourlyForecast, TimeZone } from '@puncak/core';
import {
    findHourAt,
    formatClockTime,
    formatCount,
    formatDate,
    getUtcOffsetMinutes,
    summarizeForecast,
    toCalendarDate,
} from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme';
import { Badge } from '../Badge/Badge';
import { IconLabel } from '../IconLabel/IconLabel';
import { ChartPanel } from './ChartPanel';
import { getTimeTicks } from './chartLayout';
import { buildChartPanels } from './chartPanels';
import { styles } from './style';
import { TimeAxis } from './TimeAxis';

interface ForecastChartProps {
    hours: HourlyForecast[];
    timeZone: TimeZone;
    summitTimestamp: number;
}

/** Stacked panels on one time axis. Screen readers get the legends, which hold the figures. */
export function ForecastChart({ hours, timeZone, summitTimestamp }: ForecastChartProps) {
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const utcOffsetMinutes = getUtcOffsetMinutes(timeZone);
    const summary = summarizeForecast(hours);
    const summitWeekday = formatDate(toCalendarDate(summitTimestamp, utcOffsetMinutes), 'weekday');
    const summitTime = formatClockTime(summitTimestamp, utcOffsetMinutes);
    const timeline = {
        hours,
        width,
        ticks: getTimeTicks(hours, utcOffsetMinutes),
        markerTimestamp: findHourAt(hours, summitTimestamp) ? summitTimestamp : null,
    };

    return (
        <View
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.chart}
        >
            {buildChartPanels(summary, colors).map((panel, index) => (
                <ChartPanel key={index} panel={panel} timeline={timeline} />
            ))}
            <TimeAxis timeline={timeline} />
            <View style={styles.badges}>
                {timeline.markerTimestamp !== null && (
                    <Badge
                        icon="flag-triangle"
                        label={`At the top ${summitWeekday} ${summitTime} ${timeZone}`}
                    />
                )}
                {summary.thunderstormHourCount > 0 && (
                    <Badge
                        tone="warning"
                        icon="lightning-bolt"
                        label={`${formatCount(summary.thunderstormHourCount, 'hour')} of thunderstorms`}
                    />
                )}
            </View>
            {summary.incompleteHourCount > 0 && (
                <IconLabel
                    icon="help-circle-outline"
                    label={`Data is missing for ${formatCount(summary.incompleteHourCount, 'hour')}. A gap does not mean good weather.`}
                />
            )}
        </View>
    );
}
