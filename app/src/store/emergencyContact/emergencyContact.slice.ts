import type { EmergencyContact } from '@puncak/core';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

const initialState: { contact: EmergencyContact | null } = { contact: null };

export const emergencyContactSlice = createSlice({
    name: 'emergencyContact',
    initialState,
    reducers: {
        emergencyContactChanged(state, { payload }: PayloadAction<EmergencyContact | null>) {
            state.contact = payload;
        },
    },
    selectors: { selectEmergencyContact: (state) => state.contact },
});

export const { emergencyContactChanged } = emergencyContactSlice.actions;
export const { selectEmergencyContact } = emergencyContactSlice.selectors;
