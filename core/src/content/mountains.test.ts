import { mountains, routes } from './catalog';
import { listSchemaIssues, mountainSchema } from './test/schemas';

const WITA_PROVINCES = ['Bali', 'West Nusa Tenggara'];

function listRouteIds(mountainId: string): string[] {
    return routes.filter((route) => route.mountainId === mountainId).map(({ id }) => id);
}

describe.each(mountains)('mountain $id', (mountain) => {
    it('matches the schema', () => {
        expect(listSchemaIssues(mountainSchema, mountain)).toEqual([]);
    });

    it('has a route', () => {
        expect(listRouteIds(mountain.id)).not.toHaveLength(0);
    });

    it('has the time zone of its province', () => {
        const expectedTimeZone = WITA_PROVINCES.includes(mountain.province) ? 'WITA' : 'WIB';

        expect(mountain.timeZone).toBe(expectedTimeZone);
    });

    it('has no usual closure month inside its season', () => {
        const { fromMonth, toMonth } = mountain.season;

        expect(
            mountain.usualClosureMonths.filter((month) => month >= fromMonth && month <= toMonth),
        ).toEqual([]);
    });
});

describe.each(mountains.filter(({ unresolvedClosure }) => unresolvedClosure !== null))(
    'unresolved closure of $id',
    ({ id, closureReports, unresolvedClosure }) => {
        it('is one of the closure reports', () => {
            expect(closureReports).toContain(unresolvedClosure!.report);
        });

        it("covers only the mountain's own routes", () => {
            expect(listRouteIds(id)).toEqual(expect.arrayContaining(unresolvedClosure!.routeIds));
        });
    },
);
