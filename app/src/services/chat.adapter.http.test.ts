import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ChatTurn } from '@puncak/core';
import { createChatService } from './chat.adapter';
import { sendJson, startLoopbackServer } from './test/loopbackServer';

const TURNS: ChatTurn[] = [{ role: 'user', text: 'How high is Gede?' }];
const REPLY = { text: '2,958 m.', links: [{ type: 'mountain', id: 'gede' }], intent: 'hiking' };

async function requestReplyFrom(listener: RequestListener, timeoutMs?: number) {
    const server = await startLoopbackServer(listener);
    try {
        return await createChatService({ baseUrl: server.baseUrl, timeoutMs }).requestReply(TURNS);
    } finally {
        await server.close();
    }
}

function requestReplyWithBody(body: unknown, status?: number) {
    return requestReplyFrom((_request, response) => sendJson(response, body, status));
}

it('posts the turns to /chat', async () => {
    const recordRequest = jest.fn();

    await requestReplyFrom(async (request, response) => {
        recordRequest(request.method, request.url, await json(request));
        sendJson(response, REPLY);
    });

    expect(recordRequest).toHaveBeenCalledWith('POST', '/chat', { messages: TURNS });
});

it('returns the reply', async () => {
    await expect(requestReplyWithBody(REPLY)).resolves.toEqual(REPLY);
});

it('drops a link that is not in the bundled content', async () => {
    const links = [{ type: 'mountain', id: 'everest' }, ...REPLY.links];

    await expect(requestReplyWithBody({ ...REPLY, links })).resolves.toEqual(REPLY);
});

it('rejects a non-2xx status', async () => {
    await expect(requestReplyWithBody(REPLY, 502)).rejects.toThrow('status code 502');
});

it('rejects a body that is not a reply', async () => {
    await expect(requestReplyWithBody('<html>Sign in</html>')).rejects.toThrow('Expected Object');
});

it('rejects when the response is incomplete at the deadline', async () => {
    const reply = requestReplyFrom((_request, response) => response.write('{"text":'), 100);

    await expect(reply).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

it('rejects without a base URL', async () => {
    const reply = createChatService({ baseUrl: undefined }).requestReply(TURNS);

    await expect(reply).rejects.toThrow('EXPO_PUBLIC_API_URL');
});
