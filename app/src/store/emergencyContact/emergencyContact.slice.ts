import { createSlice } from '@reduxjs/toolkit';

export const emergencyContactSlice = createSlice({
    name: 'emergencyContact',
    initialState: {},
    reducers: {},
});
