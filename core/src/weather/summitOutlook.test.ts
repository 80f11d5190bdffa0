import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getSummitOutlook } from './summitOutlook';
import { buildSummitWeather } from './test/builders';

const FETCHED_AT = Date.parse('2027-07-10T18:00:00+08:00');

function getOutlookAtAge(ageMs: number) {
    const forecast = { weather: buildSummitWeather(), fetchedAt: FETCHED_AT };
    const { current, days } = getSummitOutlook(forecast, FETCHED_AT + ageMs, 'WITA');
    return { current, dates: days.map(({ date }) => date) };
}

describe('getSummitOutlook', () => {
    it('keeps the current conditions for 59 minutes', () => {
        expect(getOutlookAtAge(59 * MINUTE_MS).current?.temperatureC).toBe(6.4);
    });

    it('lists the three days after today while the forecast is fresh', () => {
        expect(getOutlookAtAge(0).dates).toEqual(['2027-07-11', '2027-07-12', '2027-07-13']);
    });

    it('drops the current conditions after 61 minutes', () => {
        expect(getOutlookAtAge(61 * MINUTE_MS).current).toBeNull();
    });

    it('starts the days at today once the current conditions are dropped', () => {
        expect(getOutlookAtAge(2 * HOUR_MS).dates[0]).toBe('2027-07-10');
    });

    it('drops the days that have passed after 36 hours', () => {
        expect(getOutlookAtAge(36 * HOUR_MS).dates).toEqual(['2027-07-12', '2027-07-13']);
    });

    it('has no days after the last one has passed', () => {
        expect(getOutlookAtAge(4 * DAY_MS).dates).toEqual([]);
    });

    it('drops the current conditions after the clock is set back', () => {
        expect(getOutlookAtAge(-HOUR_MS).current).toBeNull();
    });
});
