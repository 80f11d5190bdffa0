import { formatDuration } from '../time';
import { estimateHikingMinutes, estimatePlanningMinutes } from './hikingTime';

describe('estimateHikingMinutes', () => {
    it('returns estMinutes when the route has it', () => {
        expect(estimateHikingMinutes({ distanceKm: 8, gainM: 1000, estMinutes: 333 })).toBe(333);
    });

    it('returns 220 for 8 km and 1,000 m without estMinutes', () => {
        expect(estimateHikingMinutes({ distanceKm: 8, gainM: 1000, estMinutes: null })).toBe(220);
    });

    it('rounds a calculated 118 minutes to 2:00', () => {
        const minutes = estimateHikingMinutes({ distanceKm: 4, gainM: 580, estMinutes: null });

        expect(formatDuration(minutes)).toBe('2:00');
    });
});

describe('estimatePlanningMinutes', () => {
    it('returns estMinutes when the route has it', () => {
        expect(estimatePlanningMinutes({ distanceKm: 8, gainM: 1000, estMinutes: 300 })).toBe(300);
    });

    it('returns 1.5 times the formula without estMinutes', () => {
        expect(estimatePlanningMinutes({ distanceKm: 8, gainM: 1000, estMinutes: null })).toBe(330);
    });
});
