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
