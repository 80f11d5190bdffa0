import type { HourlySeries, SummitWeather } from '../schemas';
import type { HourlyForecast } from '../types';

export function buildHour(overrides: Partial<HourlyForecast> = {}): HourlyForecast {
    return {
        timestamp: Date.parse('2027-07-10T00:00:00+08:00'),
        temperatureC: 8,
        feelsLikeC: 5,
        precipitationMm: 0,
        windSpeedKmh: 10,
        windGustKmh: 18,
        weatherCode: 1,
        ...overrides,
    };
}

/** Four hours from 00:00 WITA on 10 July 2027. */
export function buildHourlySeries(overrides: Partial<HourlySeries> = {}): HourlySeries {
    return {
        startTimestamp: Date.parse('2027-07-10T00:00:00+08:00'),
        temperatureC: [4, 3, 2, 5],
        feelsLikeC: [1, 0, -2, 2],
        precipitationMm: [0, 0.5, 1, 0],
        windSpeedKmh: [10, 12, 20, 14],
        windGustKmh: [18, 22, 35, 24],
        weatherCode: [0, 51, 61, 2],
        ...overrides,
    };
}

/** Four days from Saturday 10 July 2027. */
export function buildSummitWeather(current: Partial<SummitWeather['current']> = {}): SummitWeather {
    return {
        current: { temperatureC: 6.4, windSpeedKmh: 12.1, weatherCode: 2, ...current },
        days: [
            { date: '2027-07-10', maxTemperatureC: 12, minTemperatureC: 2, weatherCode: 2 },
            { date: '2027-07-11', maxTemperatureC: 11, minTemperatureC: 3, weatherCode: 0 },
            { date: '2027-07-12', maxTemperatureC: 9, minTemperatureC: 4, weatherCode: 63 },
            { date: '2027-07-13', maxTemperatureC: 10, minTemperatureC: -1, weatherCode: 3 },
        ],
    };
}
