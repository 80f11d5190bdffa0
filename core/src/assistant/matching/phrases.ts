import { createLazyGetter } from '../createLazyGetter';
import { appendToGroup } from './lexicon';
import { BOUNDARY, NEGATION_CLASS, type Token } from './tokenize';

const GAP = '_';
const MAX_GAP_WORD_COUNT = 4;

/** One position of a phrase: any of these terms matches. */
type Slot = string[];

interface Phrase<Meaning> {
    /** Parses on demand, because a message starts only a few of the phrases. */
    getSlots: () => Slot[];
    meaning: Meaning;
}

export type PhraseIndex<Meaning> = Map<string, Phrase<Meaning>[]>;

export interface PhraseGroup<Meaning> {
    phrases: string[];
    meaning: Meaning;
}

export interface PhraseMatch<Meaning> {
    meaning: Meaning;
    sentenceIndex: number;
    startIndex: number;
    /** Exclusive. */
    endIndex: number;
}

function parseSlot(source: string): Slot {
    return source.split('|');
}

/** Indexes each phrase by the terms of its first slot. docs/search.md gives the syntax. */
export function indexPhrases<Meaning>(groups: PhraseGroup<Meaning>[]): PhraseIndex<Meaning> {
    const index: PhraseIndex<Meaning> = new Map();
    for (const { phrases, meaning } of groups) {
        for (const source of phrases) {
            const phrase = {
                getSlots: createLazyGetter(() => source.split(' ').map(parseSlot)),
                meaning,
            };
            const [firstSlot = ''] = source.split(' ', 1);
            parseSlot(firstSlot).forEach((term) => appendToGroup(index, term, phrase));
        }
    }
    return index;
}

function canSkip(token: Token | undefined): boolean {
    return token?.terms.every((term) => term !== BOUNDARY && term !== NEGATION_CLASS) ?? false;
}

/** Returns the token index after the shortest match of `slots` at `tokenIndex`, or null. */
function matchSlots(
    slots: Slot[],
    slotIndex: number,
    tokens: Token[],
    tokenIndex: number,
): number | null {
    const slot = slots[slotIndex];
    if (!slot) {
        return tokenIndex;
    }
    if (slot[0] !== GAP) {
        const isMatch = tokens[tokenIndex]?.terms.some((term) => slot.includes(term));
        return isMatch ? matchSlots(slots, slotIndex + 1, tokens, tokenIndex + 1) : null;
    }
    for (let nextIndex = tokenIndex; nextIndex <= tokenIndex + MAX_GAP_WORD_COUNT; nextIndex += 1) {
        const endIndex = matchSlots(slots, slotIndex + 1, tokens, nextIndex);
        if (endIndex !== null || !canSkip(tokens[nextIndex])) {
            return endIndex;
        }
    }
    return null;
}

export function findPhrases<Meaning>(
    index: PhraseIndex<Meaning>,
    tokens: Token[],
): PhraseMatch<Meaning>[] {
    const matches: PhraseMatch<Meaning>[] = [];
    tokens.forEach(({ terms, sentenceIndex }, startIndex) => {
        for (const term of terms) {
            index.get(term)?.forEach(({ getSlots, meaning }) => {
                const endIndex = matchSlots(getSlots(), 1, tokens, startIndex + 1);
                if (endIndex !== null) {
                    matches.push({ meaning, sentenceIndex, startIndex, endIndex });
                }
            });
        }
    });
    return matches;
}

export function isOverlapping(left: PhraseMatch<unknown>, right: PhraseMatch<unknown>): boolean {
    return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}
