import fc from 'fast-check';
import { routes } from '../content';
import { estimatePlanningMinutes } from '../route';
import { addDays, MINUTE_MS } from '../time';
import { buildItinerary } from './buildItinerary';
import { setStartMinute, toggleNight } from './editSchedule';
import { listOvernightOptions } from './overnightSites';
import { buildInput } from './test/itineraryBuilders';
import type { Pace } from './tripSchedule';
import type { Itinerary, ItineraryInput } from './types';

const choicesArbitrary = fc.record({
    pace: fc.constantFrom<Pace>('steady', 'slow'),
    dayOfYear: fc.nat(364),
    isSunriseArrival: fc.boolean(),
    nightSelectors: fc.array(fc.nat(), { maxLength: 3 }),
    startMinutes: fc.array(fc.nat(1439), { maxLength: 4 }),
});

/** Asserts on random plans of every route, made through the edit functions that the app uses. */
function assertForAllPlans(assertPlan: (itinerary: Itinerary, input: ItineraryInput) => void) {
    for (const [routeIndex, { id }] of routes.entries()) {
        const property = fc.property(choicesArbitrary, (choices) => {
            const date = addDays('2027-01-01', choices.dayOfYear);
            const input = buildInput(id, { pace: choices.pace, isAccessConfirmed: true }, date);
            let itinerary = buildItinerary(input);
            const options = listOvernightOptions(itinerary.waypoints);
            for (const selector of choices.nightSelectors) {
                const schedule = toggleNight(itinerary, options[selector % options.length]!.index);
                itinerary = buildItinerary({ ...input, schedule });
            }
            for (const [index, startMinute] of choices.startMinutes.entries()) {
                const dayIndex = index % itinerary.days.length;
                const schedule = setStartMinute(itinerary, dayIndex, startMinute);
                itinerary = buildItinerary({ ...input, schedule });
            }
            const schedule = { ...itinerary.schedule, isSunriseArrival: choices.isSunriseArrival };
            assertPlan(buildItinerary({ ...input, schedule }), input);
        });
        fc.assert(property, { seed: 20270710 + routeIndex, numRuns: 25 });
    }
}

it('has strictly increasing times', () => {
    assertForAllPlans(({ days }) => {
        const timestamps = days.flatMap((day) => day.waypoints.map(({ timestamp }) => timestamp));

        expect(timestamps).toEqual([...new Set(timestamps)].sort((a, b) => a - b));
    });
});

it('has ascent legs that add up to the planning time at the chosen pace', () => {
    assertForAllPlans(({ days, top }, { route, schedule }) => {
        const ascentMs = days
            .map((day) => day.waypoints.filter(({ index }) => index <= top.index))
            .filter((waypoints) => waypoints.length > 0)
            .reduce((sum, legs) => sum + legs.at(-1)!.timestamp - legs[0]!.timestamp, 0);
        const paceFactor = schedule.pace === 'slow' ? 1.25 : 1;

        expect(ascentMs / MINUTE_MS).toBe(Math.round(estimatePlanningMinutes(route) * paceFactor));
    });
});

it('has days that last their walking time plus the stop at the top', () => {
    assertForAllPlans(({ days }) => {
        expect(days.map((day) => (day.endTimestamp - day.startTimestamp) / MINUTE_MS)).toEqual(
            days.map((day) => day.walkingMinutes + (day.topStop ? 30 : 0)),
        );
    });
});

it('departs on the trip date', () => {
    assertForAllPlans(({ days }, { date }) => {
        expect(days[0]!.date).toBe(date);
    });
});
