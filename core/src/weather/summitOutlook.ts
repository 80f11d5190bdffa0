import { getMountainDate } from '../time';
import type { TimeZone } from '../time';
import { isForecastFresh } from './cacheAge';
import type { DailyForecast, SummitWeather } from './schemas';

const OUTLOOK_DAY_COUNT = 3;

export interface SummitOutlook {
    /** Null once the forecast has expired: old values are never presented as current. */
    current: SummitWeather['current'] | null;
    days: DailyForecast[];
}

/**
 * Returns the part of `weather` that is still valid at `now`: the current conditions and the
 * three days after today, or, once it has expired, up to three remaining days from today.
 */
export function getSummitOutlook(
    { weather, fetchedAt }: { weather: SummitWeather; fetchedAt: number },
    now: number,
    timeZone: TimeZone,
): SummitOutlook {
    const today = getMountainDate({ timeZone }, now);
    const remainingDays = weather.days.filter(({ date }) => date >= today);
    if (isForecastFresh(fetchedAt, now)) {
        return { current: weather.current, days: remainingDays.slice(-OUTLOOK_DAY_COUNT) };
    }
    return { current: null, days: remainingDays.slice(0, OUTLOOK_DAY_COUNT) };
}
