import words from '../../content/vocabulary/words.json';
import { createLazyGetter } from './createLazyGetter';

const getStopWords = createLazyGetter(() => new Set(words.stopWords.split(' ')));

/** Lower-cases `text` and removes accents and apostrophes, so "Can’t" equals "cant". */
export function normalizeText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'‘’`]/g, '');
}

export function splitWords(text: string): string[] {
    return normalizeText(text).match(/[a-z]+|\d+/g) ?? [];
}

export function isStopWord(word: string): boolean {
    return getStopWords().has(word);
}
