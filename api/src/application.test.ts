import { respondWithAnswer, respondWithJson, respondWithMessage } from './test/modelServer';
import { TEST_API_KEY, startTestApi } from './test/testApi';

describe('health endpoint', () => {
    it('returns status ok', async () => {
        const { client } = await startTestApi();

        await client.get('/health').expect(200, { status: 'ok' });
    });

    it('is not rate limited', async () => {
        const { client } = await startTestApi({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
        await client.get('/health');

        await client.get('/health').expect(200);
    });
});

describe('body parser', () => {
    const message = 'body must be UTF-8 JSON of at most 65536 bytes';

    it('returns 400 for malformed JSON', async () => {
        const { client } = await startTestApi();

        await client
            .post('/chat')
            .type('json')
            .send('{"messages": [')
            .expect(400, { statusCode: 400, message });
    });

    it('returns 413 for a body over 64 KB', async () => {
        const { postQuestion } = await startTestApi();

        await postQuestion('a'.repeat(65_536)).expect(413, { statusCode: 413, message });
    });
});

describe('rate limit', () => {
    const environment = { RATE_LIMIT_PER_MINUTE: '1' };
    const proxyEnvironment = { ...environment, TRUSTED_PROXY_COUNT: '1' };

    it('returns 429 with Retry-After over the limit', async () => {
        const { postQuestion } = await startTestApi({ environment });
        await postQuestion();

        await postQuestion().expect(429).expect('Retry-After', '60');
    });

    it('ignores X-Forwarded-For without a trusted proxy', async () => {
        const { postQuestion } = await startTestApi({ environment });
        await postQuestion().set('X-Forwarded-For', '192.0.2.1');

        await postQuestion().set('X-Forwarded-For', '192.0.2.2').expect(429);
    });

    it('counts clients separately behind a trusted proxy', async () => {
        const { postQuestion } = await startTestApi({ environment: proxyEnvironment });
        await postQuestion().set('X-Forwarded-For', '192.0.2.1');

        await postQuestion().set('X-Forwarded-For', '192.0.2.2').expect(200);
    });

    it('uses only the address that the trusted proxy appended', async () => {
        const { postQuestion } = await startTestApi({ environment: proxyEnvironment });
        await postQuestion().set('X-Forwarded-For', '192.0.2.8, 192.0.2.1');

        await postQuestion().set('X-Forwarded-For', '192.0.2.9, 192.0.2.1').expect(429);
    });
});

describe('response headers', () => {
    it('include the security headers', async () => {
        const { postQuestion } = await startTestApi();

        await postQuestion().expect('X-Content-Type-Options', 'nosniff');
    });

    it.each([
        ['', undefined],
        ['https://other.example', undefined],
        ['https://other.example, https://puncak.example', 'https://puncak.example'],
    ])('with CORS_ORIGINS "%s" allow origin %s', async (origins, expectedOrigin) => {
        const { postQuestion } = await startTestApi({ environment: { CORS_ORIGINS: origins } });

        const response = await postQuestion().set('Origin', 'https://puncak.example');

        expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
    });
});

describe('log', () => {
    const question = 'How high is Gede? marker-7391';
    const sensitiveText = `${question} ${TEST_API_KEY}`;

    it.each([
        [
            'model server returned status 401',
            respondWithJson({ error: { message: sensitiveText } }, 401),
        ],
        ['completion is not a JSON object', respondWithMessage({ content: sensitiveText })],
        ['completion field "intent" is invalid', respondWithAnswer({ intent: sensitiveText })],
    ])('records "%s" without the message text or key', async (expectedLine, handleModelRequest) => {
        const { postQuestion, logLines } = await startTestApi({ handleModelRequest });

        await postQuestion(question);

        expect(logLines.at(-1)).toContain(expectedLine);
        expect(logLines.join()).not.toMatch(new RegExp(`marker-7391|${TEST_API_KEY}`));
    });
});

describe('shutdown', () => {
    it('finishes a request in progress', async () => {
        const { application, postQuestion } = await startTestApi({
            handleModelRequest(response) {
                void application.close();
                setTimeout(respondWithAnswer(), 100, response);
            },
        });

        await postQuestion().expect(200);
    });
});
