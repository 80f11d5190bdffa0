import { routes } from '../content';
import { groupRoutesByMountain } from './routeGroups';
import { buildRouteWithGap } from './test/routeBuilders';

function listRouteIds(query: string, candidates = routes): string[] {
    return groupRoutesByMountain(candidates, query).flatMap((group) =>
        group.routes.map(({ id }) => id),
    );
}

describe('groupRoutesByMountain', () => {
    it('lists all 41 routes for an empty query', () => {
        expect(listRouteIds('')).toHaveLength(41);
    });

    it('sorts the mountains alphabetically', () => {
        const names = groupRoutesByMountain(routes, '').map(({ mountain }) => mountain.name);

        expect(names.slice(0, 4)).toEqual(['Agung', 'Andong', 'Arjuno', 'Batur']);
    });

    it('matches words of the mountain and the route in any order and case', () => {
        expect(listRouteIds(' SELO merb')).toEqual(['merbabu-selo']);
    });

    it('matches a mountain despite a typo', () => {
        expect(listRouteIds('rinjany')).toEqual(['rinjani-sembalun', 'rinjani-senaru']);
    });

    it('matches an imported route by its name', () => {
        expect(listRouteIds('recorded', [...routes, buildRouteWithGap()])).toEqual(['imported']);
    });

    it('returns no groups when nothing matches', () => {
        expect(groupRoutesByMountain(routes, 'everest')).toEqual([]);
    });
});
