import { buildItinerary } from './buildItinerary';
import { findPlanProblems } from './planProblems';
import { buildInput } from './test/itineraryBuilders';
import type { TripSchedule } from './tripSchedule';

function listProblems(routeId: string, schedule: Partial<TripSchedule>) {
    const input = buildInput(routeId, schedule);
    return findPlanProblems(buildItinerary(input), input).map(({ kind, fix }) => [
        kind,
        fix?.label,
    ]);
}

it('offers an earlier start for a plan that misses the turnaround', () => {
    expect(listProblems('prau-patak-banteng', { startMinutes: [11 * 60] })).toEqual([
        ['pastTurnaround', 'Start at 07:00'],
    ]);
});

it('accepts a plan that leaves the top exactly at the turnaround', () => {
    expect(listProblems('prau-patak-banteng', { startMinutes: [9 * 60] })).toEqual([]);
});

it('offers the sunrise arrival for a plan that reaches the top hours before dawn', () => {
    expect(listProblems('prau-patak-banteng', { startMinutes: [60] })).toEqual([
        ['earlyArrival', 'Arrive for sunrise'],
    ]);
});

it('offers the suggested nights for a day of more than 10 hours', () => {
    expect(listProblems('merbabu-selo', { overnightStops: [] })).toEqual([
        ['longDay', 'Use the suggested plan'],
    ]);
});

it('offers no fix for a long day that no proposable night removes', () => {
    expect(listProblems('kerinci-kersik-tuo', {})).toEqual([['longDay', undefined]]);
});

it('reports more nights than the permit covers', () => {
    const overnightStops = [
        { waypointIndex: 2, checkpointName: 'Pos 2 Simpang Lima' },
        { waypointIndex: 5, checkpointName: 'Pos 5 Sanghyang Rangkah' },
    ];

    expect(listProblems('ciremai-apuy', { overnightStops })).toEqual([
        ['permitExceeded', 'Use the suggested plan'],
    ]);
});

it('reports less than four hours at a camp', () => {
    const overnightStops = [{ waypointIndex: 4, checkpointName: 'Sunrise Camp' }];

    expect(
        listProblems('prau-patak-banteng', { overnightStops, startMinutes: [1410, null] }),
    ).toEqual([['shortRest', 'Use the suggested plan']]);
});
