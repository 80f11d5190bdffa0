import { getMountain, mountains, routes, type Mountain } from '../content';
import { createLazyGetter } from './createLazyGetter';
import { isWithinEditDistance } from './matching/editDistance';
import { searchContent } from './searchContent';
import { splitWords } from './splitWords';
import { createTypeaheadEntry, filterEntries, isPrefixOf } from './typeahead';

const NAME_PREFIXES = ['gunung', 'gn', 'mount', 'mountain', 'mt', 'via'];
/** A single letter is more likely to start a name, as "m" starts "Merbabu". */
const MIN_NAME_PREFIX_LENGTH = 2;
const MIN_TYPO_LENGTH = 4;

const getMountainEntries = createLazyGetter(() =>
    mountains.map((mountain) => {
        const routeNames = routes
            .filter(({ mountainId }) => mountainId === mountain.id)
            .map(({ name }) => name);
        return createTypeaheadEntry(mountain, mountain.name, [mountain.province, ...routeNames]);
    }),
);

function isNamePrefix(word: string): boolean {
    return (
        word.length >= MIN_NAME_PREFIX_LENGTH &&
        NAME_PREFIXES.some((prefix) => isPrefixOf(word, prefix))
    );
}

/** Tolerates one typo, in a whole word or in the part typed so far. */
function isNearPrefixOf(queryWord: string, entryWord: string): boolean {
    const maxEdits = queryWord.length < MIN_TYPO_LENGTH ? 0 : 1;
    return [entryWord, entryWord.slice(0, queryWord.length)].some((word) =>
        isWithinEditDistance(queryWord, word, maxEdits),
    );
}

/** Search as you type by name, province or route name. A blank `query` returns every mountain. */
export function searchMountains(query: string): Mountain[] {
    const words = splitWords(query);
    if (query.trim() === '' || (words.length > 0 && words.every(isNamePrefix))) {
        return mountains;
    }
    const keywords = words.filter((word) => !isNamePrefix(word));
    for (const isMatch of [isPrefixOf, isNearPrefixOf]) {
        const matches = filterEntries(getMountainEntries(), keywords, isMatch);
        if (matches.length > 0) {
            return matches;
        }
    }
    // The vocabulary knows other names, such as "Lombok" and "Jawa Barat".
    return searchContent(query)
        .filter(({ type }) => type === 'mountain')
        .map(({ id }) => getMountain(id));
}
