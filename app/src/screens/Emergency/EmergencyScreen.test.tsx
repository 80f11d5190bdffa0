import { findTopic, MINUTE_MS } from '@puncak/core';
import { screen } from '@testing-library/react-native';
import { createFakeLocationService } from '../../../../dev/services/fakeLocation';
import { buildTrip } from '../../../test/buildTrip';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../../../test/renderApp';
import { renderTripDetail } from '../../../test/tripActions';

const SOS = /^SOS/;
const COORDINATES = '-7.46364, 110.42230';

function createOfflineServices(locationScenario: string) {
    const services = createTestServices({ location: createFakeLocationService(locationScenario) });
    services.network.setOffline(true);
    return services;
}

async function openCard(locationScenario = 'granted', trips = []) {
    const services = await renderApp({ services: createOfflineServices(locationScenario), trips });
    await pressButton(SOS);
    return services;
}

async function saveContact(name = 'Sari', phoneNumber = '+62 812-3456-7890') {
    await pressButton(/Add emergency contact/);
    await typeText('Name', name);
    await typeText('Phone number', phoneNumber);
    await pressButton('Save contact');
}

describe('calls', () => {
    it.each(['115', '112'])('dials %s with location denied', async (number) => {
        const { device } = await openCard('denied');

        await pressButton(new RegExp(`^Call ${number}`));

        expect(device.openUrl).toHaveBeenCalledWith(`tel:${number}`);
    });
});

describe('position', () => {
    it('shows the coordinates, accuracy, age and nearest checkpoint', async () => {
        await openCard();

        expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
        expect(screen.getByText('±8 m · just now')).toBeOnTheScreen();
        expect(screen.getByText('At Lembah Manding')).toBeOnTheScreen();
    });

    it('labels an outdated fix as the last known position', async () => {
        await openCard();

        jest.setSystemTime(Date.now() + 13 * MINUTE_MS);
        await advanceTime(10_000);

        expect(screen.getByText('Last known position')).toBeOnTheScreen();
        expect(screen.getByText('±8 m · 12 min ago')).toBeOnTheScreen();
    });

    it('shows the position after the permission is granted', async () => {
        await openCard('undetermined');

        await pressButton('Allow location');

        expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    });

    it.each(['denied', 'off', 'approximate'])(
        'offers Settings for location %s',
        async (scenario) => {
            const { location } = await openCard(scenario);
            const openSettings = jest.spyOn(location, 'openSettings');

            await pressButton('Open Settings');

            expect(openSettings).toHaveBeenCalledTimes(1);
        },
    );

    it('names no checkpoint for an approximate position', async () => {
        await openCard('approximate');

        expect(screen.queryByText(/Lembah Manding/)).toBeNull();
    });

    it('offers another attempt when no fix arrives', async () => {
        await openCard('timeout');
        await advanceTime(1000);

        expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    });
});

describe('planned route', () => {
    it('is the route of the trip from which the card was opened', async () => {
        await renderTripDetail(buildTrip(), { services: createOfflineServices('denied') });

        await pressButton(SOS);

        expect(
            screen.getByText('Planned route: Prau, Via Patak Banteng, from Sat 10 Jul'),
        ).toBeOnTheScreen();
    });

    it('is the route of a trip in progress when opened from Home', async () => {
        await openCard('denied', [buildTrip({ date: '2027-07-07' })]);

        expect(screen.getByText(/^Planned route: Prau/)).toBeOnTheScreen();
    });

    it('is not the route of a future trip when opened from Home', async () => {
        await openCard('denied', [buildTrip()]);

        expect(screen.queryByText(/^Planned route/)).toBeNull();
    });
});

describe('message', () => {
    it('is copied with the coordinates', async () => {
        const { device } = await openCard();

        await pressButton('Copy');

        expect(device.copyText).toHaveBeenCalledWith(expect.stringContaining(COORDINATES));
    });

    it('is addressed to the emergency contact', async () => {
        const { device } = await openCard();
        await saveContact();

        await pressButton('Send by SMS');

        expect(device.composeSms).toHaveBeenCalledWith(
            ['+6281234567890'],
            expect.stringContaining(COORDINATES),
        );
    });

    it('suggests copying when the device cannot compose an SMS', async () => {
        const { device } = await openCard();
        device.composeSms.mockRejectedValue(new Error('SMS is not available'));

        await pressButton('Send by SMS');

        expect(screen.getByText(/^SMS did not open/)).toBeOnTheScreen();
    });
});

describe('emergency contact', () => {
    it('can be called after a restart', async () => {
        const services = await openCard();
        await saveContact();
        await restartApp(services);
        await pressButton(SOS);

        await pressButton('Call emergency contact');

        expect(services.device.openUrl).toHaveBeenCalledWith('tel:+6281234567890');
    });

    it('is not stored with an invalid number', async () => {
        const { storage } = await openCard();

        await saveContact('Sari', '0812');

        expect(screen.getByText(/^Use 6 to 15 digits/)).toBeOnTheScreen();
        expect(await storage.getAllKeys()).toEqual([]);
    });

    it('leaves no record after it is removed', async () => {
        const { storage } = await openCard();
        await saveContact();

        await pressButton('Edit emergency contact');
        await pressButton('Remove');

        expect(await storage.getAllKeys()).toEqual([]);
    });
});

describe('first steps', () => {
    it('expand on the card', async () => {
        await openCard('denied');

        await pressButton(/Altitude sickness/);

        expect(screen.getByText('If it gets worse, go down at least 500 m.')).toBeOnTheScreen();
    });

    it('link to their article', async () => {
        await openCard('denied');
        await pressButton(/Hypothermia/);

        await pressButton('Read the full guide');

        expect(screen.getByText(findTopic('hypothermia')!.introduction)).toBeOnTheScreen();
    });
});
