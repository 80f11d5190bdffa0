import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRoute } from '../../store/routes.selectors';
import { selectTrip } from '../../store/trips/trips.selectors';
import { TripItinerary } from './TripItinerary';

export function ItineraryScreen({ route: { params } }: StackScreenProps<'Itinerary'>) {
    const trip = useAppSelector((state) => selectTrip(state, params.tripId));
    const route = useAppSelector((state) => selectRoute(state, trip?.routeId));

    return trip && route ? <TripItinerary trip={trip} route={route} /> : null;
}
