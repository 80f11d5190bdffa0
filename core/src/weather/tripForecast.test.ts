import { buildHourlySeries } from './test/builders';
import { findHourAt, getForecastOpeningDate, getHoursInRange } from './tripForecast';

const parseWita = (localTime: string) => Date.parse(`${localTime}:00+08:00`);

function getHours(start: string, end: string) {
    return getHoursInRange(buildHourlySeries(), {
        startTimestamp: parseWita(start),
        endTimestamp: parseWita(end),
    });
}

describe('getForecastOpeningDate', () => {
    const now = parseWita('2027-07-10T00:30');

    it('returns null for the last hour of the 16th day', () => {
        expect(getForecastOpeningDate(parseWita('2027-07-25T23:00'), now, 'WITA')).toBeNull();
    });

    it('returns tomorrow for the first hour of the 17th day', () => {
        expect(getForecastOpeningDate(parseWita('2027-07-26T00:00'), now, 'WITA')).toBe(
            '2027-07-11',
        );
    });
});

describe('getHoursInRange', () => {
    it('includes the hours in which the range starts and ends', () => {
        const hours = getHours('2027-07-10T01:30', '2027-07-10T03:10');

        expect(hours.map((hour) => hour.temperatureC)).toEqual([3, 2, 5]);
    });

    it('excludes the hour that starts when the range ends', () => {
        expect(getHours('2027-07-10T00:00', '2027-07-10T02:00')).toHaveLength(2);
    });

    it('reads every variable of an hour', () => {
        expect(getHours('2027-07-10T02:00', '2027-07-10T03:00')).toEqual([
            {
                timestamp: parseWita('2027-07-10T02:00'),
                temperatureC: 2,
                feelsLikeC: -2,
                precipitationMm: 1,
                windSpeedKmh: 20,
                windGustKmh: 35,
                weatherCode: 61,
            },
        ]);
    });

    it('gives null values to the hours outside the series', () => {
        const hours = getHours('2027-07-09T23:00', '2027-07-10T05:00');

        expect(hours.map((hour) => hour.temperatureC)).toEqual([null, 4, 3, 2, 5, null]);
    });

    it('returns no hours for a range that ends before it starts', () => {
        expect(getHours('2027-07-10T03:00', '2027-07-10T01:00')).toEqual([]);
    });
});

describe('findHourAt', () => {
    const hours = getHours('2027-07-10T00:00', '2027-07-10T04:00');

    it('returns the hour that contains the timestamp', () => {
        expect(findHourAt(hours, parseWita('2027-07-10T02:59'))?.temperatureC).toBe(2);
    });

    it('returns undefined after the last hour', () => {
        expect(findHourAt(hours, parseWita('2027-07-10T04:00'))).toBeUndefined();
    });
});
