import type { HourlyForecast } from '@puncak/core';
import { Path } from 'react-native-svg';
import type { ChartScale } from './chartLayout';
import { buildBarPath, buildLinePath } from './chartLayout';
import type { ChartSeries } from './chartPanels';

interface SeriesPathProps {
    series: ChartSeries;
    hours: HourlyForecast[];
    scale: ChartScale;
}

export function SeriesPath({ series: { variable, shape, color }, hours, scale }: SeriesPathProps) {
    if (shape === 'bars') {
        return <Path d={buildBarPath(hours, variable, scale)} fill={color} />;
    }
    return (
        <Path
            d={buildLinePath(hours, variable, scale)}
            fill="none"
            stroke={color}
            strokeWidth={shape === 'line' ? 2.5 : 2}
            strokeDasharray={shape === 'dashedLine' ? '3 5' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
}
