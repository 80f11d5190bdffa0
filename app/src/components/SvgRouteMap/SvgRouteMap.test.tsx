import { ThemeProvider } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildRouteWithGap, getBundledRoute } from '../../../../core/src/route/test/routeBuilders';
import { lightTheme } from '../../theme';
import { SvgRouteMap } from './SvgRouteMap';

const POS_2 = /^Pos 2 Tengengean/;
const position = { lat: -8.36473, lon: 116.46574, accuracyM: 8, altitudeM: null, timestamp: 0 };

function createMap(props = {}) {
    return (
        <GestureHandlerRootView>
            <ThemeProvider value={lightTheme}>
                <SvgRouteMap
                    route={getBundledRoute('rinjani-sembalun')}
                    otherRoutes={[]}
                    position={null}
                    cursor={null}
                    padding={{ top: 100, bottom: 200 }}
                    {...props}
                />
            </ThemeProvider>
        </GestureHandlerRootView>
    );
}

async function renderMap(props = {}) {
    const ref = createRef();
    render(createMap({ ref, ...props }));
    fireEvent(screen.getByTestId('svg-map'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 760 } },
    });
    // Icons finish loading their font asynchronously.
    await act(async () => {});
    return ref.current;
}

function getCenter(name: RegExp | string) {
    const { left, top, width } = StyleSheet.flatten(screen.getByRole('img', { name }).props.style);
    return { x: left + width / 2, y: top + width / 2 };
}

function fireGesture(testId: string, start: object, end: object) {
    act(() =>
        fireGestureHandler(getByGestureTestId(testId), [
            { state: State.BEGAN, ...start },
            { state: State.ACTIVE, ...start },
            end,
        ]),
    );
}

function tapAt(point: object) {
    fireGesture('map-tap', point, { state: State.END, ...point });
}

function panRight(distance: number) {
    fireGesture('map-pan', { translationX: 0 }, { translationX: distance });
}

describe('SvgRouteMap', () => {
    it('draws the position dot at its coordinate', async () => {
        await renderMap({ position });

        expect(getCenter('Your position')).toEqual({
            x: expect.closeTo(getCenter(POS_2).x),
            y: expect.closeTo(getCenter(POS_2).y),
        });
    });

    it('draws no position dot without a position', async () => {
        await renderMap();

        expect(screen.queryByRole('img', { name: 'Your position' })).toBeNull();
    });

    it('dashes an overview line', async () => {
        await renderMap();

        expect(screen.getByTestId('route-line').props.strokeDasharray).toHaveLength(2);
    });

    it('draws a recorded track solid', async () => {
        await renderMap({ route: buildRouteWithGap() });

        expect(screen.getByTestId('route-line').props.strokeDasharray).toBeUndefined();
    });

    it('leaves the gap in a recorded track undrawn', async () => {
        await renderMap({ route: buildRouteWithGap() });

        expect(screen.getByTestId('route-line').props.d.match(/M/g)).toHaveLength(2);
    });

    it('shows the details of a tapped pin', async () => {
        await renderMap();

        tapAt(getCenter(POS_2));

        expect(screen.getByText('1,530 m · 6.0 km · Water')).toBeOnTheScreen();
    });

    it('hides the details after a tap away from every pin', async () => {
        await renderMap();
        tapAt(getCenter(POS_2));

        tapAt({ x: 10, y: 120 });

        expect(screen.queryByText('1,530 m · 6.0 km · Water')).toBeNull();
    });

    it('moves with a pan', async () => {
        await renderMap();
        const initialX = getCenter(POS_2).x;

        panRight(50);

        expect(getCenter(POS_2).x).toBeCloseTo(initialX + 50);
    });

    it('shortens the distance of the scale bar after a pinch', async () => {
        await renderMap();

        fireGesture('map-pinch', { scale: 1 }, { scale: 4 });

        expect(screen.getByRole('img', { name: /^North is up/ })).toHaveTextContent('N500 m');
    });

    it('returns to the whole route on fitRoute', async () => {
        const map = await renderMap();
        const fittedCenter = getCenter(POS_2);
        panRight(50);

        act(() => map.fitRoute());

        expect(getCenter(POS_2)).toEqual(fittedCenter);
    });

    it('fits a route again after another route was shown', async () => {
        await renderMap();
        const fittedCenter = getCenter(POS_2);
        panRight(50);

        screen.rerender(createMap({ route: getBundledRoute('prau-dieng') }));
        screen.rerender(createMap());

        expect(getCenter(POS_2)).toEqual(fittedCenter);
    });

    it('centers a coordinate between the header and the buttons', async () => {
        const map = await renderMap({ position });

        act(() => map.centerOn(position));

        expect(getCenter('Your position')).toEqual({ x: 195, y: 302 });
    });
});
