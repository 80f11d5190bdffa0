import type { HourlyForecast } from './types';
import { isThunderstorm } from './weatherCode';

const CHARTED_VARIABLES = ['temperatureC', 'feelsLikeC', 'precipitationMm', 'windGustKmh'] as const;
export type ChartedVariable = (typeof CHARTED_VARIABLES)[number];

/** Each figure covers only the hours that have its variable, and is null when none has. */
export interface ForecastSummary {
    minTemperatureC: number | null;
    maxTemperatureC: number | null;
    minFeelsLikeC: number | null;
    totalPrecipitationMm: number | null;
    maxWindGustKmh: number | null;
    thunderstormHourCount: number;
    /** Hours that lack at least one charted variable. */
    incompleteHourCount: number;
}

export function getKnownValues(hours: readonly HourlyForecast[], variable: ChartedVariable) {
    return hours.map((hour) => hour[variable]).filter((value) => value !== null);
}

export function hasForecastData(hours: readonly HourlyForecast[]): boolean {
    return CHARTED_VARIABLES.some((variable) => getKnownValues(hours, variable).length > 0);
}

export function summarizeForecast(hours: readonly HourlyForecast[]): ForecastSummary {
    function aggregateValues(variable: ChartedVariable, combine: (a: number, b: number) => number) {
        const values = getKnownValues(hours, variable);
        return values.length === 0 ? null : values.reduce((a, b) => combine(a, b));
    }

    return {
        minTemperatureC: aggregateValues('temperatureC', Math.min),
        maxTemperatureC: aggregateValues('temperatureC', Math.max),
        minFeelsLikeC: aggregateValues('feelsLikeC', Math.min),
        totalPrecipitationMm: aggregateValues('precipitationMm', (a, b) => a + b),
        maxWindGustKmh: aggregateValues('windGustKmh', Math.max),
        thunderstormHourCount: hours.filter((hour) => isThunderstorm(hour.weatherCode)).length,
        incompleteHourCount: hours.filter((hour) =>
            CHARTED_VARIABLES.some((variable) => hour[variable] === null),
        ).length,
    };
}
