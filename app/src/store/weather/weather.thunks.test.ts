import { getMountain, mountains } from '@puncak/core';
import { createTestServices } from '../../../test/createTestServices';
import { createWeatherSpy } from '../../../test/createWeatherSpy';
import { openStore } from '../../../test/openStore';
import { selectMountainForecasts } from './weather.slice';
import { requestForecast } from './weather.thunks';

const PRAU = getMountain('prau');

function openWeatherStore(scenario?: string) {
    return openStore(createTestServices({ weather: createWeatherSpy(scenario) }));
}

describe('requestForecast', () => {
    it('sends one request for simultaneous calls', async () => {
        const { store, services } = await openWeatherStore();

        await Promise.all([1, 2, 3].map(() => store.dispatch(requestForecast(PRAU, 'daily'))));

        expect(services.weather.fetchSummitWeather).toHaveBeenCalledTimes(1);
    });

    it('restores both forecasts of a mountain after a restart', async () => {
        const { store, persistence, services } = await openWeatherStore();
        await Promise.all([
            store.dispatch(requestForecast(PRAU, 'daily')),
            store.dispatch(requestForecast(PRAU, 'hourly')),
        ]);
        await persistence.saveChanges();

        const restarted = await openStore(services);

        const { daily, hourly } = selectMountainForecasts(restarted.store.getState(), 'prau')!;
        expect([daily?.weather.days.length, hourly?.series.temperatureC.length]).toEqual([4, 384]);
    });

    it('keeps the cached forecast when a request fails', async () => {
        const { store, services } = await openWeatherStore();
        await store.dispatch(requestForecast(PRAU, 'daily'));
        const cached = selectMountainForecasts(store.getState(), 'prau');
        services.weather.fetchSummitWeather.mockRejectedValue(new Error('status 503'));

        await store.dispatch(requestForecast(PRAU, 'daily'));

        expect(selectMountainForecasts(store.getState(), 'prau')).toBe(cached);
    });

    it('does not store a response that arrives after all data is deleted', async () => {
        const { store, persistence, services } = await openWeatherStore('slow');
        const request = store.dispatch(requestForecast(PRAU, 'hourly'));
        await persistence.deleteAllData();

        await jest.runOnlyPendingTimersAsync();
        await request;
        await persistence.saveChanges();

        expect(await services.storage.getAllKeys()).toEqual([]);
    });

    it('stores the forecasts of every mountain in less than 300 KB', async () => {
        const { store, persistence, services } = await openWeatherStore('storm');
        for (const mountain of mountains) {
            await store.dispatch(requestForecast(mountain, 'daily'));
            await store.dispatch(requestForecast(mountain, 'hourly'));
        }
        await persistence.saveChanges();

        expect([...services.storage.values.values()].join('').length).toBeLessThan(300_000);
    });
});
