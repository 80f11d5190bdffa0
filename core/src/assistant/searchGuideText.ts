import type { ContentLink } from '../content';
import { createLazyGetter } from './createLazyGetter';
import { listBaseForms } from './matching/lexicon';
import type { Token } from './matching/tokenize';
import { listGuidePassages } from './passages/guidePassages';
import { isStopWord } from './splitWords';

/** A word in more passages than this says nothing about the subject. */
const MAX_PASSAGE_COUNT = 25;
/** Bounds the time that a long message takes. */
const MAX_WORD_COUNT = 16;

interface PassageWords {
    link: ContentLink;
    words: Set<string>;
}

interface GuideTextResult {
    /** One per matched passage; `rarity` sums the inverse document frequencies of its words. */
    matches: { link: ContentLink; rarity: number }[];
    /** True when a word is in neither the vocabulary nor the guide. */
    hasUnknownWord: boolean;
}

const getPassageWords = createLazyGetter((): PassageWords[] =>
    listGuidePassages().map(({ link, heading, text }) => ({
        link,
        words: new Set(`${heading} ${text}`.toLowerCase().split(/[^a-z]+/)),
    })),
);

function findPassagesWithWord(word: string): PassageWords[] {
    const forms = [...listBaseForms(word), `${word}s`];
    return getPassageWords().filter(({ words }) => forms.some((form) => words.has(form)));
}

/** Matches a message against the full text of the topics and the gear. */
export function searchGuideText(tokens: Token[]): GuideTextResult {
    const keywords = tokens.filter(({ word }) => /^[a-z]{3}/.test(word) && !isStopWord(word));
    const rarities = new Map<PassageWords, number>();
    let hasUnknownWord = false;
    for (const { word, terms } of keywords.slice(0, MAX_WORD_COUNT)) {
        const passages = findPassagesWithWord(word);
        hasUnknownWord ||= passages.length === 0 && terms.length === 0;
        if (passages.length <= MAX_PASSAGE_COUNT) {
            const rarity = Math.log(getPassageWords().length / passages.length);
            passages.forEach((passage) =>
                rarities.set(passage, rarity + (rarities.get(passage) ?? 0)),
            );
        }
    }
    return {
        matches: [...rarities].map(([{ link }, rarity]) => ({ link, rarity })),
        hasUnknownWord,
    };
}
