// expo-crypto has no implementation under Jest. This is its AES-GCM API on node:crypto.
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export class AESEncryptionKey {
    constructor(bytes) {
        this.bytes = bytes;
    }

    static generate = async () => new AESEncryptionKey(randomBytes(32));
    static import = async (text, encoding) => new AESEncryptionKey(Buffer.from(text, encoding));
    encoded = async (encoding) => this.bytes.toString(encoding);
}

export class AESSealedData {
    constructor(bytes) {
        this.bytes = Buffer.from(bytes);
    }

    static fromCombined(combined) {
        if (typeof combined === 'string') {
            throw new Error('combined must be a Uint8Array: Android rejects a string');
        }
        return new AESSealedData(combined);
    }

    combined = async (encoding) => this.bytes.toString(encoding);
}

export async function aesEncryptAsync(plaintext, key) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return new AESSealedData(Buffer.concat([iv, ciphertext, cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const ciphertext = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
