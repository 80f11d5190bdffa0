import { screen } from '@testing-library/react-native';
import { createFakeWeatherService } from '../../../../../dev/services/fakeWeather';
import {
    buildGear,
    buildHealth,
    buildReadyTrip,
    SIX_ESSENTIAL_IDS,
} from '../../../../test/buildTrip';
import { createTestServices } from '../../../../test/createTestServices';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { renderTripDetail } from '../../../../test/tripActions';

const RINJANI = { name: 'Rinjani', mountainId: 'rinjani', routeId: 'rinjani-sembalun' };

function createWeatherOptions(scenario: string) {
    return { services: createTestServices({ weather: createFakeWeatherService(scenario) }) };
}

describe('Before you go', () => {
    it('is absent for a prepared hiker on an easy route in good weather', async () => {
        await renderTripDetail(buildReadyTrip());

        expect(screen.queryByText('Before you go')).toBeNull();
    });

    it('is absent for a past trip', async () => {
        await renderTripDetail(buildReadyTrip({ ...RINJANI, date: '2027-06-01' }));

        expect(screen.queryByText('Before you go')).toBeNull();
    });

    it('says that there is no forecast when the request fails', async () => {
        await renderTripDetail(buildReadyTrip(), createWeatherOptions('error'));

        expect(screen.getByText('No forecast for your trip')).toBeOnTheScreen();
    });

    it('says when the forecast opens for a trip beyond its range', async () => {
        await renderTripDetail(buildReadyTrip({ date: '2027-08-20' }));

        expect(screen.getByText(/The forecast opens on Thursday, 5 August/)).toBeOnTheScreen();
    });

    it('says that there is no forecast once the planned times have passed', async () => {
        const schedule = { pace: 'steady', isSunriseArrival: true } as const;
        await renderTripDetail(buildReadyTrip({ date: '2027-07-07', schedule }));

        expect(screen.getByText(/times have passed, so it has no forecast/)).toBeOnTheScreen();
    });

    it('opens Gear Check with the missing headlamp marked', async () => {
        const gear = buildGear(SIX_ESSENTIAL_IDS.map((id) => (id === 'headlamp' ? 'whistle' : id)));
        const schedule = { pace: 'steady', isSunriseArrival: true } as const;
        await renderTripDetail(buildReadyTrip({ gear, schedule }));

        await pressButton(/^Headlamp not ticked/);

        expect(
            screen.getByRole('checkbox', { name: 'Headlamp, Needed · 2:30 in the dark' }),
        ).not.toBeChecked();
    });

    it('opens the date editor for a usual closure', async () => {
        await renderTripDetail(buildReadyTrip({ ...RINJANI, date: '2028-02-10' }));

        await pressButton(/^Usually closed in February/);

        expect(screen.getByText('February 2028')).toBeOnTheScreen();
    });

    it('opens the official status page for a raised alert level', async () => {
        const { device } = await renderTripDetail(buildReadyTrip(RINJANI));

        await pressButton(/^Volcano alert level 2/);

        expect(device.openUrl).toHaveBeenCalledWith('https://magma.esdm.go.id');
    });

    it('is summarised on Home by its most severe warning', async () => {
        await renderApp({ trips: [buildReadyTrip()], ...createWeatherOptions('storm') });

        expect(screen.getByText('Storms from Sat 10:00')).toBeOnTheScreen();
    });
});

describe('Share plan', () => {
    it('shares the time at which to call 115', async () => {
        const { device } = await renderTripDetail(buildReadyTrip());

        await pressButton('Share plan');

        expect(device.shareText).toHaveBeenCalledWith(
            expect.stringContaining('call 115 if you have not heard from me by Sat 10 Jul, 14:50'),
        );
    });

    it('shares no health data', async () => {
        const health = buildHealth({
            hasCertificate: false,
            conditions: ['asthma'],
            notes: 'Inhaler',
        });
        const { device } = await renderTripDetail(buildReadyTrip({ health }));

        await pressButton('Share plan');

        expect(device.shareText).toHaveBeenCalledWith(
            expect.not.stringMatching(/asthma|inhaler|caution|health/i),
        );
    });

    it('shows the text to copy when the share sheet fails', async () => {
        const { device } = await renderTripDetail(buildReadyTrip());
        jest.mocked(device.shareText).mockRejectedValue(new Error('no share target'));

        await pressButton('Share plan');

        expect(screen.getByText(/^My hiking plan: Gunung Prau/)).toBeOnTheScreen();
    });
});
