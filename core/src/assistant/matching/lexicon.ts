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
const MIN_STEM_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
/** Replacing or deleting a letter of a shorter word usually gives another real word. */
const MIN_ANY_EDIT_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 10;

export interface Lexicon {
    words: Set<string>;
    wordsByInitial: Map<string, string[]>;
}

export function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
    const group = groups.get(key);
    if (group) {
        group.push(item);
    } else {
        groups.set(key, [item]);
    }
}

export function createLexicon(words: Set<string>): Lexicon {
    const wordsByInitial = new Map<string, string[]>();
    words.forEach((word) => appendToGroup(wordsByInitial, word.charAt(0), word));
    return { words, wordsByInitial };
}

function collapseRepeatedLetters(word: string): string {
    return word.replace(/(.)\1+/g, '$1');
}

function listBaseForms(word: string): string[] {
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
    if (!isWithinEditDistance(typed, word, typed.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1)) {
        return false;
    }
    return (
        typed.length >= MIN_ANY_EDIT_LENGTH ||
        typed.length < word.length ||
        sortLetters(typed) === sortLetters(word)
    );
}

function findCorrections({ wordsByInitial }: Lexicon, typed: string): string[] {
    if (typed.length < MIN_TYPO_LENGTH) {
        return [];
    }
    // One edit leaves the second or the last letter intact, which is much cheaper to compare.
    const secondLetter = typed[1];
    const lastLetter = typed[typed.length - 1];
    return (wordsByInitial.get(typed.charAt(0)) ?? []).filter(
        (word) =>
            (word[1] === secondLetter || word[word.length - 1] === lastLetter) &&
            isTypoOf(typed, word),
    );
}

/** Returns the lexicon words that `typed` stands for. Only unknown words are spell-corrected. */
export function resolveWord(lexicon: Lexicon, typed: string): string[] {
    const findKnownForms = (word: string) =>
        listBaseForms(word).filter((form) => lexicon.words.has(form));

    const knownForms = findKnownForms(typed);
    if (knownForms.length > 0) {
        return knownForms;
    }
    // Letters are repeated for emphasis: "tolonggg", "heeelp".
    const collapsedForms = findKnownForms(collapseRepeatedLetters(typed));
    if (collapsedForms.length > 0) {
        return collapsedForms;
    }
    return listBaseForms(typed)
        .slice(0, 2)
        .flatMap((form) => findCorrections(lexicon, form))
        .flatMap(findKnownForms);
}
