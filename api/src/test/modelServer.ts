import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type ModelHandler = (response: ServerResponse) => void;

interface RecordedRequest {
    url: IncomingMessage['url'];
    headers: IncomingMessage['headers'];
    body: { messages: { role: string; content: string }[] };
}

export const VALID_ANSWER = {
    intent: 'hiking',
    answer: 'Gede is 2,958 m high.',
    links: [{ type: 'mountain', id: 'gede' }],
};

export function respondWithJson(body: unknown, status = 200): ModelHandler {
    return (response) => {
        response.writeHead(status, { 'content-type': 'application/json' });
        response.end(JSON.stringify(body));
    };
}

export function respondWithMessage(message: object, finishReason = 'stop'): ModelHandler {
    return respondWithJson({ choices: [{ finish_reason: finishReason, message }] });
}

export function respondWithAnswer(overrides: object = {}): ModelHandler {
    return respondWithMessage({ content: JSON.stringify({ ...VALID_ANSWER, ...overrides }) });
}

/** Starts a loopback server that stands in for a chat completions endpoint. */
export async function startModelServer(handleRequest: ModelHandler) {
    const requests: RecordedRequest[] = [];
    const server = createServer(async (request, response) => {
        const body = (await json(request)) as RecordedRequest['body'];
        requests.push({ url: request.url, headers: request.headers, body });
        handleRequest(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
        requests,
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
}
