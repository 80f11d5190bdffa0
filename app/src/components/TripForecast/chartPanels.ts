import type { ChartedVariable, ForecastSummary } from '@puncak/core';
import {
    describeTemperature,
    formatPrecipitation,
    formatTemperature,
    formatWindSpeed,
} from '@puncak/core';
import type { Colors } from '../../theme';
import { weatherPalette } from '../WeatherIcon/palette';

export interface ChartSeries {
    variable: ChartedVariable;
    label: string;
    /** The figure beside the label. */
    summary: string;
    shape: 'line' | 'dashedLine' | 'bars';
    color: string;
}

export interface ChartPanelSpec {
    height: number;
    /** The axis bounds are multiples of this. */
    step: number;
    /** Values that the axis always spans, so that drizzle or a breeze does not fill the panel. */
    baseValues: number[];
    formatAxisValue: (value: number) => string;
    series: ChartSeries[];
}

function describeTemperatureRange({ minTemperatureC, maxTemperatureC }: ForecastSummary): string {
    const low = describeTemperature(minTemperatureC);
    const high = describeTemperature(maxTemperatureC);
    return low === high ? low : `${low} to ${high}`;
}

function describePrecipitation(summary: ForecastSummary): string {
    const total = formatPrecipitation(summary.totalPrecipitationMm);
    if (summary.totalPrecipitationMm === null) {
        return total;
    }
    return summary.incompleteHourCount > 0 ? `${total} in the known hours` : `${total} in total`;
}

export function buildChartPanels(summary: ForecastSummary, colors: Colors): ChartPanelSpec[] {
    const { minFeelsLikeC, maxWindGustKmh } = summary;
    return [
        {
            height: 92,
            step: 2,
            baseValues: [],
            formatAxisValue: formatTemperature,
            series: [
                {
                    variable: 'temperatureC',
                    label: 'Temperature',
                    summary: describeTemperatureRange(summary),
                    shape: 'line',
                    color: colors.accent,
                },
                {
                    variable: 'feelsLikeC',
                    label: minFeelsLikeC === null ? 'Feels like' : 'Feels as cold as',
                    summary: describeTemperature(minFeelsLikeC),
                    shape: 'dashedLine',
                    color: colors.outline,
                },
            ],
        },
        {
            height: 52,
            step: 5,
            baseValues: [0, 5],
            formatAxisValue: String,
            series: [
                {
                    variable: 'precipitationMm',
                    label: 'Rain',
                    summary: describePrecipitation(summary),
                    shape: 'bars',
                    color: weatherPalette.rain,
                },
            ],
        },
        {
            height: 60,
            step: 20,
            baseValues: [0, 40],
            formatAxisValue: String,
            series: [
                {
                    variable: 'windGustKmh',
                    label: maxWindGustKmh === null ? 'Gusts' : 'Gusts up to',
                    summary: formatWindSpeed(maxWindGustKmh),
                    shape: 'line',
                    color: colors.fill,
                },
            ],
        },
    ];
}
