import { CHAT_INTENTS, MAX_REPLY_LENGTH, countCharacters, sanitizeLinks } from '@puncak/core';
import axios from 'axios';
import * as v from 'valibot';
import type { ChatService } from './chat.service';

const DEFAULT_TIMEOUT_MS = 10_000;

const replySchema = v.object({
    text: v.pipe(
        v.string(),
        v.trim(),
        v.nonEmpty(),
        v.check((text) => countCharacters(text) <= MAX_REPLY_LENGTH),
    ),
    links: v.pipe(
        v.array(v.object({ type: v.string(), id: v.string() })),
        v.transform(sanitizeLinks),
    ),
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
            // On iOS, axios's `timeout` sets an idle interval rather than a deadline.
            const controller = new AbortController();
            const timer = setTimeout(() => controller.abort(), timeoutMs);
            try {
                const response = await axios.post(
                    '/chat',
                    { messages: turns },
                    { baseURL: baseUrl, signal: controller.signal },
                );
                return v.parse(replySchema, response.data);
            } finally {
                clearTimeout(timer);
            }
        },
    };
}
