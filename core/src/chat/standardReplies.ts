import { searchContent } from '../assistant';
import { LOCAL_EMERGENCY_NUMBER, SEARCH_AND_RESCUE_NUMBER } from '../emergency';
import { MAX_LINK_COUNT } from './limits';
import type { ChatReply } from './types';

export const EMERGENCY_REPLY_TEXT =
    `Basarnas search and rescue answers ${SEARCH_AND_RESCUE_NUMBER} day and night, for free. ` +
    `Or try ${LOCAL_EMERGENCY_NUMBER}, where available. ` +
    'Say where you are, what happened and how many need help.';

export const OFF_TOPIC_REPLY: ChatReply = {
    text:
        'I can only help with hiking: mountains, routes, gear, weather and staying safe. ' +
        `If someone is in danger, call search and rescue on ${SEARCH_AND_RESCUE_NUMBER}, ` +
        `or ${LOCAL_EMERGENCY_NUMBER} where available.`,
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
