import { searchContent } from '../assistant';
import { MAX_LINK_COUNT } from './limits';
import type { ChatReply } from './types';

export const EMERGENCY_REPLY_TEXT =
    'Call Basarnas search and rescue on 115. It is free, day and night. You can also try 112, ' +
    'where available. Say where you are, what happened and how many of you there are.';

export const OFF_TOPIC_REPLY: ChatReply = {
    text:
        'I can only help with hiking: mountains, routes, gear, weather and staying safe. ' +
        'If someone is in danger, call search and rescue on 115, or 112 where available.',
    links: [],
    intent: 'off_topic',
};

/** The standard rescue reply, with links to the topics closest to `question`. */
export function buildEmergencyReply(question: string): ChatReply {
    const topicLinks = searchContent(question).filter(({ type }) => type === 'topic');
    return {
        text: EMERGENCY_REPLY_TEXT,
        links: topicLinks.slice(0, MAX_LINK_COUNT),
        intent: 'emergency',
    };
}
