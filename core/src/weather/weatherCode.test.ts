import { describeWeatherCode, isHeavyRain, isThunderstorm } from './weatherCode';

const ALL_CODES = Array.from({ length: 101 }, (_, code) => code);

describe('describeWeatherCode', () => {
    it('describes code 0 as clear', () => {
        expect(describeWeatherCode(0)).toEqual({ condition: 'clear', label: 'Clear' });
    });

    it.each([null, 4, -1, 100])('describes code %s as unknown', (code) => {
        expect(describeWeatherCode(code).condition).toBe('unknown');
    });

    it('describes every code that Open-Meteo documents', () => {
        const knownCodes = ALL_CODES.filter(
            (code) => describeWeatherCode(code).condition !== 'unknown',
        );

        expect(knownCodes.join(' ')).toBe(
            '0 1 2 3 45 48 51 53 55 56 57 61 63 65 66 67 71 73 75 77 80 81 82 85 86 95 96 97 98 99',
        );
    });
});

describe('isThunderstorm', () => {
    it('matches codes 95 to 99 only', () => {
        expect([null, ...ALL_CODES].filter(isThunderstorm)).toEqual([95, 96, 97, 98, 99]);
    });
});

describe('isHeavyRain', () => {
    it('matches heavy rain, heavy freezing rain and violent showers only', () => {
        expect([null, ...ALL_CODES].filter(isHeavyRain)).toEqual([65, 67, 82]);
    });
});
