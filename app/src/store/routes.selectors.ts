import type { Route } from '@puncak/core';
import { routes } from '@puncak/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectImportedRoutes } from './importedRoutes/importedRoutes.slice';
import type { RootState } from './rootReducer';

/** The bundled routes, then the imported ones. */
export const selectRoutes = createSelector([selectImportedRoutes], (importedRoutes): Route[] => [
    ...routes,
    ...importedRoutes,
]);

export function selectRoute(state: RootState, routeId: string | undefined): Route | undefined {
    return selectRoutes(state).find(({ id }) => id === routeId);
}

export const selectMountainRoutes = createSelector(
    [selectRoutes, (_state: RootState, mountainId: string) => mountainId],
    (allRoutes, mountainId) => allRoutes.filter((route) => route.mountainId === mountainId),
);
