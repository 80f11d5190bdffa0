import type { ImportedRoute } from '@puncak/core';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit';

type ImportedRoutesState = Record<string, ImportedRoute>;

/** Starts with the time, so that the sorted storage keys restore routes in import order. */
function createRouteId(): string {
    return `imported-${Date.now()}-${nanoid(6)}`;
}

export const importedRoutesSlice = createSlice({
    name: 'importedRoutes',
    initialState: {} as ImportedRoutesState,
    reducers: {
        importedRoutesRestored: (_state, { payload }: PayloadAction<ImportedRoutesState>) =>
            payload,
        routeImported: {
            prepare: (route: ImportedRoute) => ({ payload: { ...route, id: createRouteId() } }),
            reducer(state, { payload: route }: PayloadAction<ImportedRoute>) {
                state[route.id] = route;
            },
        },
        routeRenamed(state, { payload }: PayloadAction<{ routeId: string; name: string }>) {
            const route = state[payload.routeId];
            if (route) {
                route.name = payload.name;
            }
        },
        /** Trips that use the route are not changed: they keep their answers and ask for a route. */
        routeDeleted(state, { payload }: PayloadAction<{ routeId: string }>) {
            delete state[payload.routeId];
        },
    },
    selectors: {
        selectImportedRoutes: createSelector([(state: ImportedRoutesState) => state], (routes) =>
            Object.values(routes),
        ),
        selectIsRouteImported: (state, routeId: string) => routeId in state,
    },
});

export const { importedRoutesRestored, routeImported, routeRenamed, routeDeleted } =
    importedRoutesSlice.actions;
export const { selectImportedRoutes, selectIsRouteImported } = importedRoutesSlice.selectors;
