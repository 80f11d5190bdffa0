import { routes } from '../content';
import { DEFAULT_TRIP_SCHEDULE } from '../itinerary';
import { isTripPast, validateTripDate } from './tripDates';

const JAKARTA_00_30 = Date.parse('2027-07-10T00:30:00+07:00');

function setDeviceUtcOffset(hours) {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);
}

afterEach(() => jest.restoreAllMocks());

describe('validateTripDate', () => {
    it('accepts today just after midnight in Jakarta', () => {
        setDeviceUtcOffset(7);

        expect(validateTripDate('2027-07-10', 'prau', JAKARTA_00_30)).toBeNull();
    });

    it('refuses yesterday just after midnight in Jakarta', () => {
        setDeviceUtcOffset(7);

        expect(validateTripDate('2027-07-09', 'prau', JAKARTA_00_30)).toMatch(/has passed/);
    });

    it('accepts a date that has ended only at the mountain', () => {
        setDeviceUtcOffset(-7);

        expect(validateTripDate('2027-07-09', 'prau', JAKARTA_00_30)).toBeNull();
    });

    it('accepts a date that has ended only on the device', () => {
        setDeviceUtcOffset(12);

        expect(
            validateTripDate('2027-07-09', 'prau', Date.parse('2027-07-09T22:00+07:00')),
        ).toBeNull();
    });
});

describe('isTripPast', () => {
    const trip = {
        mountainId: 'rinjani',
        routeId: 'rinjani-sembalun',
        date: '2027-07-10',
        schedule: DEFAULT_TRIP_SCHEDULE,
    };

    beforeEach(() => setDeviceUtcOffset(8));

    it('is false on the second day of a multi-day trip', () => {
        expect(isTripPast(trip, routes, Date.parse('2027-07-11T12:00+08:00'))).toBe(false);
    });

    it('is true after the return day', () => {
        expect(isTripPast(trip, routes, Date.parse('2027-07-13T00:01+08:00'))).toBe(true);
    });

    it('is true on the day after departure when the route is missing', () => {
        expect(isTripPast(trip, [], Date.parse('2027-07-11T12:00+08:00'))).toBe(true);
    });
});
