/** Lower-case ASCII words. Apostrophes are removed, so "can't" and "cant" are the same word. */
export function splitWords(text: string): string[] {
    const plainText = text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'‘’`]/g, '');
    return plainText.match(/[a-z]+|\d+/g) ?? [];
}
