import { screen } from '@testing-library/react-native';
import { getBundledRoute } from '../../../../core/src/route/test/routeBuilders';
import { buildTrip } from '../../../test/buildTrip';
import {
    chooseRoute,
    createServicesWithLocation,
    getDrawnRouteLines,
    getVisibleMarkers,
    openGoogleMap,
} from '../../../test/mapHelpers';
import { mapCommands } from '../../../test/reactNativeMapsMock';
import { pressButton, pressTab, restartApp, typeText } from '../../../test/renderApp';

function getShownRouteName(): string {
    return screen
        .getByRole('button', { name: /^Choose a route/ })
        .props.accessibilityLabel.split('Showing ')[1];
}

describe('choosing a route', () => {
    it('acceptance check 8: changes the polyline, distance and time', async () => {
        await openGoogleMap();

        await chooseRoute('Via Selo');

        expect(getDrawnRouteLines()).toEqual([getBundledRoute('merbabu-selo').path]);
        expect(screen.getByText('Distance 5.5 km · Est. time 8:15')).toBeOnTheScreen();
    });

    it('keeps line, pins, camera and panel in agreement over Rinjani, Prau, Rinjani', async () => {
        const rinjani = getBundledRoute('rinjani-sembalun');
        await openGoogleMap();
        const rinjaniFit = mapCommands.fitToCoordinates.mock.lastCall;
        await chooseRoute('Via Dieng');
        expect(mapCommands.fitToCoordinates.mock.lastCall).not.toEqual(rinjaniFit);

        await chooseRoute('Via Sembalun');

        expect(getDrawnRouteLines()).toEqual([rinjani.path]);
        expect(getVisibleMarkers().map(({ title }) => title)).toEqual(
            rinjani.checkpoints.map(({ name }) => name),
        );
        expect(mapCommands.fitToCoordinates.mock.lastCall).toEqual(rinjaniFit);
        expect(screen.getByText('Distance 14.0 km · Est. time 12:00')).toBeOnTheScreen();
    });

    it('lists all 41 bundled routes', async () => {
        await openGoogleMap();

        await pressButton(/^Choose a route/);

        expect(screen.getAllByRole('radio')).toHaveLength(41);
    });

    it('marks the current route in the list', async () => {
        await openGoogleMap();

        await pressButton(/^Choose a route/);

        expect(screen.getByRole('radio', { name: /^Via Sembalun/ })).toBeChecked();
    });

    it('says what to try when the filter matches nothing', async () => {
        await openGoogleMap();
        await pressButton(/^Choose a route/);

        await typeText('Mountain or route', 'everest');

        expect(screen.getByText(/^No route matches/)).toBeOnTheScreen();
    });
});

describe('the route that the tab opens', () => {
    it('is the route of the next trip', async () => {
        await openGoogleMap({ trips: [buildTrip()] });

        expect(getShownRouteName()).toBe('Prau, Via Patak Banteng');
    });

    it('is the chosen route after switching tabs', async () => {
        await openGoogleMap({ trips: [buildTrip()] });
        await chooseRoute('Via Selo');

        await pressTab('Learn');
        await pressTab('Map');

        expect(getShownRouteName()).toBe('Merbabu, Via Selo');
    });

    it('is the unchanged route of the trip after a restart', async () => {
        const services = await openGoogleMap({ trips: [buildTrip()] });
        await chooseRoute('Via Selo');

        await restartApp(services);
        await pressTab('Map');

        expect(getShownRouteName()).toBe('Prau, Via Patak Banteng');
    });

    it('is the last viewed route after a restart without trips', async () => {
        const services = await openGoogleMap();
        await chooseRoute('Via Selo');

        await restartApp(services);
        await pressTab('Map');

        expect(getShownRouteName()).toBe('Merbabu, Via Selo');
    });

    it('is the default route when the route of the trip no longer exists', async () => {
        await openGoogleMap({ trips: [buildTrip({ routeId: 'prau-removed' })] });

        expect(getShownRouteName()).toBe('Rinjani, Via Sembalun');
    });
});

describe('with location denied', () => {
    it('acceptance check 10: shows the route without a user dot', async () => {
        await openGoogleMap({ services: createServicesWithLocation('denied') });

        expect(getDrawnRouteLines()).toEqual([getBundledRoute('rinjani-sembalun').path]);
        expect(screen.getByTestId('google-map')).toHaveProp('showsUserLocation', false);
    });
});
