import { formatDistance } from './distance';

describe('formatDistance', () => {
    it.each([
        [847, '850 m'],
        [996, '1 km'],
        [2440, '2.4 km'],
        [5000, '5 km'],
        [412_300, '412 km'],
    ])('formats %d meters as "%s"', (meters, expected) => {
        expect(formatDistance(meters)).toBe(expected);
    });
});
