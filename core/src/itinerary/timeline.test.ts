import { buildItinerary } from './buildItinerary';
import { buildInput } from './test/itineraryBuilders';
import { buildTimeline, buildTripOutline, isUnconfirmedNight } from './timeline';

function listEventKinds(routeId: string, dayIndex: number): string[][] {
    const { days } = buildItinerary(buildInput(routeId, { isSunriseArrival: true }));
    return buildTimeline(days[dayIndex]!, dayIndex === days.length - 1).map(({ events }) =>
        events.map(({ kind }) => kind).filter((kind) => kind !== 'checkpoint'),
    );
}

it('splits a summit day at the top, with the turnaround on the way up', () => {
    expect(listEventKinds('prau-patak-banteng', 0)).toEqual([
        ['start', 'top', 'sunrise', 'turnaround'],
        ['descentStart', 'finish', 'sunset'],
    ]);
});

it('lists an approach day as one section that ends with the night', () => {
    expect(listEventKinds('rinjani-sembalun', 0)).toEqual([
        ['sunrise', 'start', 'night', 'sunset'],
    ]);
});

it.each([
    ['ciremai-apuy', true],
    ['rinjani-sembalun', false],
])('marks the first night on %s as unconfirmed: %s', (routeId, expected) => {
    const [section] = buildTimeline(buildItinerary(buildInput(routeId)).days[0]!, false);

    expect(section!.events.some(isUnconfirmedNight)).toBe(expected);
});

it('outlines a three-day trip with one start', () => {
    const events = buildTripOutline(buildItinerary(buildInput('rinjani-sembalun')));

    expect(events.map(({ kind }) => kind)).toEqual(['start', 'night', 'top', 'night', 'finish']);
});
