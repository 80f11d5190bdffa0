import type { HourlySeries, SummitWeather } from '@puncak/core';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

/** The cached forecasts of one mountain. `fetchedAt` is in epoch milliseconds. */
export interface MountainForecasts {
    daily?: { fetchedAt: number; weather: SummitWeather };
    hourly?: { fetchedAt: number; series: HourlySeries };
}

export type ForecastKind = keyof MountainForecasts;

interface ForecastKey {
    mountainId: string;
    kind: ForecastKind;
}

type ForecastRequest = { status: 'pending'; requestId: string } | { status: 'failed' };

interface WeatherState {
    /** By mountain id. */
    forecasts: Record<string, MountainForecasts>;
    /** By the result of `toRequestKey`; not stored. */
    requests: Record<string, ForecastRequest>;
}

const initialState: WeatherState = { forecasts: {}, requests: {} };

const toRequestKey = ({ mountainId, kind }: ForecastKey) => `${mountainId}/${kind}`;

export const weatherSlice = createSlice({
    name: 'weather',
    initialState,
    reducers: {
        forecastsRestored(state, { payload }: PayloadAction<WeatherState['forecasts']>) {
            state.forecasts = payload;
        },
        forecastRequested(state, { payload }: PayloadAction<ForecastKey & { requestId: string }>) {
            const { requestId } = payload;
            state.requests[toRequestKey(payload)] = { status: 'pending', requestId };
        },
        forecastReceived(
            state,
            { payload }: PayloadAction<ForecastKey & { update: MountainForecasts }>,
        ) {
            const { mountainId, update } = payload;
            state.forecasts[mountainId] = { ...state.forecasts[mountainId], ...update };
            delete state.requests[toRequestKey(payload)];
        },
        forecastFailed(state, { payload }: PayloadAction<ForecastKey>) {
            state.requests[toRequestKey(payload)] = { status: 'failed' };
        },
    },
    selectors: {
        selectMountainForecasts: (state, mountainId: string) => state.forecasts[mountainId],
        selectForecastRequest: (state, key: ForecastKey) => state.requests[toRequestKey(key)],
    },
});

export const { forecastsRestored, forecastRequested, forecastReceived, forecastFailed } =
    weatherSlice.actions;
export const { selectMountainForecasts, selectForecastRequest } = weatherSlice.selectors;
