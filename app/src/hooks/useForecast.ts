import type { Mountain } from '@puncak/core';
import { isForecastFresh } from '@puncak/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/network/network.slice';
import type { ForecastKind } from '../store/weather/weather.slice';
import { selectForecastRequest, selectMountainForecasts } from '../store/weather/weather.slice';
import { requestForecast } from '../store/weather/weather.thunks';
import { useNow } from './useNow';

/**
 * Returns a mountain's cached forecast. While the screen is focused and online, it requests one
 * that is missing or has expired.
 */
export function useForecast<Kind extends ForecastKind>(
    mountain: Mountain,
    kind: Kind,
    { isEnabled } = { isEnabled: true },
) {
    const dispatch = useAppDispatch();
    const now = useNow();
    const isOffline = useAppSelector(selectIsOffline);
    const forecast = useAppSelector((state) => selectMountainForecasts(state, mountain.id)?.[kind]);
    const requestStatus = useAppSelector(
        (state) => selectForecastRequest(state, { mountainId: mountain.id, kind })?.status,
    );
    const isFresh = forecast !== undefined && isForecastFresh(forecast.fetchedAt, now);
    const shouldRequest = isEnabled && !isFresh && !isOffline;

    const retry = useCallback(() => {
        void dispatch(requestForecast(mountain, kind));
    }, [dispatch, mountain, kind]);

    useFocusEffect(
        useCallback(() => {
            if (shouldRequest) {
                retry();
            }
        }, [shouldRequest, retry]),
    );

    // The second term covers the render before the effect has sent the request.
    const isLoading = requestStatus === 'pending' || (shouldRequest && requestStatus !== 'failed');
    return { forecast, isFresh, isLoading, retry };
}
