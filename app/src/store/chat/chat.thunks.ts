import type { ChatMessage, ChatReply } from '@puncak/core';
import { buildChatHistory, buildEmergencyReply, detectEmergency } from '@puncak/core';
import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../createStore';
import { selectIsOffline } from '../network/network.slice';
import { questionAsked, questionFailed, replyReceived, selectThread } from './chat.slice';

function createQuestionMessage(text: string): ChatMessage {
    const createdAt = new Date().toISOString();
    return { id: nanoid(), createdAt, role: 'user', status: 'pending', text, links: [] };
}

function createReplyMessage(reply: ChatReply): ChatMessage {
    const createdAt = new Date().toISOString();
    return { id: nanoid(), createdAt, role: 'assistant', status: 'sent', ...reply };
}

/** Needs no network, and keeps the exchange out of every later request. */
function answerEmergency(question: ChatMessage): AppThunk {
    return (dispatch) => {
        const reply = { ...createReplyMessage(buildEmergencyReply(question.text)), isLocal: true };
        dispatch(questionAsked({ ...question, isLocal: true }));
        dispatch(replyReceived({ questionId: question.id, reply }));
    };
}

function deliverQuestion(question: ChatMessage): AppThunk<Promise<void>> {
    return async (dispatch, getState, { chat }) => {
        const questionId = question.id;
        dispatch(questionAsked(question));
        if (selectIsOffline(getState())) {
            dispatch(questionFailed({ questionId, failure: 'offline' }));
            return;
        }
        try {
            const turns = buildChatHistory(selectThread(getState()), question.text);
            const reply = createReplyMessage(await chat.requestReply(turns));
            dispatch(replyReceived({ questionId, reply }));
        } catch {
            const failure = selectIsOffline(getState()) ? 'offline' : 'error';
            dispatch(questionFailed({ questionId, failure }));
        }
    };
}

export function askQuestion(text: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const question = createQuestionMessage(text.trim());
        if (detectEmergency(question.text)) {
            dispatch(answerEmergency(question));
        } else {
            await dispatch(deliverQuestion(question));
        }
    };
}

export function retryQuestion(questionId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const question = selectThread(getState()).find(({ id }) => id === questionId);
        if (question?.status === 'failed') {
            await dispatch(deliverQuestion({ ...question, status: 'pending', failure: undefined }));
        }
    };
}
