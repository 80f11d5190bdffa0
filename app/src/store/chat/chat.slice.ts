import type { ChatFailure, ChatMessage } from '@puncak/core';
import { MAX_THREAD_COUNT } from '@puncak/core';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

/** Oldest first. */
const initialState: ChatMessage[] = [];

export const chatSlice = createSlice({
    name: 'chat',
    initialState,
    reducers: {
        threadRestored: (_thread, { payload }: PayloadAction<ChatMessage[]>) => payload,
        threadCleared: () => initialState,
        /** A retried question moves to the end, where its reply will be in view. */
        questionAsked(thread, { payload: question }: PayloadAction<ChatMessage>) {
            const otherMessages = thread.filter(({ id }) => id !== question.id);
            return [...otherMessages, question].slice(-MAX_THREAD_COUNT);
        },
        questionFailed(
            thread,
            { payload }: PayloadAction<{ questionId: string; failure: ChatFailure }>,
        ) {
            const question = thread.find(({ id }) => id === payload.questionId);
            if (question) {
                question.status = 'failed';
                question.failure = payload.failure;
            }
        },
        /** Inserts the reply after its question, or discards it if the question was deleted. */
        replyReceived(
            thread,
            { payload }: PayloadAction<{ questionId: string; reply: ChatMessage }>,
        ) {
            const question = thread.find(({ id }) => id === payload.questionId);
            if (question) {
                question.status = 'sent';
                thread.splice(thread.indexOf(question) + 1, 0, payload.reply);
                thread.splice(0, thread.length - MAX_THREAD_COUNT);
            }
        },
    },
    selectors: {
        selectThread: (thread) => thread,
        selectHasMessages: (thread) => thread.length > 0,
    },
});

export const { threadRestored, threadCleared, questionAsked, questionFailed, replyReceived } =
    chatSlice.actions;
export const { selectThread, selectHasMessages } = chatSlice.selectors;
