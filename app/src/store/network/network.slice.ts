import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
    name: 'network',
    initialState: { isOffline: false },
    reducers: {
        connectionChanged(state, { payload }: PayloadAction<{ isOffline: boolean }>) {
            state.isOffline = payload.isOffline;
        },
    },
    selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { connectionChanged } = networkSlice.actions;
export const { selectIsOffline } = networkSlice.selectors;
