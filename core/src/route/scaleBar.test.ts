import { chooseScaleBar } from './scaleBar';

describe('chooseScaleBar', () => {
    it.each([
        [0.5, 50, 100],
        [4, 200, 50],
        [10, 1000, 100],
        [12.5, 1000, 80],
        [80, 5000, 62.5],
    ])('at %d m per pixel returns %d m over %d px', (metersPerPixel, distanceM, widthPx) => {
        expect(chooseScaleBar(metersPerPixel, 100)).toEqual({ distanceM, widthPx });
    });
});
