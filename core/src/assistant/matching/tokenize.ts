import { normalizeText } from '../splitWords';
import { resolveWord, type Lexicon } from './lexicon';

/** The term of punctuation, and of the start and the end of a message. */
export const BOUNDARY = '.';
export const NEGATION_CLASS = '$not';

export interface Token {
    /** The base forms of the word and the names of their classes. */
    terms: string[];
    sentenceIndex: number;
}

export interface Language {
    lexicon: Lexicon;
    classNamesByWord: Map<string, string[]>;
    fillers: Set<string>;
}

function listTerms({ lexicon, classNamesByWord }: Language, word: string): string[] {
    if (/^[,;:]/.test(word)) {
        return [BOUNDARY];
    }
    if (/^\d/.test(word)) {
        return /^(19\d|20[12])\d$/.test(word) ? ['$number', '$year'] : ['$number'];
    }
    const forms = resolveWord(lexicon, word);
    return [...new Set(forms.flatMap((form) => [form, ...(classNamesByWord.get(form) ?? [])]))];
}

/** "can not", "not able" and "tidak bisa" state an inability; they do not negate a sign. */
function isInability(previous: Token | undefined, terms: string[]): boolean {
    const previousTerms = previous?.terms ?? [];
    return (
        (previousTerms.includes(NEGATION_CLASS) && terms.includes('$able')) ||
        (previousTerms.includes('can') && terms.includes('not'))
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
            tokens.push({ terms: [BOUNDARY], sentenceIndex });
            for (const word of words) {
                const terms = listTerms(language, word);
                if (isInability(tokens.at(-1), terms)) {
                    tokens.splice(-1, 1, { terms: ['cant', '$cant'], sentenceIndex });
                } else {
                    tokens.push({ terms, sentenceIndex });
                }
            }
            tokens.push({ terms: [BOUNDARY], sentenceIndex });
        });
    return tokens;
}
