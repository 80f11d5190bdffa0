import type { ChatMessage } from '../types';

export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
    return {
        id: 'message-1',
        role: 'user',
        text: 'What should I pack?',
        links: [],
        createdAt: '2027-07-01T02:00:00.000Z',
        status: 'sent',
        ...overrides,
    };
}
