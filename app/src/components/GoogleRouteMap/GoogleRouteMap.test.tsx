import { routes } from '@puncak/core';
import { ThemeProvider } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildRouteWithGap, getBundledRoute } from '../../../../core/src/route/test/routeBuilders';
import {
    finishLoadingGoogleMap,
    getDrawnRouteLines,
    getVisibleMarkers,
    layOut,
} from '../../../test/mapHelpers';
import { mapCommands } from '../../../test/reactNativeMapsMock';
import { lightColors, lightTheme } from '../../theme';
import { GoogleRouteMap } from './GoogleRouteMap';

const padding = { top: 100, bottom: 240 };

function createMap(route = getBundledRoute('rinjani-sembalun')) {
    const otherRoutes = routes.filter(
        (other) => other.mountainId === route.mountainId && other !== route,
    );
    return (
        <ThemeProvider value={lightTheme}>
            <GoogleRouteMap
                route={route}
                otherRoutes={otherRoutes}
                position={null}
                cursor={null}
                padding={padding}
            />
        </ThemeProvider>
    );
}

async function renderReadyMap(route?) {
    render(createMap(route));
    await finishLoadingGoogleMap();
}

function findPolylines(strokeColor: string) {
    return screen
        .getAllByTestId('google-polyline')
        .filter(({ props }) => props.strokeColor === strokeColor);
}

beforeEach(() => jest.clearAllMocks());

describe('GoogleRouteMap', () => {
    it('uses the Google provider with terrain', () => {
        render(createMap());

        expect(screen.getByTestId('google-map').props).toMatchObject({
            provider: 'google',
            mapType: 'terrain',
        });
    });

    it('sets no mapPadding between layout and ready', () => {
        render(createMap());

        layOut('google-map');

        expect(screen.getByTestId('google-map').props.mapPadding).toBeUndefined();
    });

    it('pads the ready map so that the logo clears the panel', async () => {
        await renderReadyMap();

        expect(screen.getByTestId('google-map').props.mapPadding).toMatchObject(padding);
    });

    it('does not fit before it is ready', () => {
        render(createMap());

        layOut('google-map');

        expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
    });

    it('does not fit before it is laid out', () => {
        render(createMap());

        fireEvent(screen.getByTestId('google-map'), 'mapReady');

        expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
    });

    it('fits the corners of the route once ready and laid out', async () => {
        await renderReadyMap();

        expect(mapCommands.fitToCoordinates.mock.lastCall[0]).toEqual([
            { latitude: expect.closeTo(-8.4117, 5), longitude: expect.closeTo(116.44265, 5) },
            { latitude: expect.closeTo(-8.34006, 5), longitude: expect.closeTo(116.50095, 5) },
        ]);
    });

    it('leaves half of a small uncovered area for the fit', async () => {
        await renderReadyMap();

        layOut('google-map', { width: 360, height: 440 });

        expect(mapCommands.fitToCoordinates.mock.lastCall[1].edgePadding).toMatchObject({
            top: 25,
            bottom: 25,
        });
    });

    it('keeps the same native children across all bundled routes', async () => {
        await renderReadyMap();
        const initialChildren = screen.getAllByTestId(/^google-(marker|polyline)$/);

        const changedRoutes = routes.filter((route) => {
            screen.rerender(createMap(route));
            const children = screen.getAllByTestId(/^google-(marker|polyline)$/);
            return (
                children.length !== initialChildren.length ||
                children.some((child, index) => child !== initialChildren[index])
            );
        });

        expect(changedRoutes.map(({ id }) => id)).toEqual([]);
    });

    it('draws the other routes of the mountain in gray', async () => {
        await renderReadyMap(getBundledRoute('merbabu-selo'));

        expect(findPolylines(lightColors.outline)).toHaveLength(3);
    });

    it('gives a pin its elevation, distance and water', async () => {
        await renderReadyMap();

        expect(getVisibleMarkers()[3]).toMatchObject({
            title: 'Pos 2 Tengengean',
            description: '1,530 m · 6.0 km · Water',
            tracksViewChanges: false,
        });
    });

    it('dashes an overview line', async () => {
        await renderReadyMap();

        expect(findPolylines(lightColors.routeLine)[0].props.lineDashPattern).toHaveLength(2);
    });

    it('draws a recorded track solid', async () => {
        await renderReadyMap(buildRouteWithGap());

        expect(findPolylines(lightColors.routeLine)[0].props.lineDashPattern).toBeUndefined();
    });

    it('draws a track with a gap as two lines', async () => {
        const route = buildRouteWithGap();

        await renderReadyMap(route);

        expect(getDrawnRouteLines()).toEqual([route.path.slice(0, 2), route.path.slice(2)]);
    });
});
