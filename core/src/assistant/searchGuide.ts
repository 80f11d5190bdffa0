import { gearItems, topics, type ContentLink } from '../content';
import { createLazyGetter } from './createLazyGetter';
import { searchContent } from './searchContent';
import { splitWords } from './splitWords';
import { createTypeaheadEntry, filterEntries, isPrefixOf } from './typeahead';
import { listSynonyms } from './vocabulary';

function createGuideEntry(link: ContentLink, title: string, keywords: string[]) {
    return createTypeaheadEntry(link, title, [...keywords, ...listSynonyms(link)]);
}

const getGuideEntries = createLazyGetter(() => [
    ...topics.map(({ id, title, tags }) => createGuideEntry({ type: 'topic', id }, title, tags)),
    ...gearItems.map(({ id, name, summary }) =>
        createGuideEntry({ type: 'gear', id }, name, [summary]),
    ),
]);

/** Search as you type over topics and gear, best first. A blank `query` returns nothing. */
export function searchGuide(query: string): ContentLink[] {
    const links = filterEntries(getGuideEntries(), splitWords(query), isPrefixOf);
    // Whole questions and typos match no title or keyword.
    return links.length > 0
        ? links
        : searchContent(query).filter(({ type }) => type !== 'mountain');
}
