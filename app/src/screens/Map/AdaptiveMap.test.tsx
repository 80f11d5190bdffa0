import { act, screen } from '@testing-library/react-native';
import { openGoogleMap, openLoadingGoogleMap, openSvgMap } from '../../../test/mapHelpers';
import { advanceTime, pressTab } from '../../../test/renderApp';

const UNAVAILABLE_NOTICE = 'Terrain unavailable. Showing the route only';

describe('AdaptiveMap', () => {
    it('shows the SVG map with a notice in a build without a Maps key', async () => {
        await openSvgMap();

        expect(screen.getByText(UNAVAILABLE_NOTICE)).toBeOnTheScreen();
    });

    it('replaces the Google map when the network is lost', async () => {
        const { network } = await openGoogleMap();

        act(() => network.setOffline(true));

        expect(screen.getByText('You’re offline. Showing the route only')).toBeOnTheScreen();
        expect(screen.queryByTestId('google-map')).toBeNull();
    });

    it('returns to the Google map with the network', async () => {
        const { network } = await openGoogleMap();
        act(() => network.setOffline(true));

        act(() => network.setOffline(false));

        expect(screen.getByTestId('google-map')).toBeOnTheScreen();
    });

    it('replaces a Google map that is not ready after 6 s', async () => {
        await openLoadingGoogleMap();

        await advanceTime(6000);

        expect(screen.getByText(UNAVAILABLE_NOTICE)).toBeOnTheScreen();
    });

    it('keeps a Google map that became ready in time', async () => {
        await openGoogleMap();

        await advanceTime(6000);

        expect(screen.getByTestId('google-map')).toBeOnTheScreen();
    });

    it('unmounts the Google map while the tab is not focused', async () => {
        await openGoogleMap();

        await pressTab('Learn');

        expect(screen.queryByTestId('google-map', { includeHiddenElements: true })).toBeNull();
    });
});
