import { searchGuide } from './searchGuide';

const findIds = (query: string) => searchGuide(query).map(({ id }) => id);

describe('searchGuide', () => {
    it('matches the start of a title', () => {
        expect(searchGuide('hypoth')).toEqual([{ type: 'topic', id: 'hypothermia' }]);
    });

    it('ranks title matches above keyword matches', () => {
        expect(findIds('sleep')).toEqual(['sleeping-bag', 'sleeping-pad', 'night-hiking']);
    });

    it('requires every word', () => {
        expect(findIds('sleeping p')).toEqual(['sleeping-pad']);
    });

    it('matches the start of an Indonesian synonym', () => {
        expect(findIds('pelui')).toEqual(['whistle']);
    });

    it('tolerates a typo', () => {
        expect(findIds('headlmap')[0]).toBe('headlamp');
    });

    it('answers a whole question', () => {
        expect(findIds('how do I stay warm')[0]).toBe('hypothermia');
    });

    it.each(['', '  ', 'zzz', 'rinjani'])('returns nothing for "%s"', (query) => {
        expect(searchGuide(query)).toEqual([]);
    });
});
