import { parseModelConfig } from './model.config';
import { parseServerConfig } from './server.config';

const MODEL_ENVIRONMENT = {
    MODEL_BASE_URL: 'http://127.0.0.1:11434/v1',
    MODEL_NAME: 'test-model',
    MODEL_API_KEY: 'test-api-key',
};

describe('parseModelConfig', () => {
    it('names every missing variable', () => {
        expect(() => parseModelConfig({})).toThrow(
            'MODEL_BASE_URL is required; MODEL_NAME is required; MODEL_API_KEY is required',
        );
    });

    it('treats a blank variable as missing', () => {
        expect(() => parseModelConfig({ ...MODEL_ENVIRONMENT, MODEL_API_KEY: ' ' })).toThrow(
            'MODEL_API_KEY is required',
        );
    });

    it('rejects a base URL without a scheme', () => {
        expect(() =>
            parseModelConfig({ ...MODEL_ENVIRONMENT, MODEL_BASE_URL: 'localhost:11434' }),
        ).toThrow('MODEL_BASE_URL must be an http or https URL');
    });

    it('sets a timeout of 8 seconds', () => {
        expect(parseModelConfig(MODEL_ENVIRONMENT).timeoutMs).toBe(8000);
    });
});

describe('parseServerConfig', () => {
    it('has a default for every setting', () => {
        expect(parseServerConfig({})).toEqual({
            port: 3000,
            trustedProxyCount: 0,
            rateLimitPerMinute: 30,
            dailyModelCallLimit: 5000,
            corsOrigins: [],
        });
    });

    it.each([
        ['PORT', '70000'],
        ['TRUSTED_PROXY_COUNT', 'true'],
        ['RATE_LIMIT_PER_MINUTE', '0'],
        ['DAILY_MODEL_CALL_LIMIT', '-1'],
        ['CORS_ORIGINS', 'https://puncak.example/'],
    ])('rejects %s=%s', (name, value) => {
        expect(() => parseServerConfig({ [name]: value })).toThrow(`${name} must be`);
    });
});
