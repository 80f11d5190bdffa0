/** Summit conditions for the hour that starts at `timestamp`. Null means unknown, never 0. */
export interface HourlyForecast {
    /** Epoch milliseconds. */
    timestamp: number;
    temperatureC: number | null;
    feelsLikeC: number | null;
    precipitationMm: number | null;
    windSpeedKmh: number | null;
    windGustKmh: number | null;
    /** WMO weather code. */
    weatherCode: number | null;
}
