import type { Trip } from '@puncak/core';
import { getMountain } from '@puncak/core';
import { useAppSelector } from '../store/hooks';
import { selectRoute } from '../store/routes.selectors';

/** The route's name, preceded by the mountain's when the trip's own name does not show it. */
export function useTripRouteLabel({ name, mountainId, routeId }: Trip): string {
    const routeName = useAppSelector(
        (state) => selectRoute(state, routeId)?.name ?? 'Pick a route',
    );
    const mountainName = getMountain(mountainId).name;

    return name.includes(mountainName) ? routeName : `${mountainName} · ${routeName}`;
}
