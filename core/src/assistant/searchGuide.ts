import MiniSearch from 'minisearch';
import { gearItems, topics, type ContentLink } from '../content';
import { createLazyGetter } from './createLazyGetter';
import { splitWords } from './splitWords';

const getGuideIndex = createLazyGetter(() => {
    const index = new MiniSearch({
        fields: ['title', 'text'],
        storeFields: ['link'],
        tokenize: splitWords,
    });
    index.addAll([
        ...topics.map(({ id, title, tags }) => ({
            id,
            link: { type: 'topic', id },
            title,
            text: tags,
        })),
        ...gearItems.map(({ id, name, summary }) => ({
            id,
            link: { type: 'gear', id },
            title: name,
            text: summary,
        })),
    ]);
    return index;
});

export function searchGuide(query: string): ContentLink[] {
    return getGuideIndex()
        .search(query, { prefix: true, fuzzy: 0.2, combineWith: 'AND', boost: { title: 3 } })
        .map(({ link }) => link);
}
