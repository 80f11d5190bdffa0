import type { Summit, WeatherService } from '@puncak/app/src/services/weather.service';
import {
    addDays,
    DAILY_FORECAST_DAY_COUNT,
    getStartOfDay,
    getUtcOffsetMinutes,
    HOUR_MS,
    HOURLY_FORECAST_DAY_COUNT,
    toCalendarDate,
} from '@puncak/core';
import type { HourlyForecast, HourlySeries, SummitWeather } from '@puncak/core';

type Readings = Omit<HourlyForecast, 'timestamp'>;

const SLOW_DELAY_MS = 6_000;
const SEA_LEVEL_TEMPERATURE_C = 29;
const LAPSE_RATE_C_PER_M = 0.0055;
const FAIR_AFTERNOON_CODES = [2, 1, 2, 3];

const UNKNOWN_READINGS: Readings = {
    temperatureC: null,
    feelsLikeC: null,
    precipitationMm: null,
    windSpeedKmh: null,
    windGustKmh: null,
    weatherCode: null,
};

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** Returns a value from -1 to 1 with a 24-hour period and its maximum at `peakHour`. */
function getDailyCycle(hourIndex: number, peakHour: number): number {
    return Math.cos(((hourIndex - peakHour) / 24) * 2 * Math.PI);
}

function buildFairReadings(summit: Summit, hourIndex: number): Readings {
    const meanTemperatureC = SEA_LEVEL_TEMPERATURE_C - summit.elevationM * LAPSE_RATE_C_PER_M;
    const temperatureC =
        meanTemperatureC + 4 * getDailyCycle(hourIndex, 14) + Math.sin(hourIndex / 17);
    const windSpeedKmh = 10 + 4 * getDailyCycle(hourIndex, 16) + 2 * Math.sin(hourIndex / 5);
    const afternoonCode = FAIR_AFTERNOON_CODES[Math.floor(hourIndex / 24) % 4] ?? 0;
    return {
        temperatureC: roundToTenth(temperatureC),
        feelsLikeC: roundToTenth(temperatureC - windSpeedKmh / 4),
        precipitationMm: 0,
        windSpeedKmh: roundToTenth(windSpeedKmh),
        windGustKmh: roundToTenth(windSpeedKmh * 1.7),
        weatherCode: hourIndex % 24 < 10 ? 0 : afternoonCode,
    };
}

/** Rain all day, with thunderstorms from 10:00 to 18:00. */
function buildStormReadings(summit: Summit, hourIndex: number): Readings {
    const intensity = (1 + getDailyCycle(hourIndex, 14)) / 2;
    const temperatureC = (buildFairReadings(summit, hourIndex).temperatureC ?? 0) - 4;
    const windSpeedKmh = 24 + 22 * intensity + 3 * Math.sin(hourIndex);
    return {
        temperatureC: roundToTenth(temperatureC),
        feelsLikeC: roundToTenth(temperatureC - windSpeedKmh / 4),
        precipitationMm: roundToTenth(0.4 + 12 * intensity ** 4),
        windSpeedKmh: roundToTenth(windSpeedKmh),
        windGustKmh: roundToTenth(windSpeedKmh * 1.7),
        weatherCode: intensity > 0.7 ? 95 : 61,
    };
}

/** `hourIndex` counts hours from 00:00 today at the summit. */
function buildReadings(scenario: string | null, summit: Summit, hourIndex: number): Readings {
    switch (scenario) {
        case 'unknown':
            return UNKNOWN_READINGS;
        case 'storm':
            return buildStormReadings(summit, hourIndex);
        default:
            return buildFairReadings(summit, hourIndex);
    }
}

function getToday(summit: Summit) {
    const utcOffsetMinutes = getUtcOffsetMinutes(summit.timeZone);
    const date = toCalendarDate(Date.now(), utcOffsetMinutes);
    return { date, startTimestamp: getStartOfDay(date, utcOffsetMinutes) };
}

function buildSummitWeather(scenario: string | null, summit: Summit): SummitWeather {
    const today = getToday(summit);
    const hourIndex = Math.floor((Date.now() - today.startTimestamp) / HOUR_MS);
    const { temperatureC, windSpeedKmh, weatherCode } = buildReadings(scenario, summit, hourIndex);
    const days = Array.from({ length: DAILY_FORECAST_DAY_COUNT }, (_, dayIndex) => {
        const night = buildReadings(scenario, summit, dayIndex * 24 + 2);
        const afternoon = buildReadings(scenario, summit, dayIndex * 24 + 14);
        return {
            date: addDays(today.date, dayIndex),
            maxTemperatureC: afternoon.temperatureC,
            minTemperatureC: night.temperatureC,
            weatherCode: afternoon.weatherCode,
        };
    });
    return { current: { temperatureC, windSpeedKmh, weatherCode }, days };
}

function buildHourlySeries(scenario: string | null, summit: Summit): HourlySeries {
    const hours = Array.from({ length: HOURLY_FORECAST_DAY_COUNT * 24 }, (_, hourIndex) =>
        buildReadings(scenario, summit, hourIndex),
    );
    return {
        startTimestamp: getToday(summit).startTimestamp,
        temperatureC: hours.map((hour) => hour.temperatureC),
        feelsLikeC: hours.map((hour) => hour.feelsLikeC),
        precipitationMm: hours.map((hour) => hour.precipitationMm),
        windSpeedKmh: hours.map((hour) => hour.windSpeedKmh),
        windGustKmh: hours.map((hour) => hour.windGustKmh),
        weatherCode: hours.map((hour) => hour.weatherCode),
    };
}

/** `scenario` is `error`, `storm`, `slow` or `unknown`; any other value gives fair weather. */
export function createFakeWeatherService(scenario: string | null = null): WeatherService {
    async function simulateRequest(): Promise<void> {
        if (scenario === 'error') {
            throw new Error('weather scenario "error" rejects every request');
        }
        if (scenario === 'slow') {
            await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
        }
    }

    return {
        async fetchSummitWeather(summit) {
            await simulateRequest();
            return buildSummitWeather(scenario, summit);
        },
        async fetchHourlySeries(summit) {
            await simulateRequest();
            return buildHourlySeries(scenario, summit);
        },
    };
}
