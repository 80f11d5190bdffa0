import { routes } from '../content';
import { buildItinerary } from './buildItinerary';
import { findPlanProblems } from './planProblems';
import { buildInput, listNightNames } from './test/itineraryBuilders';
import type { Pace } from './tripSchedule';
import type { Itinerary, ItineraryInput } from './types';

function findRouteIds(
    pace: Pace,
    predicate: (itinerary: Itinerary, input: ItineraryInput) => boolean,
): string[] {
    return routes
        .map(({ id }) => buildInput(id, { pace }))
        .filter((input) => predicate(buildItinerary(input), input))
        .map(({ route }) => route.id);
}

describe.each<Pace>(['steady', 'slow'])('every default plan at the %s pace', (pace) => {
    it('has no problem other than a long day', () => {
        const routeIds = findRouteIds(pace, (itinerary, input) =>
            findPlanProblems(itinerary, input).some(({ kind }) => kind !== 'longDay'),
        );

        expect(routeIds).toEqual([]);
    });

    it('ends each day before sunset', () => {
        const routeIds = findRouteIds(pace, ({ days }) =>
            days.some((day) => day.endTimestamp > day.sunsetTimestamp),
        );

        expect(routeIds).toEqual([]);
    });

    it('sleeps at or below 2,800 m', () => {
        const routeIds = findRouteIds(pace, ({ nights }) =>
            nights.some(({ checkpoint }) => checkpoint.elevationM! > 2800),
        );

        expect(routeIds).toEqual([]);
    });

    it('has no night when the round trip takes at most 10 hours', () => {
        const routeIds = findRouteIds(
            pace,
            ({ nights, waypoints }) => nights.length > 0 && waypoints.at(-1)!.walkingMinutes <= 600,
        );

        expect(routeIds).toEqual([]);
    });

    it('has at most one night where the permit covers two days', () => {
        const routeIds = findRouteIds(
            pace,
            ({ nights }, { route }) =>
                nights.length > 1 && route.permitNote.includes('two days and one night'),
        );

        expect(routeIds).toEqual([]);
    });
});

it('exceeds 10 hours a day at the steady pace only on Kerinci, whose upper camps are too high', () => {
    const routeIds = findRouteIds('steady', ({ days }) =>
        days.some((day) => day.walkingMinutes > 600),
    );

    expect(routeIds).toEqual(['kerinci-kersik-tuo']);
});

it.each([
    ['the highest camp', 'merbabu-selo', ['Pos 4 Sabana 1']],
    ['a post when every camp is too high', 'ciremai-apuy', ['Pos 5 Sanghyang Rangkah']],
    ['the camp at the end of the route', 'rinjani-senaru', ['Plawangan Senaru']],
])('proposes %s', (_, routeId, expectedNames) => {
    expect(listNightNames(buildItinerary(buildInput(routeId)))).toEqual(expectedNames);
});

it('does not default to sunrise when the climb from camp crosses a hazard', () => {
    expect(buildItinerary(buildInput('gede-cibodas')).isSunriseArrival).toBe(false);
});
