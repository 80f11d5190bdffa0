import type { HealthAnswer } from '../../health';
import { DAY_MS } from '../../time';
import type { HourlyForecast } from '../../weather';
import { buildHour } from '../../weather/test/builders';
import { buildContext, buildRecentHealth, NOW } from '../test/warningBuilders';
import type { ContextOptions } from '../test/warningBuilders';
import { listWarnings } from './listWarnings';
import type { WarningKind } from './types';

const withHour = (hour: Partial<HourlyForecast>) => ({ forecastHours: [buildHour(hour)] });
const withHealth = (health: Partial<HealthAnswer>) => ({ health: buildRecentHealth(health) });
const withHealthAge = (ageDays: number) =>
    withHealth({ evaluatedAt: new Date(NOW - ageDays * DAY_MS).toISOString() });
const withNight = (waypointIndex: number, checkpointName: string) => ({
    routeId: 'merbabu-selo',
    schedule: { overnightStops: [{ waypointIndex, checkpointName }] },
});

function listKinds(options: ContextOptions): WarningKind[] {
    return listWarnings(buildContext(options)).map(({ kind }) => kind);
}

const CASES: [kind: WarningKind, cause: string, present: ContextOptions, absent: ContextOptions][] =
    [
        [
            'missingGear',
            'no rain jacket',
            { uncheckedItemIds: ['rain-jacket'] },
            { uncheckedItemIds: ['tent'] },
        ],
        [
            'thunderstorm',
            'weather code 95',
            withHour({ weatherCode: 95 }),
            withHour({ weatherCode: 61 }),
        ],
        [
            'strongWind',
            'wind of 40 km/h',
            withHour({ windSpeedKmh: 40 }),
            withHour({ windSpeedKmh: 39 }),
        ],
        [
            'strongWind',
            'gusts of 55 km/h',
            withHour({ windGustKmh: 55 }),
            withHour({ windGustKmh: 54 }),
        ],
        [
            'heavyRain',
            '5 mm in an hour',
            withHour({ precipitationMm: 5 }),
            withHour({ precipitationMm: 4.9 }),
        ],
        [
            'heavyRain',
            'weather code 65',
            withHour({ weatherCode: 65 }),
            withHour({ weatherCode: 63 }),
        ],
        ['freezing', 'a feels-like 0 °C', withHour({ feelsLikeC: 0 }), withHour({ feelsLikeC: 1 })],
        [
            'missingForecast',
            'an unavailable forecast',
            { forecastHours: [] },
            { forecastHours: null },
        ],
        [
            'missingForecast',
            'an unknown weather code',
            withHour({ weatherCode: null }),
            withHour({}),
        ],
        ['wetSeason', 'November on Prau', { date: '2027-11-01' }, { date: '2027-10-31' }],
        [
            'usualClosure',
            'a return in January on Rinjani',
            { routeId: 'rinjani-sembalun', date: '2027-12-30' },
            { routeId: 'rinjani-sembalun', date: '2027-12-29' },
        ],
        [
            'unresolvedClosure',
            'a closure without a reopening',
            { routeId: 'ungaran-mawar' },
            { routeId: 'ungaran-perantunan' },
        ],
        [
            'accessLimit',
            'a reported limit',
            { routeId: 'semeru-ranu-pani' },
            { routeId: 'semeru-ranu-kumbolo' },
        ],
        ['volcanoAlert', 'level 2', { routeId: 'rinjani-senaru' }, { routeId: 'batur-pura-jati' }],
        [
            'highNight',
            'a night at 2,845 m',
            withNight(6, 'Pos 5 Sabana 2'),
            withNight(5, 'Pos 4 Sabana 1'),
        ],
        [
            'missingCertificate',
            'a required certificate that the hiker lacks',
            { routeId: 'rinjani-senaru', ...withHealth({ hasCertificate: false }) },
            { routeId: 'rinjani-senaru', ...withHealth({ hasCertificate: true }) },
        ],
        [
            'missingCertificate',
            'a reported requirement before the health check',
            { routeId: 'raung-kalibaru', health: null },
            { routeId: 'raung-sumberwringin', health: null },
        ],
        ['outdatedHealthCheck', 'answers over 7 days old', withHealthAge(7.1), withHealthAge(7)],
        [
            'outdatedHealthCheck',
            'old answers within 3 days of the trip',
            { ...withHealthAge(20), date: '2027-07-11' },
            { ...withHealthAge(20), date: '2027-07-12' },
        ],
        ['pastTurnaround', 'a late start', { schedule: { startMinutes: [660] } }, {}],
        [
            'earlyArrival',
            'a start at 01:00',
            { schedule: { startMinutes: [60] } },
            { schedule: { isSunriseArrival: true } },
        ],
    ];

describe.each(CASES)('%s', (kind, cause, present, absent) => {
    it(`appears for ${cause}`, () => {
        expect(listKinds(present)).toContain(kind);
    });

    it(`is absent just short of ${cause}`, () => {
        expect(listKinds(absent)).not.toContain(kind);
    });
});

it('has no warning for a prepared hiker on an easy route in good weather', () => {
    expect(listKinds({})).toEqual([]);
});

it('reports an unresolved closure of any trail for an imported route', () => {
    const context = buildContext({ routeId: 'ungaran-perantunan' });
    const route = { ...context.route, id: 'imported-1', difficulty: null };

    expect(listWarnings({ ...context, route }).map(({ kind }) => kind)).toEqual([
        'unresolvedClosure',
    ]);
});

it('orders the warnings by severity', () => {
    const forecastHours = [buildHour({ windGustKmh: 65, feelsLikeC: null })];

    expect(listKinds({ date: '2027-11-01', forecastHours })).toEqual([
        'strongWind',
        'wetSeason',
        'missingForecast',
    ]);
});

it("states the first stormy hour in the mountain's time zone", () => {
    const hour = { timestamp: Date.parse('2027-07-10T04:00Z'), weatherCode: 95 };

    expect(listWarnings(buildContext(withHour(hour)))[0]!.title).toBe('Storms from Sat 11:00');
});

it('links a raised alert level to the official status page', () => {
    const warnings = listWarnings(buildContext({ routeId: 'rinjani-senaru' }));

    expect(warnings.find(({ kind }) => kind === 'volcanoAlert')!.target).toEqual({
        type: 'website',
        url: 'https://magma.esdm.go.id',
    });
});
