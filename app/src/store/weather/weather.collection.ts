import { hourlySeriesSchema, summitWeatherSchema } from '@puncak/core';
import * as v from 'valibot';
import type { StoredCollection } from '../persistence/StoredCollection';
import type { MountainForecasts } from './weather.slice';
import { forecastsRestored } from './weather.slice';

const recordSchema = v.object({
    daily: v.optional(v.object({ fetchedAt: v.number(), weather: summitWeatherSchema })),
    hourly: v.optional(v.object({ fetchedAt: v.number(), series: hourlySeriesSchema })),
});

export const weatherCollection: StoredCollection<MountainForecasts> = {
    name: 'weather',
    select: (state) => state.weather.forecasts,
    encode: (forecasts) => forecasts,
    decode: (data) => v.parse(recordSchema, data),
    restore: forecastsRestored,
};
