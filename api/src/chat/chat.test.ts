import { EMERGENCY_REPLY_TEXT, OFF_TOPIC_REPLY, buildChatHistory } from '@puncak/core';
import type { ChatMessage } from '@puncak/core';
import { buildChatMessage } from '../../../core/src/chat/test/buildChatMessage';
import { respondWithAnswer } from '../test/modelServer';
import { startTestApi } from '../test/testApi';

const EMERGENCY_QUESTION = 'my friend is unconscious and not breathing';
const QUESTION = { role: 'user', text: 'How high is Gede?' };

describe('standard replies', () => {
    it('answers a detected emergency with the rescue reply', async () => {
        const { postQuestion } = await startTestApi();

        const response = await postQuestion(EMERGENCY_QUESTION);

        expect(response.body).toMatchObject({ intent: 'emergency', text: EMERGENCY_REPLY_TEXT });
    });

    it('makes no model call for a detected emergency', async () => {
        const { postQuestion, modelRequests } = await startTestApi();

        await postQuestion(EMERGENCY_QUESTION);

        expect(modelRequests).toEqual([]);
    });

    it.each([
        ['emergency', EMERGENCY_REPLY_TEXT],
        ['off_topic', OFF_TOPIC_REPLY.text],
    ])("replaces the model's answer when its intent is %s", async (intent, text) => {
        const { postQuestion } = await startTestApi({
            handleModelRequest: respondWithAnswer({ intent }),
        });

        const response = await postQuestion();

        expect(response.body).toMatchObject({ intent, text });
    });
});

describe('prompt', () => {
    it('contains the passages that match the question', async () => {
        const { postQuestion, modelRequests } = await startTestApi();

        await postQuestion('How hard is Rinjani?');

        expect(modelRequests[0]!.body.messages[0]!.content).toContain(
            '"link":{"type":"mountain","id":"rinjani"}',
        );
    });

    it('contains the subject of an earlier question for a follow-up', async () => {
        const { postTurns, modelRequests } = await startTestApi();

        await postTurns([
            { role: 'user', text: 'How hard is Rinjani?' },
            { role: 'assistant', text: 'It is a long climb.' },
            { role: 'user', text: 'and how cold is it there?' },
        ]);

        expect(modelRequests[0]!.body.messages[0]!.content).toContain(
            '"link":{"type":"mountain","id":"rinjani"}',
        );
    });

    it('keeps user text out of the system message', async () => {
        const { postQuestion, modelRequests } = await startTestApi();

        await postQuestion('How hard is Rinjani? marker-7391');

        const messagesWithMarker = modelRequests[0]!.body.messages.filter(({ content }) =>
            content.includes('marker-7391'),
        );
        expect(messagesWithMarker.map(({ role }) => role)).toEqual(['user']);
    });
});

describe('request validation', () => {
    it.each([
        ['body must be a JSON object', undefined],
        ['messages is required', {}],
        ['messages must be an array', { messages: 'hello' }],
        ['messages must contain 1 to 10 messages', { messages: [] }],
        ['messages must contain 1 to 10 messages', { messages: Array(11).fill(QUESTION) }],
        ['messages must end with role "user"', { messages: [{ ...QUESTION, role: 'assistant' }] }],
        ['messages.0 must be a JSON object', { messages: [null] }],
        [
            'messages.0.role must be "user" or "assistant"',
            { messages: [{ ...QUESTION, role: 'system' }] },
        ],
        ['messages.0.text is required', { messages: [{ role: 'user' }] }],
        ['messages.0.text must be a string', { messages: [{ ...QUESTION, text: 7 }] }],
        ['messages.0.text must be 1 to 500 characters', { messages: [{ ...QUESTION, text: ' ' }] }],
        [
            'messages.1.text must be 1 to 500 characters',
            { messages: [QUESTION, { ...QUESTION, text: 'a'.repeat(501) }] },
        ],
    ])('returns 400 with "%s"', async (expectedMessage, body) => {
        const { client } = await startTestApi();

        const response = await client.post('/chat').send(body);

        expect(response.body).toMatchObject({ statusCode: 400, message: expectedMessage });
    });

    it('accepts 10 messages of 500 emoji written as JSON escapes', async () => {
        const { client } = await startTestApi();
        const message = `{"role":"user","text":"${'\\ud83c\\udf0b'.repeat(500)}"}`;

        await client
            .post('/chat')
            .type('json')
            .send(`{"messages":[${Array(10).fill(message).join()}]}`)
            .expect(200);
    });

    it('accepts every turn of a 12-turn conversation with long replies and emoji', async () => {
        const answer = 'Step by step 🥾👨‍👩‍👧🌋 '.repeat(100);
        const { postTurns } = await startTestApi({
            handleModelRequest: respondWithAnswer({ answer }),
        });
        const question = `What should I pack? ${'🎒'.repeat(480)}`;
        const thread: ChatMessage[] = [];
        const statuses: number[] = [];

        for (let turnIndex = 0; turnIndex < 12; turnIndex += 1) {
            const { status, body } = await postTurns(buildChatHistory(thread, question));
            statuses.push(status);
            thread.push(
                buildChatMessage({ text: question }),
                buildChatMessage({ role: 'assistant', text: body.text }),
            );
        }

        expect(statuses).toEqual(Array(12).fill(200));
    });
});

describe('daily model call limit', () => {
    const environment = { DAILY_MODEL_CALL_LIMIT: '1' };

    afterEach(() => jest.restoreAllMocks());

    it('returns 503 once it is reached', async () => {
        const { postQuestion } = await startTestApi({ environment });
        await postQuestion().expect(200);

        await postQuestion().expect(503);
    });

    it('does not apply to emergencies', async () => {
        const { postQuestion } = await startTestApi({ environment });
        await postQuestion();

        await postQuestion(EMERGENCY_QUESTION).expect(200);
    });

    it('resets at midnight UTC', async () => {
        const { postQuestion } = await startTestApi({ environment });
        const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-07-10T23:59:59Z'));
        await postQuestion();

        nowSpy.mockReturnValue(Date.parse('2027-07-11T00:00:00Z'));

        await postQuestion().expect(200);
    });
});
