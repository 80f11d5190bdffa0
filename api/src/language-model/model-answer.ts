import { CHAT_INTENTS, MAX_REPLY_LENGTH, countCharacters } from '@puncak/core';
import * as v from 'valibot';
import { ModelError } from './language-model';
import type { ModelAnswer } from './language-model';

/** Strict mode needs every property required and no additional properties. */
export const ANSWER_JSON_SCHEMA = {
    type: 'object',
    properties: {
        intent: { type: 'string', enum: CHAT_INTENTS },
        answer: { type: 'string' },
        links: {
            type: 'array',
            items: {
                type: 'object',
                properties: {
                    type: { type: 'string', enum: ['topic', 'mountain', 'gear'] },
                    id: { type: 'string' },
                },
                required: ['type', 'id'],
                additionalProperties: false,
            },
        },
    },
    required: ['intent', 'answer', 'links'],
    additionalProperties: false,
};

/** Servers that ignore `response_format` often wrap the JSON in a Markdown code block. */
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/g;

const contentSchema = v.pipe(
    v.string(),
    v.trim(),
    v.transform((content) => content.replace(CODE_FENCE_PATTERN, '')),
    v.parseJson(),
    v.object({
        intent: v.picklist(CHAT_INTENTS),
        answer: v.pipe(
            v.nullish(v.string(), ''),
            v.trim(),
            v.check((answer) => countCharacters(answer) <= MAX_REPLY_LENGTH),
        ),
        links: v.nullish(v.array(v.object({ type: v.string(), id: v.string() })), []),
    }),
    v.forward(
        v.check(({ intent, answer }) => intent !== 'hiking' || answer !== ''),
        ['answer'],
    ),
);

export function parseModelAnswer(content: string): ModelAnswer {
    const result = v.safeParse(contentSchema, content);
    if (!result.success) {
        // The issue's own message quotes the content, which must not be logged.
        const path = v.getDotPath(result.issues[0]);
        throw new ModelError(
            path ? `completion field "${path}" is invalid` : 'completion is not a JSON object',
        );
    }
    return result.output;
}
