import type { ChatTurn } from '@puncak/core';
import request from 'supertest';
import { createApplication } from '../application';
import type { Environment } from '../config/environment';
import { parseModelConfig } from '../config/model.config';
import { parseServerConfig } from '../config/server.config';
import { createOpenAiCompatibleModel } from '../language-model/openai-compatible.adapter';
import { respondWithAnswer, startModelServer } from './modelServer';
import type { ModelHandler } from './modelServer';

export const TEST_API_KEY = 'test-api-key';

interface TestApiOptions {
    handleModelRequest?: ModelHandler;
    environment?: Environment;
    modelTimeoutMs?: number;
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/** Starts the API with the real model adapter and a loopback model server, for one test. */
export async function startTestApi({
    handleModelRequest = respondWithAnswer(),
    environment = {},
    modelTimeoutMs = 30_000,
}: TestApiOptions = {}) {
    const modelServer = await startModelServer(handleModelRequest);
    const modelConfig = parseModelConfig({
        MODEL_BASE_URL: modelServer.baseUrl,
        MODEL_NAME: 'test-model',
        MODEL_API_KEY: TEST_API_KEY,
        ...environment,
    });
    const logLines: string[] = [];
    const recordLog = (...values: unknown[]) => logLines.push(values.join(' '));
    const application = await createApplication({
        languageModel: createOpenAiCompatibleModel({ ...modelConfig, timeoutMs: modelTimeoutMs }),
        config: parseServerConfig(environment),
        logger: { log: recordLog, warn: recordLog, error: recordLog },
    });
    await application.listen(0, '127.0.0.1');
    cleanups.push(async () => {
        modelServer.close();
        application.getHttpServer().closeAllConnections();
        await application.close();
    });

    const client = request(await application.getUrl());
    const postTurns = (messages: ChatTurn[]) => client.post('/chat').send({ messages });
    const postQuestion = (text = 'How high is Gede?') => postTurns([{ role: 'user', text }]);

    return {
        application,
        client,
        postTurns,
        postQuestion,
        logLines,
        modelRequests: modelServer.requests,
    };
}
