import { isWithinEditDistance } from './editDistance';

describe('isWithinEditDistance', () => {
    it.each([
        ['an insertion', 'summmit'],
        ['a deletion', 'sumit'],
        ['a replacement', 'summet'],
        ['a transposition', 'summti'],
    ])('counts %s as one edit', (_kind, typed) => {
        expect(isWithinEditDistance(typed, 'summit', 1)).toBe(true);
    });

    it('rejects more edits than maxEdits', () => {
        expect(isWithinEditDistance('sumet', 'summit', 1)).toBe(false);
    });

    it('accepts two edits when maxEdits is 2', () => {
        expect(isWithinEditDistance('sumet', 'summit', 2)).toBe(true);
    });
});
