import OpenAI from 'openai';
import * as v from 'valibot';
import type { ModelConfig } from '../config/model.config';
import { ModelError, ModelTimeoutError } from './language-model';
import type { LanguageModel, ModelAnswer, ModelRequest } from './language-model';
import { ANSWER_JSON_SCHEMA, parseModelAnswer } from './model-answer';

const REFUSAL_ANSWER: ModelAnswer = { intent: 'off_topic', answer: '', links: [] };

const completionSchema = v.object({
    choices: v.tuple([
        v.object({
            finish_reason: v.nullish(v.string()),
            message: v.object({ content: v.nullish(v.string()), refusal: v.nullish(v.string()) }),
        }),
    ]),
});

export function createOpenAiCompatibleModel(config: ModelConfig): LanguageModel {
    const client = new OpenAI({
        baseURL: config.baseUrl,
        apiKey: config.apiKey,
        maxRetries: 0,
        // OPENAI_LOG=debug would otherwise log request bodies.
        logLevel: 'off',
    });

    async function requestCompletion(request: ModelRequest): Promise<unknown> {
        // The client's own `timeout` option ends at the response headers; a signal covers the body.
        const timeoutSignal = AbortSignal.timeout(config.timeoutMs);
        try {
            return await client.chat.completions.create(
                {
                    model: config.modelName,
                    messages: buildMessages(request),
                    response_format: {
                        type: 'json_schema',
                        json_schema: { name: 'answer', strict: true, schema: ANSWER_JSON_SCHEMA },
                    },
                    [config.maxTokensField]: config.maxTokens,
                },
                { signal: AbortSignal.any([request.signal, timeoutSignal]) },
            );
        } catch (error) {
            if (timeoutSignal.aborted) {
                throw new ModelTimeoutError(`no completion within ${config.timeoutMs} ms`);
            }
            // The server's error text may quote the request or the key, so only the status is kept.
            const status = error instanceof OpenAI.APIError ? error.status : undefined;
            throw new ModelError(
                status ? `model server returned status ${status}` : 'no readable model response',
            );
        }
    }

    return {
        async generateAnswer(request) {
            return readCompletion(await requestCompletion(request));
        },
    };
}

function buildMessages({ instructions, passages, turns }: ModelRequest) {
    // Some chat templates reject a conversation that starts with an assistant message.
    const firstUserIndex = turns.findIndex(({ role }) => role === 'user');
    return [
        {
            role: 'system' as const,
            content: `${instructions}\n\nGuide passages:\n${JSON.stringify(passages)}`,
        },
        ...turns.slice(firstUserIndex).map(({ role, text }) => ({ role, content: text })),
    ];
}

function readCompletion(completion: unknown): ModelAnswer {
    const result = v.safeParse(completionSchema, completion);
    if (!result.success) {
        throw new ModelError('model response is not a chat completion');
    }
    const [{ finish_reason: finishReason, message }] = result.output.choices;
    if (message.refusal || finishReason === 'content_filter') {
        return REFUSAL_ANSWER;
    }
    if (finishReason === 'length') {
        throw new ModelError('completion was truncated: raise MODEL_MAX_TOKENS');
    }
    if (!message.content) {
        throw new ModelError('completion content is empty');
    }
    return parseModelAnswer(message.content);
}
