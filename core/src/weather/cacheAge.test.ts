import { HOUR_MS, MINUTE_MS } from '../time';
import { formatUpdatedLabel, isForecastFresh } from './cacheAge';

const FETCHED_AT = Date.parse('2027-07-10T18:00:00+08:00');

describe('isForecastFresh', () => {
    it.each([
        [0, true],
        [59, true],
        [60, false],
        [61, false],
    ])('at an age of %i minutes returns %s', (ageMinutes, expected) => {
        expect(isForecastFresh(FETCHED_AT, FETCHED_AT + ageMinutes * MINUTE_MS)).toBe(expected);
    });

    it('returns true when now is rounded down to the minute of the fetch', () => {
        expect(isForecastFresh(FETCHED_AT + 59_000, FETCHED_AT)).toBe(true);
    });

    it('returns false after the clock is set back', () => {
        expect(isForecastFresh(FETCHED_AT, FETCHED_AT - 10 * MINUTE_MS)).toBe(false);
    });
});

describe('formatUpdatedLabel', () => {
    it('gives only the time on the same day', () => {
        expect(formatUpdatedLabel(FETCHED_AT, FETCHED_AT + HOUR_MS, 'WITA')).toBe(
            'Updated 18:00 WITA',
        );
    });

    it('adds the date from midnight at the mountain', () => {
        expect(formatUpdatedLabel(FETCHED_AT, FETCHED_AT + 6 * HOUR_MS, 'WITA')).toBe(
            'Updated Sat 10 Jul, 18:00 WITA',
        );
    });
});
