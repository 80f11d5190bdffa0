import { buildItinerary, getHoursInRange, getMountain, listNeededGear } from '@puncak/core';
import { useAppSelector } from '../store/hooks';
import { selectRoute } from '../store/routes.selectors';
import { selectTrip } from '../store/trips/trips.selectors';
import { selectMountainForecasts } from '../store/weather/weather.slice';

/** Maps the id of each gear item that the trip needs to a short reason. */
export function useNeededGear(tripId: string): Record<string, string> {
    // Selected one by one, so that a gear tick does not re-render the caller.
    const date = useAppSelector((state) => selectTrip(state, tripId)?.date);
    const schedule = useAppSelector((state) => selectTrip(state, tripId)?.schedule);
    const route = useAppSelector((state) => selectRoute(state, selectTrip(state, tripId)?.routeId));
    const series = useAppSelector(
        (state) => route && selectMountainForecasts(state, route.mountainId)?.hourly?.series,
    );
    if (!date || !schedule || !route) {
        return {};
    }

    const mountain = getMountain(route.mountainId);
    const itinerary = buildItinerary({ mountain, route, date, schedule });
    const forecastHours = series ? getHoursInRange(series, itinerary) : null;
    return Object.fromEntries(
        listNeededGear({ itinerary, forecastHours }).map(({ itemId, reason }) => [itemId, reason]),
    );
}
