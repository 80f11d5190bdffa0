import * as v from 'valibot';

export const emergencyContactSchema = v.object({ name: v.string(), phoneNumber: v.string() });
export type EmergencyContact = v.InferOutput<typeof emergencyContactSchema>;

// Android and iOS wrap a number copied from the contacts app in bidirectional control characters.
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u202A-\u202E]/g;
// E.164 allows at most 15 digits.
const DIALABLE_NUMBER_PATTERN = /^\+?\d{6,15}$/;

/** "+62 (812) 3456-7890" becomes "+6281234567890". */
export function toDialableNumber(phoneNumber: string): string {
    return phoneNumber.replace(SEPARATOR_PATTERN, '');
}

/** Returns the user-facing error, or null. */
export function validatePhoneNumber(phoneNumber: string): string | null {
    const dialableNumber = toDialableNumber(phoneNumber);
    if (dialableNumber === '') {
        return 'Enter a phone number.';
    }
    if (!DIALABLE_NUMBER_PATTERN.test(dialableNumber)) {
        return 'Use 6 to 15 digits, such as +62 812 3456 7890.';
    }
    return null;
}
