import { MINUTE_MS } from '../time';
import { buildItinerary, getReturnDate } from './buildItinerary';
import {
    buildImportedInput,
    buildInput,
    formatTime,
    listNightNames,
} from './test/itineraryBuilders';
import { estimateDescentMinutes } from './waypoints';

describe('Prau for sunrise', () => {
    const itinerary = buildItinerary(buildInput('prau-patak-banteng', { isSunriseArrival: true }));
    const day = itinerary.days[0]!;

    it('arrives 15 minutes before sunrise', () => {
        expect(day.sunriseTimestamp - itinerary.topTimestamp).toBe(15 * MINUTE_MS);
    });

    it('starts on the trip date', () => {
        expect(formatTime(itinerary, itinerary.startTimestamp)).toBe('Sat 10 Jul, 03:09');
    });

    it('counts the ascent as darkness, but not the stop at the top', () => {
        expect(day.darkMinutes).toBe(150);
    });

    it('stops at the top for 30 minutes', () => {
        expect(day.topStop!.departureTimestamp - itinerary.topTimestamp).toBe(30 * MINUTE_MS);
    });
});

describe('Rinjani over three days', () => {
    const input = buildInput('rinjani-sembalun');
    const itinerary = buildItinerary(input);

    it('spends both nights at Plawangan', () => {
        expect(listNightNames(itinerary)).toEqual(['Plawangan Sembalun', 'Plawangan Sembalun']);
    });

    it('reaches the summit before sunrise on the second day', () => {
        expect(formatTime(itinerary, itinerary.topTimestamp)).toBe('Sun 11 Jul, 06:15');
    });

    it('returns on the third day', () => {
        expect(getReturnDate(input)).toBe('2027-07-12');
    });
});

describe('a plan that crosses midnight', () => {
    it('leaves late on the trip date for the next sunrise', () => {
        const schedule = { isSunriseArrival: true, overnightStops: [] };
        const itinerary = buildItinerary(buildInput('lawu-cemoro-sewu', schedule));

        expect([
            formatTime(itinerary, itinerary.startTimestamp),
            formatTime(itinerary, itinerary.topTimestamp),
        ]).toEqual(['Sat 10 Jul, 23:05', 'Sun 11 Jul, 05:35']);
    });

    it('takes the turnaround from the date at the top', () => {
        const itinerary = buildItinerary(buildInput('prau-wates', { startMinutes: [23 * 60] }));
        const { turnaroundTimestamp } = itinerary.days[0]!.topStop!;

        expect(formatTime(itinerary, turnaroundTimestamp)).toBe('Sun 11 Jul, 12:00');
    });

    it('returns on the next date', () => {
        const input = buildInput('prau-dieng', { startMinutes: [22 * 60] });

        expect(getReturnDate(input)).toBe('2027-07-11');
    });

    it.each([
        [23 * 60, 'Sat 10 Jul, 23:00'],
        [15 * 60, 'Sun 11 Jul, 15:00'],
    ])('starts day 2 at minute %i on %s, after the first sunset', (startMinute, expected) => {
        const itinerary = buildItinerary(
            buildInput('prau-patak-banteng', {
                overnightStops: [{ waypointIndex: 4, checkpointName: 'Sunrise Camp' }],
                startMinutes: [null, startMinute],
                isSunriseArrival: false,
            }),
        );

        expect(formatTime(itinerary, itinerary.days[1]!.startTimestamp)).toBe(expected);
    });
});

describe('walking times', () => {
    it('takes DIN 33466 plus 20% for the descent', () => {
        const { route } = buildImportedInput({ distanceKm: 8, gainM: 1000 });

        expect(estimateDescentMinutes(route)).toBe(215);
    });

    it('takes at least 0.6 of the planning time for the descent', () => {
        expect(estimateDescentMinutes(buildInput('kerinci-kersik-tuo').route)).toBe(432);
    });

    it('takes 1.25 times as long at the slow pace', () => {
        const { top } = buildItinerary(buildInput('ciremai-apuy', { pace: 'slow' }));

        expect(top.walkingMinutes).toBe(450);
    });

    it('sets the turnaround before noon when the descent needs the daylight', () => {
        const day = buildItinerary(buildInput('ciremai-linggarjati')).days[1]!;
        const descentMs = day.endTimestamp - day.topStop!.departureTimestamp;

        expect(day.topStop!.turnaroundTimestamp + descentMs).toBe(
            day.sunsetTimestamp - 30 * MINUTE_MS,
        );
    });
});

describe('water', () => {
    it.each([
        ['half a litre an hour plus a reserve on a day hike', 'andong-sawit', 3],
        ['the night and the next day for a camp without water', 'merbabu-selo', 9],
        ['only the first day for a camp with water', 'gede-cibodas', 4],
    ])('carries %s', (_, routeId, expectedLiters) => {
        expect(buildItinerary(buildInput(routeId)).days[0]!.waterLiters).toBe(expectedLiters);
    });
});

describe('a reported access limit', () => {
    it('ends the route by default', () => {
        const { top } = buildItinerary(buildInput('semeru-ranu-pani'));

        expect(top.checkpoint.name).toBe('Ranu Kumbolo');
    });

    it('is lifted once the hiker confirms access', () => {
        const { top } = buildItinerary(buildInput('semeru-ranu-pani', { isAccessConfirmed: true }));

        expect(top.checkpoint.name).toBe('Puncak Mahameru');
    });
});

describe('a stored schedule that does not fit its route', () => {
    const toStop = (waypointIndex: number, checkpointName: string) => ({
        waypointIndex,
        checkpointName,
    });

    it.each([
        ['an index beyond the route', { overnightStops: [toStop(99, 'Sunrise Camp')] }],
        ['a renamed checkpoint', { overnightStops: [toStop(4, 'Old name')] }],
        ['a summit night', { overnightStops: [toStop(5, 'Puncak Prau (south top)')] }],
        ['unordered stops', { overnightStops: [6, 4].map((i) => toStop(i, 'Sunrise Camp')) }],
        ['more start times than days', { startMinutes: [60, 120] }],
    ])('falls back to the default for %s', (_, schedule) => {
        expect(buildItinerary(buildInput('prau-patak-banteng', schedule))).toEqual(
            buildItinerary(buildInput('prau-patak-banteng')),
        );
    });
});

describe('an imported route', () => {
    it('is planned from two checkpoints without elevation', () => {
        const itinerary = buildItinerary(buildImportedInput({ distanceKm: 8 }));

        expect(formatTime(itinerary, itinerary.endTimestamp)).toBe('Sat 10 Jul, 12:55');
    });

    it('has no nights without a camp or post, however long it is', () => {
        expect(buildItinerary(buildImportedInput({ distanceKm: 120 })).nights).toEqual([]);
    });
});
