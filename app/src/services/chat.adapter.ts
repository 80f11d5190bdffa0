import { CHAT_INTENTS, MAX_REPLY_LENGTH, bundledLinksSchema, countCharacters } from '@puncak/core';
import axios from 'axios';
import * as v from 'valibot';
import type { ChatService } from './chat.service';
import { DEFAULT_TIMEOUT_MS, runWithDeadline } from './runWithDeadline';

const replySchema = v.object({
    text: v.pipe(
        v.string(),
        v.trim(),
        v.nonEmpty(),
        v.check((text) => countCharacters(text) <= MAX_REPLY_LENGTH),
    ),
    links: bundledLinksSchema,
    intent: v.optional(v.picklist(CHAT_INTENTS), 'hiking'),
});

interface ChatServiceOptions {
    /** Undefined in a build without a server. */
    baseUrl: string | undefined;
    timeoutMs?: number;
}

export function createChatService({
    baseUrl,
    timeoutMs = DEFAULT_TIMEOUT_MS,
}: ChatServiceOptions): ChatService {
    return {
        async requestReply(turns) {
            if (!baseUrl) {
                throw new Error('baseUrl is not set: configure EXPO_PUBLIC_API_URL');
            }
            const response = await runWithDeadline(timeoutMs, (signal) =>
                axios.post('/chat', { messages: turns }, { baseURL: baseUrl, signal }),
            );
            return v.parse(replySchema, response.data);
        },
    };
}
