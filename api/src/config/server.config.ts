import * as v from 'valibot';
import { createIntegerSchema, parseEnvironment } from './environment';
import type { Environment } from './environment';

export interface ServerConfig {
    port: number;
    /** Number of reverse proxies between a client and this process. */
    trustedProxyCount: number;
    rateLimitPerMinute: number;
    dailyModelCallLimit: number;
    /** Empty disables CORS. */
    corsOrigins: (string | RegExp)[];
}

const originListSchema = v.pipe(
    v.string(),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.check(
        (origins) => origins.every((origin) => /^https?:\/\/[^/]+$/.test(origin)),
        'must be comma-separated origins such as https://example.com',
    ),
);

export function parseServerConfig(environment: Environment): ServerConfig {
    const variables = parseEnvironment(
        {
            PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
            TRUSTED_PROXY_COUNT: v.optional(createIntegerSchema(0, 10), '0'),
            RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1), '30'),
            DAILY_MODEL_CALL_LIMIT: v.optional(createIntegerSchema(0), '5000'),
            CORS_ORIGINS: v.optional(originListSchema, ''),
        },
        environment,
    );
    return {
        port: variables.PORT,
        trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
        rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
        dailyModelCallLimit: variables.DAILY_MODEL_CALL_LIMIT,
        corsOrigins: variables.CORS_ORIGINS,
    };
}
