import * as v from 'valibot';

/** Null means unknown, never 0. */
const readingSchema = v.nullable(v.number());
const columnSchema = v.array(readingSchema);

/** Current summit conditions and the daily forecast, starting on the day of the request. */
export const summitWeatherSchema = v.object({
    current: v.object({
        temperatureC: readingSchema,
        windSpeedKmh: readingSchema,
        weatherCode: readingSchema,
    }),
    days: v.array(
        v.object({
            date: v.pipe(v.string(), v.isoDate()),
            maxTemperatureC: readingSchema,
            minTemperatureC: readingSchema,
            weatherCode: readingSchema,
        }),
    ),
});
export type SummitWeather = v.InferOutput<typeof summitWeatherSchema>;
export type DailyForecast = SummitWeather['days'][number];

/**
 * Consecutive hours from `startTimestamp` (epoch milliseconds). One column per variable takes a
 * fifth of the storage of one object per hour.
 */
export const hourlySeriesSchema = v.object({
    startTimestamp: v.number(),
    temperatureC: columnSchema,
    feelsLikeC: columnSchema,
    precipitationMm: columnSchema,
    windSpeedKmh: columnSchema,
    windGustKmh: columnSchema,
    weatherCode: columnSchema,
});
export type HourlySeries = v.InferOutput<typeof hourlySeriesSchema>;

/** Both day counts include the day of the request. */
export const DAILY_FORECAST_DAY_COUNT = 4;
export const HOURLY_FORECAST_DAY_COUNT = 16;
