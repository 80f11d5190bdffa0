import { truncateCharacters } from '../text';
import { MAX_HISTORY_COUNT, MAX_MESSAGE_LENGTH } from './limits';
import type { ChatMessage, ChatTurn } from './types';

/** Returns the request's turns: the latest delivered messages of `thread`, then `question`. */
export function buildChatHistory(thread: ChatMessage[], question: string): ChatTurn[] {
    const deliveredMessages = thread.filter(({ status, isLocal }) => status === 'sent' && !isLocal);
    const turns: ChatTurn[] = [...deliveredMessages, { role: 'user', text: question }];

    return turns.slice(-MAX_HISTORY_COUNT).map(({ role, text }) => ({
        role,
        text: truncateCharacters(text.trim(), MAX_MESSAGE_LENGTH),
    }));
}
