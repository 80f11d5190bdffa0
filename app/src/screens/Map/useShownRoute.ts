import type { Route } from '@puncak/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useResettingState } from '../../hooks/useResettingState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { routeViewed, selectLastViewedRouteId } from '../../store/map/map.slice';
import { selectRoute } from '../../store/routes.selectors';

/** Shown before the hiker has a trip or has viewed any route. */
const DEFAULT_ROUTE_ID = 'rinjani-sembalun';

/**
 * The route on the map: the drop-down's choice, else `preferredRouteId`, else the last viewed
 * route. A route that has been deleted is skipped.
 */
export function useShownRoute(
    preferredRouteId: string | undefined,
): [Route, (routeId: string) => void] {
    const dispatch = useAppDispatch();
    // A choice expires when preferredRouteId changes, such as when an earlier trip is planned.
    const [chosenRouteId, setChosenRouteId] = useResettingState<string>(preferredRouteId);
    const route = useAppSelector(
        (state) =>
            selectRoute(state, chosenRouteId ?? undefined) ??
            selectRoute(state, preferredRouteId) ??
            selectRoute(state, selectLastViewedRouteId(state)) ??
            selectRoute(state, DEFAULT_ROUTE_ID),
    );
    if (!route) {
        throw new Error(`routeId "${DEFAULT_ROUTE_ID}" is not in the bundled routes`);
    }

    useFocusEffect(
        useCallback(() => {
            dispatch(routeViewed(route.id));
        }, [dispatch, route.id]),
    );

    const showRoute = useCallback(
        (routeId: string) => {
            dispatch(routeViewed(routeId));
            // Without a preferred route, the map follows the last viewed route of any screen.
            setChosenRouteId(preferredRouteId ? routeId : null);
        },
        [dispatch, preferredRouteId, setChosenRouteId],
    );

    return [route, showRoute];
}
