import { listPassages, type Passage } from './passages';
import { searchContent } from './searchContent';

export function findPassages(text: string, limit: number): Passage[] {
    const passages = listPassages();
    return searchContent(text)
        .flatMap(({ id }) => passages.filter(({ link }) => link.id === id))
        .slice(0, limit);
}
