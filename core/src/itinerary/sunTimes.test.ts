import { getMountain } from '../content';
import { MINUTE_MS } from '../time';
import { calculateSunTimes, countDarkMinutes } from './sunTimes';

const RINJANI = { lat: -8.411, lon: 116.458, date: '2027-07-10' };

function getErrorMinutes(actual: Date, expected: string): number {
    return Math.abs(actual.getTime() - Date.parse(expected)) / MINUTE_MS;
}

it('puts sunrise on Rinjani on 10 July within 3 minutes of 06:30 WITA', () => {
    const { sunrise } = calculateSunTimes(RINJANI);

    expect(getErrorMinutes(sunrise, '2027-07-10T06:30+08:00')).toBeLessThanOrEqual(3);
});

it('puts sunset on Rinjani on 10 July within 3 minutes of 18:09 WITA', () => {
    const { sunset } = calculateSunTimes(RINJANI);

    expect(getErrorMinutes(sunset, '2027-07-10T18:09+08:00')).toBeLessThanOrEqual(3);
});

it('throws for a latitude in polar night', () => {
    expect(() => calculateSunTimes({ ...RINJANI, lat: -85 })).toThrow('lat -85 has no sunrise');
});

it('counts the darkness of a whole night across midnight', () => {
    const start = Date.parse('2027-07-10T12:00+08:00');
    const end = Date.parse('2027-07-11T12:00+08:00');

    expect(countDarkMinutes(getMountain('rinjani'), start, end)).toBe(741);
});
