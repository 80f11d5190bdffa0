import { buildChatMessage } from '@puncak/core/src/chat/test/buildChatMessage';
import { createTestServices } from '../../../test/createTestServices';
import { openStore } from '../../../test/openStore';
import { connectionChanged } from '../network/network.slice';
import { chatCollection } from './chat.collection';
import { questionAsked, selectThread, threadCleared } from './chat.slice';
import { askQuestion, retryQuestion } from './chat.thunks';

const REPLY = { text: 'An answer.', links: [], intent: 'hiking' };
const EMERGENCY_TEXT = 'my friend is unconscious';

/** Each request stays pending until the test settles its entry in `requests`. */
async function openChat() {
    const requests = [];
    const requestReply = (turns) =>
        new Promise((resolve, reject) => requests.push({ turns, resolve, reject }));
    const context = await openStore(createTestServices({ chat: { requestReply } }));
    const getThread = () => selectThread(context.store.getState());
    const getTexts = () => getThread().map(({ text }) => text);

    async function restoreThread() {
        await context.persistence.saveChanges();
        return selectThread((await openStore(context.services)).store.getState());
    }

    return {
        ...context,
        dispatch: context.store.dispatch,
        requests,
        getThread,
        getTexts,
        restoreThread,
    };
}

async function openChatWithFailedQuestion() {
    const chat = await openChat();
    const delivery = chat.dispatch(askQuestion('First?'));
    chat.requests.pop().reject(new Error('status 502'));
    await delivery;
    return { ...chat, questionId: chat.getThread()[0].id };
}

describe('askQuestion', () => {
    it('inserts a reply after its own question', async () => {
        const { dispatch, requests, getTexts } = await openChat();
        const firstDelivery = dispatch(askQuestion('First?'));
        dispatch(askQuestion('Second?'));

        requests[0].resolve(REPLY);
        await firstDelivery;

        expect(getTexts()).toEqual(['First?', 'An answer.', 'Second?']);
    });

    it('sends the delivered messages as history', async () => {
        const { dispatch, requests } = await openChat();
        const firstDelivery = dispatch(askQuestion('First?'));
        requests[0].resolve(REPLY);
        await firstDelivery;

        dispatch(askQuestion(' Second? '));

        expect(requests[1].turns).toEqual([
            { role: 'user', text: 'First?' },
            { role: 'assistant', text: 'An answer.' },
            { role: 'user', text: 'Second?' },
        ]);
    });

    it('never sends an emergency, even as history', async () => {
        const { dispatch, requests } = await openChat();
        await dispatch(askQuestion(EMERGENCY_TEXT));

        dispatch(askQuestion('Next?'));

        expect(requests.map(({ turns }) => turns)).toEqual([[{ role: 'user', text: 'Next?' }]]);
    });

    it('reports offline when the network is lost during the request', async () => {
        const { dispatch, requests, getThread } = await openChat();
        const delivery = dispatch(askQuestion('First?'));

        dispatch(connectionChanged({ isOffline: true }));
        requests[0].reject(new Error('Network Error'));
        await delivery;

        expect(getThread()).toMatchObject([{ status: 'failed', failure: 'offline' }]);
    });

    it('discards a reply that arrives after the thread is cleared', async () => {
        const { dispatch, requests, getThread } = await openChat();
        const delivery = dispatch(askQuestion('First?'));

        dispatch(threadCleared());
        requests[0].resolve(REPLY);
        await delivery;

        expect(getThread()).toEqual([]);
    });

    it('stores nothing for a reply that arrives after all data is deleted', async () => {
        const { dispatch, requests, persistence, services } = await openChat();
        const delivery = dispatch(askQuestion('First?'));

        await persistence.deleteAllData();
        requests[0].resolve(REPLY);
        await delivery;
        await persistence.saveChanges();

        expect(await services.storage.getAllKeys()).toEqual([]);
    });
});

describe('retryQuestion', () => {
    it('moves the question to the end without duplicating it', async () => {
        const { dispatch, questionId, getTexts } = await openChatWithFailedQuestion();
        dispatch(askQuestion('Second?'));

        dispatch(retryQuestion(questionId));

        expect(getTexts()).toEqual(['Second?', 'First?']);
    });

    it('sends one request when called twice', async () => {
        const { dispatch, questionId, requests } = await openChatWithFailedQuestion();

        dispatch(retryQuestion(questionId));
        dispatch(retryQuestion(questionId));

        expect(requests.map(({ turns }) => turns)).toEqual([[{ role: 'user', text: 'First?' }]]);
    });
});

describe('stored thread', () => {
    it('is restored unchanged', async () => {
        const { dispatch, getThread, restoreThread } = await openChat();
        await dispatch(askQuestion(EMERGENCY_TEXT));

        expect(await restoreThread()).toEqual(getThread());
    });

    it('is encrypted', async () => {
        const { dispatch, persistence, services } = await openChat();
        await dispatch(askQuestion(EMERGENCY_TEXT));

        await persistence.saveChanges();

        expect(services.storage.values.get('chat/thread')).toMatch(
            /^{"version":1,"data":"[\w+/=]+"}$/,
        );
    });

    it('restores a pending message as failed', async () => {
        const { dispatch, restoreThread } = await openChat();
        dispatch(askQuestion('First?'));

        expect(await restoreThread()).toMatchObject([{ status: 'failed', failure: 'error' }]);
    });

    it('keeps the latest 200 of 5,000 messages', async () => {
        const { dispatch, restoreThread } = await openChat();
        for (let index = 0; index < 5000; index += 1) {
            dispatch(questionAsked(buildChatMessage({ id: `${index}`, text: 'a'.repeat(500) })));
        }

        const thread = await restoreThread();

        expect([thread.length, thread[0].id]).toEqual([200, '4800']);
    });

    it('stays under 2 MB with the longest questions and replies', async () => {
        const { dispatch, requests, persistence, services } = await openChat();
        for (let index = 0; index < 101; index += 1) {
            dispatch(askQuestion('🌋'.repeat(500)));
        }
        requests.forEach(({ resolve }) => resolve({ ...REPLY, text: '🌋'.repeat(3000) }));
        await jest.advanceTimersByTimeAsync(0);

        await persistence.saveChanges();

        expect(services.storage.values.get('chat/thread').length).toBeLessThan(2_000_000);
    });

    it('merges a recovered thread before the newer one', () => {
        const [first, second, third] = ['1', '2', '3'].map((id) => buildChatMessage({ id }));

        expect(chatCollection.merge([first, second], [second, third])).toEqual([
            first,
            second,
            third,
        ]);
    });
});
