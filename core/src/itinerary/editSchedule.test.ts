import * as v from 'valibot';
import { buildItinerary } from './buildItinerary';
import { getStartMinute, setAccessConfirmed, setStartMinute, toggleNight } from './editSchedule';
import { buildInput, listNightNames } from './test/itineraryBuilders';
import { tripScheduleSchema } from './tripSchedule';

const input = buildInput('rinjani-sembalun');
const itinerary = buildItinerary(input);

it('accepts a stored schedule that holds only a pace', () => {
    expect(v.parse(tripScheduleSchema, { pace: 'steady' })).toEqual({ pace: 'steady' });
});

it('keeps an edited schedule through storage as JSON', () => {
    const schedule = setStartMinute(itinerary, 1, 180);

    expect(v.parse(tripScheduleSchema, JSON.parse(JSON.stringify(schedule)))).toEqual(schedule);
});

it('replaces the sunrise arrival with a start time set for the summit day', () => {
    const schedule = setStartMinute(itinerary, 1, 180);

    expect(getStartMinute(buildItinerary({ ...input, schedule }), 1)).toBe(180);
});

it('keeps the sunrise arrival when another day gets a start time', () => {
    const schedule = setStartMinute(itinerary, 0, 420);

    expect(buildItinerary({ ...input, schedule }).isSunriseArrival).toBe(true);
});

it('removes a proposed night', () => {
    const schedule = toggleNight(itinerary, itinerary.nights[1]!.index);

    expect(listNightNames(buildItinerary({ ...input, schedule }))).toEqual(['Plawangan Sembalun']);
});

it('adds a night in walking order', () => {
    const schedule = toggleNight(itinerary, 3);

    expect(listNightNames(buildItinerary({ ...input, schedule }))[0]).toBe('Pos 2 Tengengean');
});

it('drops the nights and times when the end of the route moves', () => {
    expect(setAccessConfirmed(setStartMinute(itinerary, 0, 420), true)).toEqual({
        pace: 'steady',
        isAccessConfirmed: true,
    });
});
