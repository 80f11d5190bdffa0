import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
    name: 'storage',
    initialState: { hasSaveError: false, unreadableRecordCount: 0 },
    reducers: {
        saveStatusChanged(state, { payload }: PayloadAction<{ hasSaveError: boolean }>) {
            state.hasSaveError = payload.hasSaveError;
        },
        unreadableRecordsFound(state, { payload: recordCount }: PayloadAction<number>) {
            state.unreadableRecordCount = recordCount;
        },
        unreadableRecordsAcknowledged(state) {
            state.unreadableRecordCount = 0;
        },
    },
    selectors: {
        selectHasSaveError: (state) => state.hasSaveError,
        selectUnreadableRecordCount: (state) => state.unreadableRecordCount,
    },
});

export const { saveStatusChanged, unreadableRecordsFound, unreadableRecordsAcknowledged } =
    storageSlice.actions;
export const { selectHasSaveError, selectUnreadableRecordCount } = storageSlice.selectors;
