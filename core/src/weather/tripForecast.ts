import { addDays, getUtcOffsetMinutes, HOUR_MS, toCalendarDate } from '../time';
import type { CalendarDate, TimeZone } from '../time';
import { HOURLY_FORECAST_DAY_COUNT } from './schemas';
import type { HourlySeries } from './schemas';
import type { HourlyForecast } from './types';

/** Epoch milliseconds. */
export interface TimeRange {
    startTimestamp: number;
    endTimestamp: number;
}

/** Returns the date on which `timestamp` enters the forecast range, or null once it has. */
export function getForecastOpeningDate(
    timestamp: number,
    now: number,
    timeZone: TimeZone,
): CalendarDate | null {
    const utcOffsetMinutes = getUtcOffsetMinutes(timeZone);
    const date = toCalendarDate(timestamp, utcOffsetMinutes);
    const openingDate = addDays(date, 1 - HOURLY_FORECAST_DAY_COUNT);
    return openingDate > toCalendarDate(now, utcOffsetMinutes) ? openingDate : null;
}

/** Returns every hour that overlaps `range`. An hour that `series` lacks has only null values. */
export function getHoursInRange(series: HourlySeries, range: TimeRange): HourlyForecast[] {
    const startIndex = Math.floor((range.startTimestamp - series.startTimestamp) / HOUR_MS);
    const endIndex = Math.ceil((range.endTimestamp - series.startTimestamp) / HOUR_MS);
    return Array.from({ length: endIndex - startIndex }, (_, offset) => {
        const index = startIndex + offset;
        return {
            timestamp: series.startTimestamp + index * HOUR_MS,
            temperatureC: series.temperatureC[index] ?? null,
            feelsLikeC: series.feelsLikeC[index] ?? null,
            precipitationMm: series.precipitationMm[index] ?? null,
            windSpeedKmh: series.windSpeedKmh[index] ?? null,
            windGustKmh: series.windGustKmh[index] ?? null,
            weatherCode: series.weatherCode[index] ?? null,
        };
    });
}

export function findHourAt(
    hours: readonly HourlyForecast[],
    timestamp: number,
): HourlyForecast | undefined {
    return hours.find(
        (hour) => hour.timestamp <= timestamp && timestamp < hour.timestamp + HOUR_MS,
    );
}
