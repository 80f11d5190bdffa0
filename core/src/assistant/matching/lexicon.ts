import { isWithinEditDistance } from './editDistance';

/** English inflections and Indonesian possessives, each with the ending of its base form. */
const SUFFIX_RULES: [suffix: string, replacement: string][] = [
    ['s', ''],
    ['es', ''],
    ['ies', 'y'],
    ['ed', ''],
    ['ed', 'e'],
    ['ing', ''],
    ['ing', 'e'],
    ['nya', ''],
    ['ku', ''],
];
/** Tried in order until one gives a known word. */
const REWRITES: ((word: string) => string)[] = [
    (word) => word,
    // Letters repeated for emphasis: "tolonggg".
    (word) => word.replace(/(.)\1+/g, '$1'),
    // Indonesian verb affixes: "disusun", "siapkan".
    (word) => word.replace(/^(?:di|ke|ter|ber|nge)(?=.{4})/, ''),
    (word) => word.replace(/^(?:di)?(.{4,12}?)(?:kan|in)$/, '$1'),
];
const MIN_STEM_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
/** Replacing or deleting a letter of a shorter word usually gives another real word. */
const MIN_ANY_EDIT_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 11;

export interface Lexicon {
    words: Set<string>;
    /** Spelling correction compares only words of the same initial and a similar length. */
    wordsByShape: Map<string, string[]>;
}

export function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
    const group = groups.get(key);
    if (group) {
        group.push(item);
    } else {
        groups.set(key, [item]);
    }
}

function getShapeKey(word: string, length: number): string {
    return word.charAt(0) + length;
}

export function createLexicon(words: Set<string>): Lexicon {
    const wordsByShape = new Map<string, string[]>();
    words.forEach((word) => appendToGroup(wordsByShape, getShapeKey(word, word.length), word));
    return { words, wordsByShape };
}

export function listBaseForms(word: string): string[] {
    const forms = [word];
    for (const [suffix, replacement] of SUFFIX_RULES) {
        if (word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH) {
            const stem = word.slice(0, -suffix.length);
            // "slipped" has the base form "slip".
            const hasDoubledEnding = stem.at(-1) === stem.at(-2);
            forms.push(stem + replacement, ...(hasDoubledEnding ? [stem.slice(0, -1)] : []));
        }
    }
    return forms;
}

function sortLetters(word: string): string {
    return [...word].sort().join('');
}

function isTypoOf(typed: string, word: string): boolean {
    // One edit leaves the second or the last letter intact, which is much cheaper to compare.
    const isCandidate = typed[1] === word[1] || typed[typed.length - 1] === word[word.length - 1];
    const maxEdits = typed.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
    if (!isCandidate || !isWithinEditDistance(typed, word, maxEdits)) {
        return false;
    }
    const lacksLetter = typed.length < word.length;
    return (
        typed.length >= MIN_ANY_EDIT_LENGTH ||
        lacksLetter ||
        sortLetters(typed) === sortLetters(word)
    );
}

function findCorrections({ wordsByShape }: Lexicon, typed: string): string[] {
    if (typed.length < MIN_TYPO_LENGTH) {
        return [];
    }
    return [typed.length - 1, typed.length, typed.length + 1].flatMap((length) =>
        (wordsByShape.get(getShapeKey(typed, length)) ?? []).filter((word) =>
            isTypoOf(typed, word),
        ),
    );
}

/** Returns the lexicon words that `typed` stands for. Only unknown words are spell-corrected. */
export function resolveWord(lexicon: Lexicon, typed: string): string[] {
    const findKnownForms = (word: string) =>
        listBaseForms(word).filter((form) => lexicon.words.has(form));

    for (const rewrite of REWRITES) {
        const knownForms = findKnownForms(rewrite(typed));
        if (knownForms.length > 0) {
            return knownForms;
        }
    }
    for (const form of listBaseForms(typed)) {
        const corrections = findCorrections(lexicon, form);
        if (corrections.length > 0) {
            return corrections.flatMap(findKnownForms);
        }
    }
    return [];
}
