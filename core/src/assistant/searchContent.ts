import type { ContentLink } from '../content';
import { searchGuide } from './searchGuide';
import { searchMountains } from './searchMountains';
import { splitWords } from './splitText';

export function searchContent(text: string): ContentLink[] {
    const links = splitWords(text)
        .filter((word) => word.length > 4)
        .flatMap((word): ContentLink[] => [
            ...searchMountains(word)
                .slice(0, 1)
                .map(({ id }) => ({ type: 'mountain' as const, id })),
            ...searchGuide(word).slice(0, 2),
        ]);
    return [...new Map(links.map((link) => [link.id, link])).values()];
}
