import type { ContentLink } from '../content';

export const CHAT_ROLES = ['user', 'assistant'] as const;
export type ChatRole = (typeof CHAT_ROLES)[number];

export const CHAT_INTENTS = ['hiking', 'emergency', 'off_topic'] as const;
export type ChatIntent = (typeof CHAT_INTENTS)[number];

export const CHAT_STATUSES = ['sent', 'pending', 'failed'] as const;
export type ChatStatus = (typeof CHAT_STATUSES)[number];

export const CHAT_FAILURES = ['offline', 'error'] as const;
export type ChatFailure = (typeof CHAT_FAILURES)[number];

/** One element of the `messages` array of `POST /chat`. */
export interface ChatTurn {
    role: ChatRole;
    text: string;
}

/** The response body of `POST /chat`. */
export interface ChatReply {
    text: string;
    links: ContentLink[];
    intent: ChatIntent;
}

export interface ChatMessage extends ChatTurn {
    id: string;
    links: ContentLink[];
    /** ISO 8601 date and time. */
    createdAt: string;
    status: ChatStatus;
    /** Set on assistant messages. */
    intent?: ChatIntent;
    /** Set while `status` is `failed`. */
    failure?: ChatFailure;
    /** True for both messages of an exchange that was answered on the device and never sent. */
    isLocal?: boolean;
}
