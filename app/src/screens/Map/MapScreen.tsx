import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectNextTrip } from '../../store/trips/trips.selectors';
import { BAR_OVERLAP } from '../../theme';
import { RouteExplorer } from './RouteExplorer';

/** The Map tab. */
export function MapScreen() {
    const now = useNow();
    const nextTripRouteId = useAppSelector((state) => selectNextTrip(state, now)?.routeId);

    return <RouteExplorer preferredRouteId={nextTripRouteId} bottomInset={BAR_OVERLAP} />;
}
