import type { HourlySeries, Mountain, SummitWeather } from '@puncak/core';

export type Summit = Pick<Mountain, 'lat' | 'lon' | 'elevationM' | 'timeZone'>;

/** Both methods reject on a network error, a timeout, a non-2xx status or an invalid body. */
export interface WeatherService {
    /** Fetches the current conditions and the days from today at the summit. */
    fetchSummitWeather(summit: Summit): Promise<SummitWeather>;
    /** Fetches every hour in the forecast range, from 00:00 today at the summit. */
    fetchHourlySeries(summit: Summit): Promise<HourlySeries>;
}
