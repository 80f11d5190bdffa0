import { searchContent } from './searchContent';

const findIds = (text: string) => searchContent(text).map(({ id }) => id);

describe('searchContent', () => {
    it.each([
        ['How do I acclimatise?', { type: 'topic', id: 'altitude-sickness' }],
        ['which rucksack should I buy', { type: 'gear', id: 'backpack' }],
        ['Tell me about Gunung Rinjani', { type: 'mountain', id: 'rinjani' }],
    ])('ranks the subject of "%s" first', (text, expectedLink) => {
        expect(searchContent(text)[0]).toEqual(expectedLink);
    });

    it('understands Indonesian', () => {
        expect(findIds('senter yang bagus apa')[0]).toBe('headlamp');
    });

    it('corrects typos', () => {
        expect(findIds('avoiding hypotermia')[0]).toBe('hypothermia');
    });

    it('finds a mountain by its route', () => {
        expect(findIds('tell me about suwanting')[0]).toBe('merbabu');
    });

    it('finds mountains by difficulty and province', () => {
        expect(findIds('an easy mountain in Bali')[0]).toBe('batur');
    });

    it('returns both subjects of a question', () => {
        expect(findIds('do I need a permit for Gede').slice(0, 2)).toEqual([
            'gede',
            'permits-and-etiquette',
        ]);
    });

    it('finds a word that only an article holds', () => {
        expect(findIds('what does pealess mean')).toEqual(['whistle']);
    });

    it('suggests general topics for a hiking message without a subject', () => {
        expect(findIds('mendaki itu seru')).toEqual(['packing', 'training']);
    });

    it.each(['', 'hello', 'who painted the Mona Lisa', 'my laptop battery drains'])(
        'returns nothing for "%s"',
        (text) => {
            expect(searchContent(text)).toEqual([]);
        },
    );

    describe('for an emergency', () => {
        it.each([
            ['my friend is cold, confused and cannot walk', 'hypothermia'],
            ['she is coughing pink froth', 'altitude-sickness'],
            ['he stopped sweating and is confused', 'heat-illness'],
            ['it is dark and my friend is unconscious', 'first-aid'],
            ['kami tersesat', 'getting-lost'],
            ['the volcano is erupting', 'volcano-safety'],
            ['he was struck by lightning', 'weather-and-lightning'],
        ])('ranks the topic of "%s" first', (text, expectedId) => {
            expect(findIds(text)[0]).toBe(expectedId);
        });

        it('returns no gear or mountain', () => {
            expect(findIds('my friend is unconscious in the tent on Rinjani')).toEqual([
                'first-aid',
            ]);
        });

        it('always includes first aid', () => {
            expect(findIds('we are lost')).toEqual(['getting-lost', 'first-aid']);
        });
    });
});
