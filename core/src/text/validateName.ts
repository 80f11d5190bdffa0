import { countCharacters } from './characters';

export const MAX_NAME_LENGTH = 60;

/** Validates the name of a trip, route or gear item. Returns the user-facing error, or null. */
export function validateName(name: string): string | null {
    const characterCount = countCharacters(name.trim());
    if (characterCount === 0) {
        return 'Enter a name.';
    }
    if (characterCount > MAX_NAME_LENGTH) {
        return `Use ${MAX_NAME_LENGTH} characters or fewer. This has ${characterCount}.`;
    }
    return null;
}
