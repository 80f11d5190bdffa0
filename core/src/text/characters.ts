/** Counts Unicode code points, so a surrogate pair is one character in the app and the API. */
export function countCharacters(text: string): number {
    return Array.from(text).length;
}

export function truncateCharacters(text: string, maxLength: number): string {
    return Array.from(text).slice(0, maxLength).join('');
}
