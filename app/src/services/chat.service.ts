import type { ChatReply, ChatTurn } from '@puncak/core';

export interface ChatService {
    /** Rejects on a network error, a timeout, a non-2xx status or a malformed response. */
    requestReply(turns: ChatTurn[]): Promise<ChatReply>;
}
