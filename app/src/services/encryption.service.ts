export interface EncryptionService {
    /** Returns base64 ciphertext. Creates the key if none is stored. */
    encrypt(plaintext: string): Promise<string>;
    /** Rejects if the key is missing or `ciphertext` is damaged. */
    decrypt(ciphertext: string): Promise<string>;
    deleteKey(): Promise<void>;
}
