import { toDialableNumber, validatePhoneNumber } from './emergencyContact';

describe('toDialableNumber', () => {
    it('removes spaces, parentheses and hyphens', () => {
        expect(toDialableNumber(' +62 (812) 3456-7890 ')).toBe('+6281234567890');
    });

    it('removes the control characters of a number pasted from the contacts app', () => {
        expect(toDialableNumber('\u202A0812\u20113456\u20117890\u202C')).toBe('081234567890');
    });
});

describe('validatePhoneNumber', () => {
    it.each(['0812 3456 7890', '+44 20 7946 0000'])('accepts "%s"', (phoneNumber) => {
        expect(validatePhoneNumber(phoneNumber)).toBeNull();
    });

    it('asks for a number when the input is blank', () => {
        expect(validatePhoneNumber('  ')).toBe('Enter a phone number.');
    });

    it.each(['12345', '1234567890123456', 'call Sari', '*21*081234567#', '0812+345678'])(
        'rejects "%s"',
        (phoneNumber) => {
            expect(validatePhoneNumber(phoneNumber)).toMatch(/^Use 6 to 15 digits/);
        },
    );
});
