import type { ChatReply } from '@puncak/core';
import type { ChatService } from '../../app/src/services/chat.service';

const SLOW_DELAY_MS = 5000;

const CANNED_REPLY: ChatReply = {
    text: 'Pack a rain jacket, a warm layer and a headlamp, even for a day hike.',
    links: [
        { type: 'topic', id: 'packing' },
        { type: 'gear', id: 'rain-jacket' },
    ],
    intent: 'hiking',
};

/** `scenario` is `error` or `slow`; any other value answers immediately. */
export function createFakeChatService(scenario?: string | null): ChatService {
    return {
        async requestReply() {
            if (scenario === 'error') {
                throw new Error('chat scenario "error" rejects every request');
            }
            if (scenario === 'slow') {
                await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
            }
            return CANNED_REPLY;
        },
    };
}
