import { DAILY_FORECAST_DAY_COUNT, HOURLY_FORECAST_DAY_COUNT } from '@puncak/core';
import axios from 'axios';
import { parseHourlySeries, parseSummitWeather } from './openMeteoResponse';
import { DEFAULT_TIMEOUT_MS, runWithDeadline } from './runWithDeadline';
import type { Summit, WeatherService } from './weather.service';

const FREE_TIER_BASE_URL = 'https://api.open-meteo.com';

const DAILY_QUERY = {
    current: 'temperature_2m,weather_code,wind_speed_10m',
    daily: 'weather_code,temperature_2m_max,temperature_2m_min',
    forecast_days: DAILY_FORECAST_DAY_COUNT,
};

const HOURLY_QUERY = {
    hourly: 'temperature_2m,apparent_temperature,precipitation,wind_speed_10m,wind_gusts_10m,weather_code',
    forecast_days: HOURLY_FORECAST_DAY_COUNT,
};

interface WeatherServiceOptions {
    /** Origin of the Open-Meteo server. Undefined or empty selects the non-commercial tier. */
    baseUrl?: string;
    /** Key of a commercial plan. Undefined or empty sends none. */
    apiKey?: string;
    timeoutMs?: number;
}

export function createWeatherService({
    baseUrl,
    apiKey,
    timeoutMs = DEFAULT_TIMEOUT_MS,
}: WeatherServiceOptions = {}): WeatherService {
    const client = axios.create({ baseURL: baseUrl || FREE_TIER_BASE_URL });
    let lastRequest: Promise<unknown> = Promise.resolve();

    async function sendRequest(summit: Summit, query: object): Promise<unknown> {
        const params = {
            latitude: summit.lat,
            longitude: summit.lon,
            // The defaults are the height of a 90 m terrain model, and days that start at 00:00 GMT.
            elevation: summit.elevationM,
            timezone: 'auto',
            apikey: apiKey || undefined,
            ...query,
        };
        const response = await runWithDeadline(timeoutMs, (signal) =>
            client.get('/v1/forecast', { params, signal }),
        );
        return response.data;
    }

    /** Open-Meteo can answer concurrent requests with 429, so each waits for the previous one. */
    function enqueueRequest(summit: Summit, query: object): Promise<unknown> {
        const request = lastRequest.then(() => sendRequest(summit, query));
        lastRequest = Promise.allSettled([request]);
        return request;
    }

    return {
        async fetchSummitWeather(summit) {
            return parseSummitWeather(await enqueueRequest(summit, DAILY_QUERY));
        },
        async fetchHourlySeries(summit) {
            return parseHourlySeries(await enqueueRequest(summit, HOURLY_QUERY));
        },
    };
}
