import { findPassages } from './findPassages';
import { listGuidePassages } from './guidePassages';
import { listMountainPassages } from './mountainPassages';

describe('findPassages', () => {
    it.each([
        ['should I pop a blister', 'First aid', 'Blisters and leeches'],
        ['cara mengobati lecet', 'First aid', 'Blisters and leeches'],
        ['what boots should I buy', 'Hiking boots', 'How to choose'],
        ['tell me about Rinjani', 'Rinjani', 'Overview'],
        ['is Semeru open', 'Semeru', 'Season and closures'],
        ['is there water on Merbabu via Selo', 'Merbabu', 'Via Selo: water and camps'],
    ])('ranks the section that answers "%s" first', (text, title, heading) => {
        expect(findPassages(text, 1)).toMatchObject([{ title, heading }]);
    });

    it("states a route's figures", () => {
        const [passage] = findPassages('how far is Raung via Kalibaru', 1);

        expect(passage?.text).toContain('11.2 km with 2,440 m of climbing');
    });

    it('returns at most limit passages', () => {
        expect(findPassages('hypothermia', 3)).toHaveLength(3);
    });

    it('covers both subjects of a question', () => {
        const linkIds = findPassages('do I need a permit for Gede', 5).map(({ link }) => link.id);

        expect(new Set(linkIds)).toEqual(new Set(['gede', 'permits-and-etiquette']));
    });

    it('omits mountains that the question is not about', () => {
        const mountainIds = findPassages('is there water on Prau', 50)
            .filter(({ link }) => link.type === 'mountain')
            .map(({ link }) => link.id);

        expect(new Set(mountainIds)).toEqual(new Set(['prau']));
    });

    it.each(['', 'who is Mozart'])('returns nothing for "%s"', (text) => {
        expect(findPassages(text, 5)).toEqual([]);
    });
});

describe('passages', () => {
    it('have no empty text and no missing value', () => {
        const passages = [...listGuidePassages(), ...listMountainPassages()];

        expect(passages.filter(({ text }) => /^$|undefined|null|NaN/.test(text))).toEqual([]);
    });
});
