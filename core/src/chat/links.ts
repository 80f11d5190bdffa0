import * as v from 'valibot';
import { isBundledLink } from '../content';
import type { ContentLink } from '../content';
import { MAX_LINK_COUNT } from './limits';

/** Drops duplicates and links outside the bundled content, and keeps the first few. */
export function sanitizeLinks(links: { type: string; id: string }[]): ContentLink[] {
    const linksByKey = new Map(
        links.filter(isBundledLink).map(({ type, id }) => [`${type}/${id}`, { type, id }]),
    );
    return Array.from(linksByKey.values()).slice(0, MAX_LINK_COUNT);
}

/** Parses links from a response or from storage, either of which may name other content. */
export const bundledLinksSchema = v.pipe(
    v.array(v.object({ type: v.string(), id: v.string() })),
    v.transform(sanitizeLinks),
);
