import { BadRequestException } from '@nestjs/common';
import type { PipeTransform } from '@nestjs/common';
import {
    CHAT_ROLES,
    MAX_HISTORY_COUNT,
    MAX_MESSAGE_LENGTH,
    isValidMessageText,
} from '@puncak/core';
import type { ChatTurn } from '@puncak/core';
import * as v from 'valibot';

export interface ChatRequest {
    messages: ChatTurn[];
}

const COUNT_MESSAGE = `must contain 1 to ${MAX_HISTORY_COUNT} messages`;

/** Valibot reports a missing property through the message of the enclosing object. */
function describeObjectIssue(issue: v.ObjectIssue): string {
    return issue.expected === 'Object' ? 'must be a JSON object' : 'is required';
}

const turnSchema = v.object(
    {
        role: v.picklist(CHAT_ROLES, 'must be "user" or "assistant"'),
        text: v.pipe(
            v.string('must be a string'),
            v.trim(),
            v.check(isValidMessageText, `must be 1 to ${MAX_MESSAGE_LENGTH} characters`),
        ),
    },
    describeObjectIssue,
);

const requestSchema = v.object(
    {
        messages: v.pipe(
            v.array(turnSchema, 'must be an array'),
            v.minLength(1, COUNT_MESSAGE),
            v.maxLength(MAX_HISTORY_COUNT, COUNT_MESSAGE),
            v.check((turns) => turns.at(-1)?.role === 'user', 'must end with role "user"'),
        ),
    },
    describeObjectIssue,
);

export class ChatRequestPipe implements PipeTransform<unknown, ChatRequest> {
    transform(body: unknown): ChatRequest {
        const result = v.safeParse(requestSchema, body, { abortEarly: true });
        if (!result.success) {
            const [issue] = result.issues;
            throw new BadRequestException(`${v.getDotPath(issue) ?? 'body'} ${issue.message}`);
        }
        return result.output;
    }
}
