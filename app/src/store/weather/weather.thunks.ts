import type { Mountain } from '@puncak/core';
import { nanoid } from '@reduxjs/toolkit';
import type { WeatherService } from '../../services/weather.service';
import type { AppThunk } from '../createStore';
import type { ForecastKind, MountainForecasts } from './weather.slice';
import {
    forecastFailed,
    forecastReceived,
    forecastRequested,
    selectForecastRequest,
} from './weather.slice';

async function fetchForecast(
    service: WeatherService,
    mountain: Mountain,
    kind: ForecastKind,
): Promise<MountainForecasts> {
    if (kind === 'daily') {
        const weather = await service.fetchSummitWeather(mountain);
        return { daily: { fetchedAt: Date.now(), weather } };
    }
    const series = await service.fetchHourlySeries(mountain);
    return { hourly: { fetchedAt: Date.now(), series } };
}

/** Does nothing while the same request is pending. A failure leaves the cache unchanged. */
export function requestForecast(mountain: Mountain, kind: ForecastKind): AppThunk<Promise<void>> {
    return async (dispatch, getState, services) => {
        const key = { mountainId: mountain.id, kind };
        if (selectForecastRequest(getState(), key)?.status === 'pending') {
            return;
        }
        const requestId = nanoid();
        dispatch(forecastRequested({ ...key, requestId }));

        const update = await fetchForecast(services.weather, mountain, kind).catch(() => null);

        // "Delete all my data" removes the pending request, and its response must not be stored.
        const request = selectForecastRequest(getState(), key);
        if (request?.status === 'pending' && request.requestId === requestId) {
            dispatch(update ? forecastReceived({ ...key, update }) : forecastFailed(key));
        }
    };
}
