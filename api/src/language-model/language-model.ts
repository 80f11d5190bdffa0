import type { ChatIntent, ChatTurn } from '@puncak/core';
import type { Passage } from '@puncak/core/server';

/** Injection token of the `LanguageModel`. */
export const LANGUAGE_MODEL = Symbol('LanguageModel');

export interface ModelRequest {
    /** Contains no user text. */
    instructions: string;
    /** Bundled content, best match first. */
    passages: Passage[];
    /** Ends with the user's question. */
    turns: ChatTurn[];
    /** Aborts when the client disconnects. */
    signal: AbortSignal;
}

export interface ModelAnswer {
    intent: ChatIntent;
    /** May be empty unless `intent` is `hiking`. */
    answer: string;
    /** May name content that does not exist. */
    links: { type: string; id: string }[];
}

export interface LanguageModel {
    /** Rejects with a `ModelError`. */
    generateAnswer(request: ModelRequest): Promise<ModelAnswer>;
}

/** Its message is logged, so it must contain neither message text nor the API key. */
export class ModelError extends Error {}

export class ModelTimeoutError extends ModelError {}
