import { normalizeText } from '../splitWords';
import { resolveWord, type Lexicon } from './lexicon';

/** The term of punctuation, and of the start and the end of a message. */
export const BOUNDARY = '.';
export const NEGATION_CLASS = '$not';

const NUMBER_CLASSES = [
    { name: '$year', min: 1950, max: 2049 },
    // Metres above sea level, up to the highest bundled summit.
    { name: '$altitude', min: 2500, max: 3900 },
];

export interface Token {
    /** As typed, after normalisation. */
    word: string;
    /** The base forms of the word and the names of their classes. */
    terms: string[];
    sentenceIndex: number;
}

export interface Language {
    lexicon: Lexicon;
    classNamesByWord: Map<string, string[]>;
    fillers: Set<string>;
}

function listNumberTerms(value: number): string[] {
    const rangeClassNames = NUMBER_CLASSES.filter(
        ({ min, max }) => value >= min && value <= max,
    ).map(({ name }) => name);
    return ['$number', ...rangeClassNames];
}

function listTerms({ lexicon, classNamesByWord }: Language, word: string): string[] {
    if (/^[,;:]/.test(word)) {
        return [BOUNDARY];
    }
    if (/^\d/.test(word)) {
        return listNumberTerms(Number(word));
    }
    const forms = resolveWord(lexicon, word);
    return [...new Set(forms.flatMap((form) => [form, ...(classNamesByWord.get(form) ?? [])]))];
}

/** "can not", "not able to" and "tidak bisa" become one token, which negates no sign. */
function isInability(previous: Token | undefined, terms: string[]): boolean {
    const previousTerms = previous?.terms ?? [];
    return (
        (previousTerms.includes(NEGATION_CLASS) && terms.includes('$able')) ||
        (previousTerms.includes('can') && terms.includes('not')) ||
        (previousTerms.includes('$cant') && terms.includes('to'))
    );
}

export function tokenize(language: Language, text: string): Token[] {
    const tokens: Token[] = [];
    normalizeText(text)
        .split(/[.!?\n]+/)
        .forEach((sentence, sentenceIndex) => {
            const words = (sentence.match(/[a-z]+|\d+|[,;:]/g) ?? []).filter(
                // Indonesian repeats words for plurals and emphasis: "muntah-muntah".
                (word, index, all) => !language.fillers.has(word) && word !== all[index - 1],
            );
            tokens.push({ word: '', terms: [BOUNDARY], sentenceIndex });
            for (const word of words) {
                const terms = listTerms(language, word);
                if (isInability(tokens.at(-1), terms)) {
                    tokens.splice(-1, 1, { word: 'cant', terms: ['cant', '$cant'], sentenceIndex });
                } else {
                    tokens.push({ word, terms, sentenceIndex });
                }
            }
            tokens.push({ word: '', terms: [BOUNDARY], sentenceIndex });
        });
    return tokens;
}
