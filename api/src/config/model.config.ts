import * as v from 'valibot';
import { createIntegerSchema, parseEnvironment } from './environment';
import type { Environment } from './environment';

/** Two seconds under the app's timeout, so that the app receives the 504. */
const MODEL_TIMEOUT_MS = 8000;
/** Servers disagree on the name of this field, and some reject a request with both. */
const MAX_TOKENS_FIELDS = ['max_tokens', 'max_completion_tokens'] as const;
const URL_MESSAGE = 'must be an http or https URL';

export interface ModelConfig {
    baseUrl: string;
    modelName: string;
    apiKey: string;
    maxTokens: number;
    maxTokensField: (typeof MAX_TOKENS_FIELDS)[number];
    timeoutMs: number;
}

export function parseModelConfig(environment: Environment): ModelConfig {
    const variables = parseEnvironment(
        {
            MODEL_BASE_URL: v.pipe(
                v.string(),
                v.url(URL_MESSAGE),
                v.regex(/^https?:\/\//, URL_MESSAGE),
            ),
            MODEL_NAME: v.string(),
            MODEL_API_KEY: v.string(),
            MODEL_MAX_TOKENS: v.optional(createIntegerSchema(1), '700'),
            MODEL_MAX_TOKENS_FIELD: v.optional(
                v.picklist(MAX_TOKENS_FIELDS, `must be ${MAX_TOKENS_FIELDS.join(' or ')}`),
                'max_tokens',
            ),
        },
        environment,
    );
    return {
        baseUrl: variables.MODEL_BASE_URL,
        modelName: variables.MODEL_NAME,
        apiKey: variables.MODEL_API_KEY,
        maxTokens: variables.MODEL_MAX_TOKENS,
        maxTokensField: variables.MODEL_MAX_TOKENS_FIELD,
        timeoutMs: MODEL_TIMEOUT_MS,
    };
}
