export type WeatherCondition =
    | 'clear'
    | 'partlyCloudy'
    | 'overcast'
    | 'fog'
    | 'drizzle'
    | 'rain'
    | 'snow'
    | 'thunderstorm'
    | 'unknown';

export interface WeatherDescription {
    condition: WeatherCondition;
    label: string;
}

const DESCRIPTIONS_BY_CODE: Record<number, WeatherDescription> = {
    0: { condition: 'clear', label: 'Clear' },
    1: { condition: 'clear', label: 'Mainly clear' },
    2: { condition: 'partlyCloudy', label: 'Partly cloudy' },
    3: { condition: 'overcast', label: 'Overcast' },
    45: { condition: 'fog', label: 'Fog' },
    48: { condition: 'fog', label: 'Freezing fog' },
    51: { condition: 'drizzle', label: 'Light drizzle' },
    53: { condition: 'drizzle', label: 'Drizzle' },
    55: { condition: 'drizzle', label: 'Dense drizzle' },
    56: { condition: 'drizzle', label: 'Freezing drizzle' },
    57: { condition: 'drizzle', label: 'Dense freezing drizzle' },
    61: { condition: 'rain', label: 'Light rain' },
    63: { condition: 'rain', label: 'Rain' },
    65: { condition: 'rain', label: 'Heavy rain' },
    66: { condition: 'rain', label: 'Freezing rain' },
    67: { condition: 'rain', label: 'Heavy freezing rain' },
    71: { condition: 'snow', label: 'Light snow' },
    73: { condition: 'snow', label: 'Snow' },
    75: { condition: 'snow', label: 'Heavy snow' },
    77: { condition: 'snow', label: 'Snow grains' },
    80: { condition: 'rain', label: 'Light showers' },
    81: { condition: 'rain', label: 'Showers' },
    82: { condition: 'rain', label: 'Violent showers' },
    85: { condition: 'snow', label: 'Snow showers' },
    86: { condition: 'snow', label: 'Heavy snow showers' },
};

const HEAVY_RAIN_CODES = [65, 67, 82];

/** Open-Meteo's documentation and source disagree on 96–99, so the range has one meaning. */
export function isThunderstorm(code: number | null): boolean {
    return code !== null && code >= 95 && code <= 99;
}

export function isHeavyRain(code: number | null): boolean {
    return code !== null && HEAVY_RAIN_CODES.includes(code);
}

/** Describes a WMO weather code. A null or unlisted `code` is `unknown`. */
export function describeWeatherCode(code: number | null): WeatherDescription {
    if (isThunderstorm(code)) {
        return { condition: 'thunderstorm', label: 'Thunderstorm' };
    }
    const description = code === null ? undefined : DESCRIPTIONS_BY_CODE[code];
    return description ?? { condition: 'unknown', label: 'Conditions unknown' };
}
