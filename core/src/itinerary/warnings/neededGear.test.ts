import { buildHour } from '../../weather/test/builders';
import { buildItinerary } from '../buildItinerary';
import { buildImportedInput } from '../test/itineraryBuilders';
import { buildContext } from '../test/warningBuilders';
import type { ContextOptions } from '../test/warningBuilders';
import { checkMissingGear, listNeededGear } from './neededGear';

const WARM_LOW_HIKE = { routeId: 'andong-sawit', forecastHours: [buildHour({ feelsLikeC: 11 })] };

function listItemIds(options: ContextOptions): string[] {
    return listNeededGear(buildContext(options)).map(({ itemId }) => itemId);
}

it('needs only a rain jacket and water on a low, warm day hike', () => {
    expect(listItemIds(WARM_LOW_HIKE)).toEqual(['rain-jacket', 'water-bottle']);
});

it.each<[string, string, ContextOptions]>([
    ['headlamp', 'in darkness', { schedule: { isSunriseArrival: true } }],
    ['insulated-jacket', 'in darkness', { schedule: { isSunriseArrival: true } }],
    ['insulated-jacket', 'in a cold forecast', { forecastHours: [buildHour({ feelsLikeC: 10 })] }],
    ['insulated-jacket', 'above 2,500 m', { routeId: 'prau-dieng', forecastHours: null }],
    ['headlamp', 'for a night', { routeId: 'rinjani-senaru' }],
    ['tent', 'for a night', { routeId: 'rinjani-senaru' }],
    ['sleeping-bag', 'for a night', { routeId: 'rinjani-senaru' }],
])('needs %s %s', (itemId, _, options) => {
    expect(listItemIds({ ...WARM_LOW_HIKE, ...options })).toContain(itemId);
});

it('needs insulated-jacket when the elevation of the top is unknown', () => {
    const itinerary = buildItinerary(buildImportedInput({ distanceKm: 8 }));

    expect(listNeededGear({ itinerary, forecastHours: null })[0]!.itemId).toBe('insulated-jacket');
});

it('gives the reason for a single missing item', () => {
    const schedule = { isSunriseArrival: true };

    expect(
        checkMissingGear(buildContext({ schedule, uncheckedItemIds: ['headlamp'] })),
    ).toMatchObject({
        title: 'Headlamp not ticked',
        detail: '2:30 in the dark.',
    });
});
