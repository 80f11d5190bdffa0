import { HOUR_MS, MINUTE_MS } from '@puncak/core';
import { buildSummitWeather } from '@puncak/core/src/weather/test/builders';
import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createWeatherSpy } from '../../../test/createWeatherSpy';
import { openMountain } from '../../../test/openMountain';
import {
    advanceTime,
    pressButton,
    pressControl,
    renderApp,
    restartApp,
} from '../../../test/renderApp';

const FETCH_TIME = Date.parse('2027-07-10T18:00:00+08:00');
const DAY_LABEL = /July: .*high/;

function createServices(weather = buildSummitWeather()) {
    const services = createTestServices({ weather: createWeatherSpy() });
    services.weather.fetchSummitWeather.mockResolvedValue(weather);
    return services;
}

async function openRinjani(services = createServices(), time = FETCH_TIME) {
    jest.setSystemTime(time);
    await renderApp({ services });
    await openMountain('Rinjani');
    return services;
}

async function reopenRinjani(services, ageMs: number) {
    jest.setSystemTime(FETCH_TIME + ageMs);
    await restartApp(services);
    await openMountain('Rinjani');
}

async function openRinjaniOfflineAfter(ageMs: number) {
    const services = await openRinjani();
    act(() => services.network.setOffline(true));
    await reopenRinjani(services, ageMs);
    return services;
}

function getDayLabels() {
    return screen.getAllByLabelText(DAY_LABEL).map((day) => day.props['aria-label']);
}

describe('with a fresh forecast', () => {
    it('shows the current conditions and their time', async () => {
        await openRinjani();

        expect(screen.getByText('6°')).toBeOnTheScreen();
        expect(screen.getByText('Summit · wind 12 km/h')).toBeOnTheScreen();
        expect(screen.getByText(/^Updated 18:00 WITA/)).toBeOnTheScreen();
    });

    it('lists the next three days', async () => {
        await openRinjani();

        expect(getDayLabels()).toEqual([
            'Sunday, 11 July: Clear, high 11°, low 3°',
            'Monday, 12 July: Rain, high 9°, low 4°',
            'Tuesday, 13 July: Overcast, high 10°, low −1°',
        ]);
    });

    it('shows "Clear" with a moon at 02:00', async () => {
        const services = createServices(buildSummitWeather({ weatherCode: 0 }));

        await openRinjani(services, Date.parse('2027-07-10T02:00:00+08:00'));

        expect(screen.getByText('Clear')).toBeOnTheScreen();
        expect(screen.getByTestId('weather-icon-clear-night', { hidden: true })).toBeTruthy();
    });

    it('shows null values as unknown', async () => {
        const current = { temperatureC: null, windSpeedKmh: null, weatherCode: null };

        await openRinjani(createServices(buildSummitWeather(current)));

        expect(screen.getByText('?°')).toBeOnTheScreen();
        expect(screen.getByText('Conditions unknown')).toBeOnTheScreen();
        expect(screen.getByText('Summit · wind unknown')).toBeOnTheScreen();
    });

    it.each([
        ['Weather data by Open-Meteo.com', 'https://open-meteo.com/'],
        ['CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
    ])('links "%s" to %s', async (name, url) => {
        const { device } = await openRinjani();

        await pressControl('link', name);

        expect(device.openUrl).toHaveBeenCalledWith(url);
    });
});

describe('without a cached forecast', () => {
    it('shows a skeleton while the request is pending', async () => {
        await openRinjani(createTestServices({ weather: createWeatherSpy('slow') }));

        expect(screen.getByLabelText('Loading the forecast')).toBeOnTheScreen();
    });

    it('shows "Weather unavailable" until Retry succeeds', async () => {
        const services = createServices();
        services.weather.fetchSummitWeather.mockRejectedValueOnce(new Error('status 503'));
        await openRinjani(services);
        expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();

        await pressButton('Retry');

        expect(screen.getByText('6°')).toBeOnTheScreen();
    });

    it('shows "Weather unavailable" until the network returns', async () => {
        const services = createServices();
        services.network.setOffline(true);
        await openRinjani(services);
        expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();

        act(() => services.network.setOffline(false));
        await advanceTime();

        expect(screen.getByText('6°')).toBeOnTheScreen();
    });
});

describe('after a restart', () => {
    it.each([
        [59, 1],
        [61, 2],
        [-120, 2],
    ])('at a cache age of %i minutes has sent %i requests', async (ageMinutes, requestCount) => {
        const services = await openRinjani();

        await reopenRinjani(services, ageMinutes * MINUTE_MS);

        expect(services.weather.fetchSummitWeather).toHaveBeenCalledTimes(requestCount);
    });

    it('shows the date and a warning when offline after 36 hours', async () => {
        await openRinjaniOfflineAfter(36 * HOUR_MS);

        expect(screen.getByText('Updated Sat 10 Jul, 18:00 WITA')).toBeOnTheScreen();
        expect(screen.getByText(/may be out of date. You're offline/)).toBeOnTheScreen();
    });

    it('shows no current conditions and no past day when offline after 36 hours', async () => {
        await openRinjaniOfflineAfter(36 * HOUR_MS);

        expect(screen.queryByText('6°')).toBeNull();
        expect(getDayLabels()[0]).toMatch(/^Monday, 12 July/);
    });

    it('shows "Weather unavailable" when offline after every cached day has passed', async () => {
        await openRinjaniOfflineAfter(96 * HOUR_MS);

        expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
    });
});

it('requests a new forecast when the cache expires on screen', async () => {
    const services = await openRinjani();

    jest.setSystemTime(FETCH_TIME + 61 * MINUTE_MS);
    await advanceTime(10_000);
    await advanceTime();

    expect(services.weather.fetchSummitWeather).toHaveBeenCalledTimes(2);
});
