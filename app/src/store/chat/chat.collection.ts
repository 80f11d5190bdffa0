import type { ChatMessage } from '@puncak/core';
import {
    CHAT_FAILURES,
    CHAT_INTENTS,
    CHAT_ROLES,
    CHAT_STATUSES,
    MAX_THREAD_COUNT,
    bundledLinksSchema,
} from '@puncak/core';
import * as v from 'valibot';
import type { StoredCollection } from '../persistence/StoredCollection';
import { selectHasMessages, selectThread, threadRestored } from './chat.slice';

const threadSchema = v.array(
    v.object({
        id: v.string(),
        role: v.picklist(CHAT_ROLES),
        text: v.string(),
        links: bundledLinksSchema,
        createdAt: v.string(),
        status: v.picklist(CHAT_STATUSES),
        intent: v.optional(v.picklist(CHAT_INTENTS)),
        failure: v.optional(v.picklist(CHAT_FAILURES)),
        isLocal: v.optional(v.boolean()),
    }),
);

/** The request of a message that was stored as pending ended with the previous process. */
function failIfPending(message: ChatMessage): ChatMessage {
    return message.status === 'pending'
        ? { ...message, status: 'failed', failure: 'error' }
        : message;
}

export const chatCollection: StoredCollection<ChatMessage[]> = {
    name: 'chat',
    select: (state): Record<string, ChatMessage[]> =>
        selectHasMessages(state) ? { thread: selectThread(state) } : {},
    restore: ({ thread = [] }) => threadRestored(thread),
    encode: (thread, encryption) => encryption.encrypt(JSON.stringify(thread)),
    async decode(data, encryption) {
        const json = await encryption.decrypt(v.parse(v.string(), data));
        return v.parse(threadSchema, JSON.parse(json)).map(failIfPending);
    },
    merge(older, newer) {
        const messagesById = new Map([...older, ...newer].map((message) => [message.id, message]));
        return [...messagesById.values()].slice(-MAX_THREAD_COUNT);
    },
};
