import type { Route } from '@puncak/core';
import { createSelector, createSlice } from '@reduxjs/toolkit';

type ImportedRoutesState = Record<string, Route>;

export const importedRoutesSlice = createSlice({
    name: 'importedRoutes',
    initialState: {} as ImportedRoutesState,
    reducers: {},
    selectors: {
        selectImportedRoutes: createSelector([(state: ImportedRoutesState) => state], (routes) =>
            Object.values(routes),
        ),
    },
});

export const { selectImportedRoutes } = importedRoutesSlice.selectors;
