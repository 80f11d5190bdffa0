import type { CalendarDate, HourlyForecast, Mountain, TimeRange } from '@puncak/core';
import { getForecastOpeningDate, getHoursInRange, hasForecastData } from '@puncak/core';
import { useMemo } from 'react';
import { useForecast } from './useForecast';
import { useNow } from './useNow';

type TripForecastState =
    | { status: 'loading' | 'unavailable' | 'ended' }
    | { status: 'notOpen'; openingDate: CalendarDate }
    | { status: 'ready'; fetchedAt: number; isFresh: boolean; isUpdating: boolean };

export type TripForecastResult = TripForecastState & {
    /** The trip's hours that have not passed. Without a cached forecast it is empty. */
    hours: HourlyForecast[];
    retry: () => void;
};

/** `ready` means that at least one value is known; any other value can still be null. */
export function useTripForecast(
    mountain: Mountain,
    { startTimestamp, endTimestamp }: TimeRange,
): TripForecastResult {
    const now = useNow();
    const openingDate = getForecastOpeningDate(startTimestamp, now, mountain.timeZone);
    const hasEnded = endTimestamp <= now;
    const { forecast, isFresh, isLoading, retry } = useForecast(mountain, 'hourly', {
        isEnabled: openingDate === null && !hasEnded,
    });
    const hours = useMemo(() => {
        const range = { startTimestamp: Math.max(startTimestamp, now), endTimestamp };
        return forecast ? getHoursInRange(forecast.series, range) : [];
    }, [forecast, startTimestamp, endTimestamp, now]);

    function getState(): TripForecastState {
        if (hasEnded) {
            return { status: 'ended' };
        }
        if (openingDate !== null) {
            return { status: 'notOpen', openingDate };
        }
        if (forecast && hasForecastData(hours)) {
            const { fetchedAt } = forecast;
            return { status: 'ready', fetchedAt, isFresh, isUpdating: isLoading };
        }
        return { status: isLoading ? 'loading' : 'unavailable' };
    }

    return { ...getState(), hours, retry };
}
