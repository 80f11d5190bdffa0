import { mountains } from '../content';
import { searchMountains } from './searchMountains';

const findIds = (query: string) => searchMountains(query).map(({ id }) => id);

describe('searchMountains', () => {
    it.each(['', '  ', 'Gunu', 'Gunung ', 'Mt.'])('returns every mountain for "%s"', (query) => {
        expect(searchMountains(query)).toEqual(mountains);
    });

    it.each(['Prau', 'pra', 'Gunung Prau', 'Mt Prau', 'Mt. Prau', 'MOUNT PRAU'])(
        'finds only Prau for "%s"',
        (query) => {
            expect(findIds(query)).toEqual(['prau']);
        },
    );

    it('finds each mountain first by its own name', () => {
        const firstResults = mountains.map(({ name }) => searchMountains(name)[0]);

        expect(firstResults).toEqual(mountains);
    });

    it.each([
        ['rinjnai', 'rinjani'],
        ['semru', 'semeru'],
        ['merbv', 'merbabu'],
    ])('tolerates the typo in "%s"', (query, expectedId) => {
        expect(findIds(query)).toEqual([expectedId]);
    });

    it('matches a province', () => {
        expect(findIds('bali')).toEqual(['batur', 'agung']);
    });

    it('matches a route name', () => {
        expect(findIds('via sembalun')).toEqual(['rinjani']);
    });

    it('ranks a name above a route name', () => {
        expect(findIds('su')[0]).toBe('sumbing');
    });

    it('matches another name for the region', () => {
        expect(findIds('lombok')).toEqual(['rinjani']);
    });

    it.each(['everest', '(*'])('returns nothing for "%s"', (query) => {
        expect(searchMountains(query)).toEqual([]);
    });
});
