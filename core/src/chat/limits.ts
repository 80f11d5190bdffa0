import { countCharacters } from '../text';

/** Characters in one message of a request. */
export const MAX_MESSAGE_LENGTH = 500;
/** Messages in one request, the new question included. */
export const MAX_HISTORY_COUNT = 10;
/** Messages kept on the device. */
export const MAX_THREAD_COUNT = 200;
/** Keeps a full encrypted thread under Android's limit of about 2 MB per stored value. */
export const MAX_REPLY_LENGTH = 3000;
export const MAX_LINK_COUNT = 3;

export function countMessageCharacters(text: string): number {
    return countCharacters(text.trim());
}

export function isValidMessageText(text: string): boolean {
    const characterCount = countMessageCharacters(text);
    return characterCount >= 1 && characterCount <= MAX_MESSAGE_LENGTH;
}
