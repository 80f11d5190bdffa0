import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { chooseRoute, createServicesWithLocation, openGoogleMap } from '../../../test/mapHelpers';
import { mapCommands } from '../../../test/reactNativeMapsMock';
import { advanceTime, pressButton, pressTab } from '../../../test/renderApp';

const CENTER_BUTTON = 'Centre on my position';

async function returnToForeground() {
    const listeners = jest
        .mocked(AppState.addEventListener)
        .mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener('active')));
}

beforeEach(() => jest.clearAllMocks());

describe('the center button', () => {
    it('asks for the permission, then centers on the hiker', async () => {
        const { location } = await openGoogleMap();

        await pressButton(CENTER_BUTTON);

        const { lat, lon } = await location.getPosition();
        expect(mapCommands.animateCamera).toHaveBeenLastCalledWith({
            center: { latitude: lat, longitude: lon },
        });
    });

    it('offers the system settings when the permission is denied', async () => {
        const { location } = await openGoogleMap({
            services: createServicesWithLocation('denied'),
        });
        const openSettings = jest.spyOn(location, 'openSettings');

        await pressButton(CENTER_BUTTON);
        await pressButton('Open Settings');

        expect(openSettings).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['denied', 'Puncak can’t use your location'],
        ['off', 'Location is turned off'],
        ['approximate', 'Your position is approximate'],
        ['timeout', 'Couldn’t find your position'],
        ['granted', 'You’re away from this route'],
    ])('in state %s says "%s"', async (scenario, expected) => {
        await openGoogleMap({ services: createServicesWithLocation(scenario) });

        await pressButton(CENTER_BUTTON);
        await advanceTime();

        expect(screen.getByText(expected)).toBeOnTheScreen();
    });

    it('names the checkpoint at which the hiker stands', async () => {
        await openGoogleMap();
        await chooseRoute('Via Suwanting');

        await pressButton(CENTER_BUTTON);

        expect(screen.getByText(/^You’re at /)).toBeOnTheScreen();
    });
});

describe('location tracking', () => {
    it('does not prompt when the map opens', async () => {
        const services = createTestServices();
        const requestPermission = jest.spyOn(services.location, 'requestPermission');

        await openGoogleMap({ services });

        expect(requestPermission).not.toHaveBeenCalled();
    });

    it('stops when the screen loses focus', async () => {
        const services = createServicesWithLocation('granted');
        const stopWatching = jest.fn();
        jest.spyOn(services.location, 'watchPosition').mockReturnValue(stopWatching);
        await openGoogleMap({ services });

        await pressTab('Learn');

        expect(stopWatching).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['denied', 'granted', true],
        ['granted', 'denied', false],
    ])(
        'follows a change from %s to %s in the system settings',
        async (scenario, status, hasDot) => {
            const { location } = await openGoogleMap({
                services: createServicesWithLocation(scenario),
            });
            jest.spyOn(location, 'getStatus').mockResolvedValue(status);

            await returnToForeground();

            expect(screen.getByTestId('google-map')).toHaveProp('showsUserLocation', hasDot);
        },
    );
});
