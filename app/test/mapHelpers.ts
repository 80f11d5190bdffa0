import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocationService } from '../../dev/services/fakeLocation';
import { createTestServices } from './createTestServices';
import { advanceTime, pressButton, pressControl, pressTab, renderApp, typeText } from './renderApp';
import { GoogleRouteMap } from '../src/components/GoogleRouteMap/GoogleRouteMap';
import { lightColors } from '../src/theme';

export function layOut(testId: string, layout = { width: 390, height: 760 }) {
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}

export function createServicesWithLocation(scenario: string) {
    return createTestServices({ location: createFakeLocationService(scenario) });
}

export async function finishLoadingGoogleMap() {
    layOut('google-map');
    fireEvent(screen.getByTestId('google-map'), 'mapReady');
    await advanceTime(0);
}

/** Opens the Map tab with a Google map that is not ready yet. */
export async function openLoadingGoogleMap(options = {}) {
    const services = await renderApp({ mapComponent: GoogleRouteMap, ...options });
    await pressTab('Map');
    return services;
}

export async function openGoogleMap(options = {}) {
    const services = await openLoadingGoogleMap(options);
    await finishLoadingGoogleMap();
    return services;
}

/** Opens the Map tab in a build without a Maps key. */
export async function openSvgMap(options = {}) {
    await renderApp(options);
    await pressTab('Map');
    layOut('svg-map');
}

export async function chooseRoute(routeName: string) {
    await pressButton(/^Choose a route/);
    await typeText('Mountain or route', routeName);
    await pressControl('radio', new RegExp(`^${routeName}`));
}

/** The `[lat, lon]` pairs of each line that is drawn in the selected route's color. */
export function getDrawnRouteLines() {
    return screen
        .getAllByTestId('google-polyline')
        .filter(({ props }) => props.strokeColor === lightColors.routeLine)
        .map(({ props }) =>
            props.coordinates.map(({ latitude, longitude }) => [latitude, longitude]),
        );
}

export function getVisibleMarkers() {
    return screen
        .getAllByTestId('google-marker')
        .map(({ props }) => props)
        .filter(({ opacity }) => opacity === 1);
}
