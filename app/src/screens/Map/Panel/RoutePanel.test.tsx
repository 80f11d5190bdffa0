import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildRouteWithGap } from '../../../../../core/src/route/test/routeBuilders';
import { chooseRoute, getVisibleMarkers, layOut, openGoogleMap } from '../../../../test/mapHelpers';
import { advanceTime, pressButton } from '../../../../test/renderApp';
import { routeImported } from '../../../store/importedRoutes/importedRoutes.slice';
import { routeViewed } from '../../../store/map/map.slice';

/** The plot inside a profile of this width is 1,401 px wide: 100 px per km of Sembalun. */
const PROFILE_LAYOUT = { width: 1415, height: 90 };

async function openImportedRoute(overrides = {}) {
    const importAction = routeImported({ ...buildRouteWithGap(), ...overrides });
    await openGoogleMap({ actions: [importAction, routeViewed(importAction.payload.id)] });
}

function getCursorCoordinate() {
    return getVisibleMarkers().find(({ identifier }) => identifier === 'cursor')?.coordinate;
}

describe('the summary', () => {
    it('acceptance check 9: shows 3:40 for 8 km and 1,000 m without estMinutes', async () => {
        await openImportedRoute({ distanceKm: 8, gainM: 1000 });

        expect(screen.getByText('Distance 8.0 km · Est. time 3:40')).toBeOnTheScreen();
    });

    it('adds the planning time under a calculated estimate', async () => {
        await openImportedRoute({ distanceKm: 8, gainM: 1000 });

        expect(screen.getByText('Allow about 5:30 with breaks')).toBeOnTheScreen();
    });

    it('shows the elevation gain', async () => {
        await openGoogleMap();

        expect(screen.getByText('2,870 m gain')).toBeOnTheScreen();
    });

    it('shows an unknown gain, not 0 m, for a track without elevation', async () => {
        await openImportedRoute();

        expect(screen.getByText('Gain unknown')).toBeOnTheScreen();
    });

    it('shows the gain that the hiker entered for a track without elevation', async () => {
        await openImportedRoute({ gainM: 1000 });

        expect(screen.getByText('1,000 m gain')).toBeOnTheScreen();
    });

    it('warns that an overview line is not the trail', async () => {
        await openGoogleMap();

        expect(screen.getByText('Overview line, not the exact trail')).toBeOnTheScreen();
    });

    it('credits a recorded track', async () => {
        await openImportedRoute();

        expect(screen.getByText('Recorded track · Recorded by Sari')).toBeOnTheScreen();
    });
});

describe('the elevation profile', () => {
    it('moves the map marker to the dragged distance', async () => {
        await openGoogleMap();
        layOut('elevation-profile', PROFILE_LAYOUT);
        await advanceTime(0);

        act(() =>
            fireGestureHandler(getByGestureTestId('profile-drag'), [
                { state: State.BEGAN, x: 7 },
                { state: State.ACTIVE, x: 100 },
                { x: 457 },
            ]),
        );

        expect(getCursorCoordinate()).toEqual({
            latitude: expect.closeTo(-8.36155, 5),
            longitude: expect.closeTo(116.47566, 5),
        });
    });

    it('steps by a tenth of the route for a screen reader', async () => {
        await openGoogleMap();

        fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });

        expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '1.4 km · 1,107 m' });
    });
});

describe('the checkpoint list', () => {
    it('shows time, elevation, distance and water', async () => {
        await openGoogleMap();

        await pressButton('Show checkpoints');

        expect(screen.getByRole('button', { name: /Pos 2 Tengengean/ })).toHaveTextContent(
            /^3:35Pos 2 Tengengean1,530 m · 6.0 km · Water/,
        );
    });

    it('moves the map marker to a tapped checkpoint', async () => {
        await openGoogleMap();
        await pressButton('Show checkpoints');

        await pressButton(/Pos 2 Tengengean/);

        expect(getCursorCoordinate()).toEqual({ latitude: -8.36473, longitude: 116.46574 });
    });

    it('removes the map marker when the route changes', async () => {
        await openGoogleMap();
        await pressButton('Show checkpoints');
        await pressButton(/Pos 2 Tengengean/);

        await chooseRoute('Via Selo');

        expect(getCursorCoordinate()).toBeUndefined();
    });
});
