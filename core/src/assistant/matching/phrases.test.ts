import { createLexicon } from './lexicon';
import { findPhrases, indexPhrases } from './phrases';
import { tokenize, type Language } from './tokenize';

const language: Language = {
    lexicon: createLexicon(
        new Set(['leg', 'arm', 'broken', 'slip', 'not', 'can', 'walk', 'help', 'susun']),
    ),
    classNamesByWord: new Map([
        ['leg', ['$limb']],
        ['not', ['$not']],
    ]),
    fillers: new Set(['very']),
};

function hasPhrase(phrase: string, text: string): boolean {
    const index = indexPhrases([{ phrases: [phrase], meaning: null }]);
    return findPhrases(index, tokenize(language, text)).length > 0;
}

describe('findPhrases', () => {
    it.each([
        ['an alternative', 'leg|arm broken', 'arm broken'],
        ['a class', '$limb broken', 'leg broken'],
        ['an inflected word', 'slip', 'slipped'],
        ['a word with an Indonesian prefix', 'susun', 'disusun'],
        ['a misspelled word', 'broken', 'brokn'],
        ['across a filler', 'leg broken', 'leg very broken'],
        ['an empty gap', 'leg _ broken', 'leg broken'],
        ['a gap of four words', 'leg _ broken', 'leg may well have been broken'],
        ['a word between boundaries', '. help .', 'oh, help!'],
        ['"can not" as an inability', '$cant walk', 'can not walk'],
    ])('matches %s', (_kind, phrase, text) => {
        expect(hasPhrase(phrase, text)).toBe(true);
    });

    it.each([
        ['words out of order', 'leg _ broken', 'broken leg'],
        ['a gap of five words', 'leg _ broken', 'leg is fine but pole is broken'],
        ['a gap across punctuation', 'leg _ broken', 'leg fine, pole broken'],
        ['a gap across a negation', 'leg _ broken', 'leg is not broken'],
        ['a replaced letter in a short word', 'walk', 'wall'],
    ])('does not match %s', (_kind, phrase, text) => {
        expect(hasPhrase(phrase, text)).toBe(false);
    });
});
