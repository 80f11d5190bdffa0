import { splitWords } from './splitWords';

export interface TypeaheadEntry<Item> {
    item: Item;
    titleWords: string[];
    /** The words of the title and the keywords. */
    words: string[];
}

type WordMatcher = (queryWord: string, entryWord: string) => boolean;

export function createTypeaheadEntry<Item>(
    item: Item,
    title: string,
    keywords: string[],
): TypeaheadEntry<Item> {
    return {
        item,
        titleWords: splitWords(title),
        words: splitWords([title, ...keywords].join(' ')),
    };
}

export function isPrefixOf(queryWord: string, entryWord: string): boolean {
    return entryWord.startsWith(queryWord);
}

/** Returns the items that match every query word, title matches first and otherwise in order. */
export function filterEntries<Item>(
    entries: TypeaheadEntry<Item>[],
    queryWords: string[],
    isMatch: WordMatcher,
): Item[] {
    if (queryWords.length === 0) {
        return [];
    }
    const countMatches = (words: string[]) =>
        queryWords.filter((queryWord) => words.some((word) => isMatch(queryWord, word))).length;
    return entries
        .filter(({ words }) =>
            queryWords.every((queryWord) => words.some((word) => isMatch(queryWord, word))),
        )
        .map(({ item, titleWords }) => ({ item, titleMatchCount: countMatches(titleWords) }))
        .sort((left, right) => right.titleMatchCount - left.titleMatchCount)
        .map(({ item }) => item);
}
