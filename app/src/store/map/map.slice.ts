import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

interface MapState {
    lastViewedRouteId?: string;
}

export const mapSlice = createSlice({
    name: 'map',
    initialState: {} as MapState,
    reducers: {
        routeViewed(state, { payload: routeId }: PayloadAction<string | undefined>) {
            state.lastViewedRouteId = routeId;
        },
    },
    selectors: { selectLastViewedRouteId: (state) => state.lastViewedRouteId },
});

export const { routeViewed } = mapSlice.actions;
export const { selectLastViewedRouteId } = mapSlice.selectors;
