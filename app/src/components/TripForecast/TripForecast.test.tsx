import { buildHourlySeries } from '@puncak/core/src/weather/test/builders';
import { act, screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/buildTrip';
import { createTestServices } from '../../../test/createTestServices';
import { createWeatherSpy } from '../../../test/createWeatherSpy';
import { pressButton, restartApp } from '../../../test/renderApp';
import { openTrip, renderTripDetail } from '../../../test/tripActions';

const fillDay = (value: number | null) => Array(24).fill(value);

/** The day of the default trip, which starts at 07:00 WIB. */
const TRIP_DAY = buildHourlySeries({
    startTimestamp: Date.parse('2027-07-10T00:00:00+07:00'),
    temperatureC: fillDay(12).fill(5, 0, 8),
    feelsLikeC: fillDay(3),
    precipitationMm: fillDay(0).fill(1.5, 7, 9),
    windSpeedKmh: fillDay(10),
    windGustKmh: fillDay(20).fill(34, 8, 9),
    weatherCode: fillDay(2),
});

async function openForecast({ series = TRIP_DAY, date = '2027-07-10' } = {}) {
    const services = createTestServices({ weather: createWeatherSpy() });
    services.weather.fetchHourlySeries.mockResolvedValue(series);
    await renderTripDetail(buildTrip({ date }), { services });
    await pressButton('Itinerary');
    return services;
}

async function reopenForecast(services, time: string) {
    jest.setSystemTime(Date.parse(time));
    await restartApp(services);
    await openTrip();
    await pressButton('Itinerary');
}

it("summarizes the trip's hours as text", async () => {
    await openForecast();

    expect(screen.getByText('Temperature 5° to 12°')).toBeOnTheScreen();
    expect(screen.getByText('Feels as cold as 3°')).toBeOnTheScreen();
    expect(screen.getByText('Rain 3 mm in total')).toBeOnTheScreen();
    expect(screen.getByText('Gusts up to 34 km/h')).toBeOnTheScreen();
});

it('gives the conditions for the arrival at the top', async () => {
    await openForecast();

    expect(screen.getByText('12°')).toBeOnTheScreen();
    expect(screen.getByText(/^At the top Sat \d\d:\d\d WIB$/)).toBeOnTheScreen();
});

it('sends one request for Home, Trip Detail and the itinerary', async () => {
    const { weather } = await openForecast();

    expect(weather.fetchHourlySeries).toHaveBeenCalledTimes(1);
});

it('counts the hours with a thunderstorm', async () => {
    await openForecast({ series: { ...TRIP_DAY, weatherCode: fillDay(2).fill(95, 8, 10) } });

    expect(screen.getByText('2 hours of thunderstorms')).toBeOnTheScreen();
});

it('reports missing precipitation as unknown', async () => {
    await openForecast({ series: { ...TRIP_DAY, precipitationMm: fillDay(null) } });

    expect(screen.getByText('Rain unknown')).toBeOnTheScreen();
    expect(screen.getByText(/A gap does not mean good weather/)).toBeOnTheScreen();
});

it('shows "Weather unavailable" when the series has no hour of the trip', async () => {
    await openForecast({ date: '2027-07-15' });

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
});

it('gives the opening date, without a request, for a trip beyond 16 days', async () => {
    const { weather } = await openForecast({ date: '2027-07-23' });

    expect(screen.getByText('Opens Thursday, 8 July')).toBeOnTheScreen();
    expect(weather.fetchHourlySeries).not.toHaveBeenCalled();
});

it('shows the cached forecast with its date when offline two days later', async () => {
    const services = await openForecast();
    act(() => services.network.setOffline(true));

    await reopenForecast(services, '2027-07-09T09:00:00+07:00');

    expect(screen.getByText('Updated Wed 7 Jul, 09:00 WIB')).toBeOnTheScreen();
    expect(screen.getByText('Temperature 5° to 12°')).toBeOnTheScreen();
});

it('omits the hours that have passed during the trip', async () => {
    const services = await openForecast();

    await reopenForecast(services, '2027-07-10T09:30:00+07:00');

    expect(screen.getByText('Rain 0 mm in total')).toBeOnTheScreen();
});

it('shows no forecast after the trip has ended', async () => {
    const services = await openForecast();

    await reopenForecast(services, '2027-07-10T22:00:00+07:00');

    expect(screen.queryByText('Summit forecast')).toBeNull();
});
