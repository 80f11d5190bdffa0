import { routes, type LatLon } from '../content';
import { measureDistanceM } from './distance';
import {
    calculateBounds,
    fitCamera,
    panCamera,
    projectLine,
    projectToScreen,
    zoomCamera,
    type MapCamera,
} from './mapCamera';
import { getRouteBounds } from './mapPins';

const frame = { x: 20, y: 90, width: 340, height: 420 };
const margin = { x: 20, y: 10 };
const camera: MapCamera = {
    center: { lat: -8.4, lon: 116.4 },
    anchor: { x: 200, y: 300 },
    metersPerPixel: 10,
};

describe('calculateBounds', () => {
    it('throws for an empty list', () => {
        expect(() => calculateBounds([])).toThrow('coordinates must hold at least 1');
    });
});

describe('fitCamera', () => {
    it('keeps every checkpoint of every bundled route inside the frame', () => {
        const outsidePoints = routes
            .flatMap((route) =>
                projectLine(route.path, fitCamera(getRouteBounds(route), frame, margin)),
            )
            .filter(({ x, y }) => x < 39.99 || x > 340.01 || y < 99.99 || y > 500.01);

        expect(outsidePoints).toEqual([]);
    });

    it('fills the height of the frame with a north-south route', () => {
        const north = { lat: -8.4, lon: 116.4 };
        const bounds = calculateBounds([north, { lat: -8.45, lon: 116.4 }]);

        expect(projectToScreen(north, fitCamera(bounds, frame, margin))).toEqual({
            x: 190,
            y: expect.closeTo(100),
        });
    });

    it('uses the maximum zoom for a single coordinate', () => {
        expect(fitCamera(calculateBounds([camera.center]), frame, margin).metersPerPixel).toBe(0.5);
    });
});

describe('projectToScreen', () => {
    it('preserves ground distance at a high latitude', () => {
        const center = { lat: 60, lon: 10 };
        const target = { lat: 60.01, lon: 10.03 };

        const { x, y } = projectToScreen(target, { ...camera, center });

        expect(Math.hypot(x - 200, y - 300) * 10).toBeCloseTo(measureDistanceM(center, target), 0);
    });
});

describe('projectLine', () => {
    it('reduces a line that is 1 px long to its two ends', () => {
        const line = Array.from({ length: 1000 }, (_, index): LatLon => [
            -8.4 - index * 1e-7,
            116.4,
        ]);

        expect(projectLine(line, camera)).toHaveLength(2);
    });
});

describe('panCamera', () => {
    it('moves the content by the delta', () => {
        const panned = panCamera(camera, { x: 15, y: -20 });

        expect(projectToScreen(camera.center, panned)).toEqual({ x: 215, y: 280 });
    });
});

describe('zoomCamera', () => {
    it.each([2, 1000])('keeps the focus stationary at factor %d', (factor) => {
        const coordinate = { lat: -8.41, lon: 116.39 };
        const focus = projectToScreen(coordinate, camera);

        expect(projectToScreen(coordinate, zoomCamera(camera, factor, focus))).toEqual({
            x: expect.closeTo(focus.x),
            y: expect.closeTo(focus.y),
        });
    });

    it('stops zooming out at 2,000 m per pixel', () => {
        expect(zoomCamera(camera, 1e-9, camera.anchor).metersPerPixel).toBe(2000);
    });
});
