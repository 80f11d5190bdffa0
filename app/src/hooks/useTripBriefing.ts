import type { Route, Trip } from '@puncak/core';
import { buildItinerary, getMountain, isTripPast, listWarnings } from '@puncak/core';
import { useMemo } from 'react';
import { useNow } from './useNow';
import { useTripForecast } from './useTripForecast';

/** The trip's itinerary, its forecast, and its warnings, of which a past trip has none. */
export function useTripBriefing(trip: Trip, route: Route) {
    const now = useNow();
    const { date, schedule } = trip;
    const mountain = getMountain(trip.mountainId);
    const itinerary = useMemo(
        () => buildItinerary({ mountain, route, date, schedule }),
        [mountain, route, date, schedule],
    );
    const forecast = useTripForecast(mountain, itinerary);
    const isForecastExpected = forecast.status === 'ready' || forecast.status === 'unavailable';
    const forecastHours = isForecastExpected ? forecast.hours : null;
    const warnings = isTripPast(trip, [route], now)
        ? []
        : listWarnings({ trip, mountain, route, itinerary, forecastHours, now });

    return { itinerary, forecast, warnings };
}
