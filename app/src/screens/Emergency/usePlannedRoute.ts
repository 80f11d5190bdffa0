import type { EmergencyDetails } from '@puncak/core';
import { getMountain, getMountainDate } from '@puncak/core';
import { useNow } from '../../hooks/useNow';
import type { RootStackParamList } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectRoute } from '../../store/routes.selectors';
import { selectNextTrip, selectTrip } from '../../store/trips/trips.selectors';

export type Plan = Pick<EmergencyDetails, 'plannedRoute' | 'departureDate'>;

function selectTripInProgress(state: RootState, now: number) {
    const trip = selectNextTrip(state, now);
    if (!trip) {
        return undefined;
    }
    const today = getMountainDate(getMountain(trip.mountainId), now);
    return trip.date <= today ? trip : undefined;
}

/** A trip in progress takes precedence over `routeId`, which is only the route last on the map. */
export function usePlannedRoute({ tripId, routeId }: RootStackParamList['Emergency'] = {}): Plan {
    const now = useNow();
    const trip = useAppSelector((state) =>
        tripId === undefined ? selectTripInProgress(state, now) : selectTrip(state, tripId),
    );
    const route = useAppSelector((state) => selectRoute(state, trip?.routeId ?? routeId));

    return { plannedRoute: route ?? null, departureDate: trip?.date ?? null };
}
