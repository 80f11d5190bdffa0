import { screen } from '@testing-library/react-native';
import { createServicesWithLocation } from '../../../test/mapHelpers';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openSettings(scenario: string) {
    const services = await renderApp({ services: createServicesWithLocation(scenario) });
    await pressButton('Settings');
    return services;
}

describe('LocationSection', () => {
    it.each([
        ['undetermined', 'Not asked yet'],
        ['granted', 'Allowed'],
        ['approximate', 'Approximate'],
        ['denied', 'Not allowed'],
        ['off', 'Turned off'],
    ])('shows state %s as "%s"', async (scenario, expected) => {
        await openSettings(scenario);

        expect(screen.getByText(expected)).toBeOnTheScreen();
    });

    it('shows the new status after the permission is granted', async () => {
        await openSettings('undetermined');

        await pressButton('Allow location');

        expect(screen.getByText('Allowed')).toBeOnTheScreen();
    });

    it('opens the system settings after a denial', async () => {
        const { location } = await openSettings('denied');
        jest.spyOn(location, 'openSettings');

        await pressButton('Open Settings');

        expect(location.openSettings).toHaveBeenCalledTimes(1);
    });
});
