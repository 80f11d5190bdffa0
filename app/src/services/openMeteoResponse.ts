import type { HourlySeries, SummitWeather } from '@puncak/core';
import * as v from 'valibot';

// Open-Meteo can return null for any value. An absent variable is equally unknown.
const readingSchema = v.nullish(v.number(), null);
const columnSchema = v.optional(v.array(v.nullable(v.number())), []);
const localTimeSchema = v.pipe(v.string(), v.isoDateTime());

const dailyResponseSchema = v.object({
    current: v.object({
        temperature_2m: readingSchema,
        weather_code: readingSchema,
        wind_speed_10m: readingSchema,
    }),
    daily: v.object({
        time: v.array(v.pipe(v.string(), v.isoDate())),
        weather_code: columnSchema,
        temperature_2m_max: columnSchema,
        temperature_2m_min: columnSchema,
    }),
});

const hourlyResponseSchema = v.object({
    utc_offset_seconds: v.number(),
    hourly: v.object({
        time: v.tupleWithRest([localTimeSchema], localTimeSchema),
        temperature_2m: columnSchema,
        apparent_temperature: columnSchema,
        precipitation: columnSchema,
        wind_speed_10m: columnSchema,
        wind_gusts_10m: columnSchema,
        weather_code: columnSchema,
    }),
});

/** Throws a `ValiError` when `body` is not a forecast with `current` and `daily`. */
export function parseSummitWeather(body: unknown): SummitWeather {
    const { current, daily } = v.parse(dailyResponseSchema, body);
    return {
        current: {
            temperatureC: current.temperature_2m,
            windSpeedKmh: current.wind_speed_10m,
            weatherCode: current.weather_code,
        },
        days: daily.time.map((date, index) => ({
            date,
            maxTemperatureC: daily.temperature_2m_max[index] ?? null,
            minTemperatureC: daily.temperature_2m_min[index] ?? null,
            weatherCode: daily.weather_code[index] ?? null,
        })),
    };
}

/** Throws a `ValiError` when `body` is not a forecast with `hourly`. */
export function parseHourlySeries(body: unknown): HourlySeries {
    const { hourly, utc_offset_seconds: utcOffsetSeconds } = v.parse(hourlyResponseSchema, body);
    return {
        // `time` is local and has no offset; without the "Z" it would parse in the device's zone.
        startTimestamp: Date.parse(`${hourly.time[0]}:00Z`) - utcOffsetSeconds * 1000,
        temperatureC: hourly.temperature_2m,
        feelsLikeC: hourly.apparent_temperature,
        windSpeedKmh: hourly.wind_speed_10m,
        weatherCode: hourly.weather_code,
        // Open-Meteo lists these two at the end of the hour they cover; the series, at its start.
        precipitationMm: hourly.precipitation.slice(1),
        windGustKmh: hourly.wind_gusts_10m.slice(1),
    };
}
