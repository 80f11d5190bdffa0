import { once } from 'node:events';
import { OFF_TOPIC_REPLY } from '@puncak/core';
import {
    VALID_ANSWER,
    respondWithAnswer,
    respondWithJson,
    respondWithMessage,
} from '../test/modelServer';
import { TEST_API_KEY, startTestApi } from '../test/testApi';

const VALID_CONTENT = JSON.stringify(VALID_ANSWER);

describe('model request', () => {
    it('posts to the configured URL with the model name and key', async () => {
        const { postQuestion, modelRequests } = await startTestApi();

        await postQuestion();

        expect(modelRequests[0]).toMatchObject({
            url: '/v1/chat/completions',
            headers: { authorization: `Bearer ${TEST_API_KEY}` },
            body: { model: 'test-model', response_format: { type: 'json_schema' } },
        });
    });

    it.each(['max_tokens', 'max_completion_tokens'])(
        'sends %s as the only token limit when configured',
        async (field) => {
            const { postQuestion, modelRequests } = await startTestApi({
                environment: { MODEL_MAX_TOKENS_FIELD: field },
            });

            await postQuestion();

            expect(
                Object.keys(modelRequests[0]!.body).filter((key) => key.startsWith('max_')),
            ).toEqual([field]);
        },
    );

    it('drops an assistant message that precedes the first user message', async () => {
        const { postTurns, modelRequests } = await startTestApi();

        await postTurns([
            { role: 'assistant', text: 'An earlier answer.' },
            { role: 'user', text: 'How high is Gede?' },
        ]);

        expect(modelRequests[0]!.body.messages.map(({ role }) => role)).toEqual(['system', 'user']);
    });

    it('is cancelled when the client disconnects', async () => {
        let modelConnectionClosed: Promise<unknown> | undefined;
        const { postQuestion, logLines } = await startTestApi({
            modelTimeoutMs: 600_000,
            handleModelRequest(response) {
                modelConnectionClosed = once(response, 'close');
                clientRequest.abort();
            },
        });
        const clientRequest = postQuestion();

        await expect(clientRequest).rejects.toThrow('Aborted');

        await expect(modelConnectionClosed).resolves.toEqual([]);
        expect(logLines.filter((line) => line.includes('ChatService'))).toEqual([]);
    });
});

describe('model response', () => {
    it.each([
        ['plain JSON', VALID_CONTENT],
        ['JSON in a code block', `\`\`\`json\n${VALID_CONTENT}\n\`\`\`\n`],
    ])('returns the answer from %s', async (_name, content) => {
        const { postQuestion } = await startTestApi({
            handleModelRequest: respondWithMessage({ content }),
        });

        await postQuestion().expect(200, {
            text: 'Gede is 2,958 m high.',
            links: [{ type: 'mountain', id: 'gede' }],
            intent: 'hiking',
        });
    });

    it('drops an invented link', async () => {
        const links = [
            { type: 'mountain', id: 'everest' },
            { type: 'mountain', id: 'gede' },
        ];
        const { postQuestion } = await startTestApi({
            handleModelRequest: respondWithAnswer({ links }),
        });

        const response = await postQuestion();

        expect(response.body.links).toEqual([{ type: 'mountain', id: 'gede' }]);
    });

    it.each([
        ['a refusal', respondWithMessage({ content: null, refusal: 'I cannot help.' })],
        ['a content filter stop', respondWithMessage({ content: null }, 'content_filter')],
    ])('returns the standard reply for %s', async (_name, handleModelRequest) => {
        const { postQuestion } = await startTestApi({ handleModelRequest });

        await postQuestion().expect(200, OFF_TOPIC_REPLY);
    });

    it.each([
        ['malformed JSON', respondWithMessage({ content: '{"intent": "hik' })],
        ['empty content', respondWithMessage({ content: '' })],
        ['null content', respondWithMessage({ content: null })],
        ['truncation', respondWithMessage({ content: VALID_CONTENT }, 'length')],
        ['an unknown intent', respondWithAnswer({ intent: 'cooking' })],
        ['a blank hiking answer', respondWithAnswer({ answer: ' ' })],
        ['an answer of 3,001 characters', respondWithAnswer({ answer: 'a'.repeat(3001) })],
        ['no choices', respondWithJson({ choices: [] })],
        ['status 429', respondWithJson({ error: { message: 'Rate limit' } }, 429)],
        ['status 500', respondWithJson({}, 500)],
    ])('returns 502 for %s', async (_name, handleModelRequest) => {
        const { postQuestion } = await startTestApi({ handleModelRequest });

        await postQuestion().expect(502);
    });

    it('is not retried after status 429', async () => {
        const { postQuestion, modelRequests } = await startTestApi({
            handleModelRequest: respondWithJson({}, 429),
        });

        await postQuestion();

        expect(modelRequests).toHaveLength(1);
    });

    it('returns 504 when the server sends no response', async () => {
        const { postQuestion } = await startTestApi({
            handleModelRequest() {},
            modelTimeoutMs: 100,
        });

        await postQuestion().expect(504);
    });

    it('returns 504 when the server stalls inside the body', async () => {
        const { postQuestion } = await startTestApi({
            handleModelRequest(response) {
                response
                    .writeHead(200, { 'content-type': 'application/json' })
                    .write('{"choices":');
            },
            modelTimeoutMs: 500,
        });

        await postQuestion().expect(504);
    });
});
