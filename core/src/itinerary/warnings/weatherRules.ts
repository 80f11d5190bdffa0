import { formatClockTime, formatDate, toCalendarDate } from '../../time';
import {
    formatTemperature,
    formatWindSpeed,
    isHeavyRain,
    isThunderstorm,
    summarizeForecast,
} from '../../weather';
import type { HourlyForecast } from '../../weather';
import type { TripWarning, WarningContext, WarningKind, WarningRule, WarningTarget } from './types';

const STRONG_WIND_KMH = 40;
const DANGEROUS_WIND_KMH = 55;
const STRONG_GUST_KMH = 55;
const DANGEROUS_GUST_KMH = 65;
const HEAVY_RAIN_MM_PER_HOUR = 5;
const FREEZING_C = 0;

const FORECAST_KINDS: WarningKind[] = ['thunderstorm', 'strongWind', 'heavyRain', 'freezing'];
const WEATHER_TOPIC: WarningTarget = { type: 'topic', topicId: 'weather-and-lightning' };

/** Formats the first hour that satisfies `predicate` as "Sat 14:00"; null when none does. */
function formatFirstHour(
    { forecastHours, itinerary: { utcOffsetMinutes } }: WarningContext,
    predicate: (hour: HourlyForecast) => boolean,
): string | null {
    const hour = forecastHours?.find(predicate);
    if (!hour) {
        return null;
    }
    const weekday = formatDate(toCalendarDate(hour.timestamp, utcOffsetMinutes), 'weekday');
    return `${weekday} ${formatClockTime(hour.timestamp, utcOffsetMinutes)}`;
}

export const checkThunderstorm: WarningRule = (context) => {
    const time = formatFirstHour(context, (hour) => isThunderstorm(hour.weatherCode));
    if (time === null) {
        return null;
    }
    return {
        kind: 'thunderstorm',
        severity: 'danger',
        title: `Storms from ${time}`,
        detail: 'Thunderstorms are forecast. Be off the ridges by then, or change the date.',
        target: WEATHER_TOPIC,
    };
};

export const checkStrongWind: WarningRule = ({ forecastHours }) => {
    const hours = forecastHours ?? [];
    const windKmh = Math.max(0, ...hours.map((hour) => hour.windSpeedKmh ?? 0));
    const gustKmh = summarizeForecast(hours).maxWindGustKmh ?? 0;
    if (windKmh < STRONG_WIND_KMH && gustKmh < STRONG_GUST_KMH) {
        return null;
    }
    const isDangerous = windKmh >= DANGEROUS_WIND_KMH || gustKmh >= DANGEROUS_GUST_KMH;
    return {
        kind: 'strongWind',
        severity: isDangerous ? 'danger' : 'caution',
        title: `Wind up to ${formatWindSpeed(Math.max(windKmh, gustKmh))}`,
        detail: isDangerous
            ? 'High ground is dangerous in this wind. Reconsider the date.'
            : 'Walking will be difficult, and ridges may be dangerous.',
        target: WEATHER_TOPIC,
    };
};

export const checkHeavyRain: WarningRule = (context) => {
    const time = formatFirstHour(
        context,
        ({ precipitationMm, weatherCode }) =>
            isHeavyRain(weatherCode) || (precipitationMm ?? 0) >= HEAVY_RAIN_MM_PER_HOUR,
    );
    if (time === null) {
        return null;
    }
    return {
        kind: 'heavyRain',
        severity: 'caution',
        title: `Heavy rain from ${time}`,
        detail: 'Wet clothes chill you fast, and the trail turns slippery.',
        target: WEATHER_TOPIC,
    };
};

export const checkFreezing: WarningRule = ({ forecastHours }) => {
    const { minFeelsLikeC } = summarizeForecast(forecastHours ?? []);
    if (minFeelsLikeC === null || minFeelsLikeC > FREEZING_C) {
        return null;
    }
    return {
        kind: 'freezing',
        severity: 'caution',
        title: `Feels like ${formatTemperature(minFeelsLikeC)} at the summit`,
        detail: 'Pack gloves and a warm layer, and know the signs of hypothermia.',
        target: { type: 'topic', topicId: 'hypothermia' },
    };
};

export const checkMissingForecast: WarningRule = ({ forecastHours }) => {
    if (forecastHours === null) {
        return null;
    }
    const completeHours = forecastHours.filter((hour) => !Object.values(hour).includes(null));
    if (completeHours.length > 0 && completeHours.length === forecastHours.length) {
        return null;
    }
    return {
        kind: 'missingForecast',
        severity: 'info',
        title: completeHours.length > 0 ? 'Forecast incomplete' : 'No forecast for your trip',
        detail: 'No weather warning does not mean good weather. Check again before you leave.',
        target: { type: 'itinerary' },
    };
};

/** True for a warning that quotes the forecast, whose licence requires an attribution beside it. */
export function isForecastWarning({ kind }: TripWarning): boolean {
    return FORECAST_KINDS.includes(kind);
}
