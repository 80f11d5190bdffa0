import { startServer } from '../../api/src/application';
import { parseServerConfig } from '../../api/src/config/server.config';
import { fakeLanguageModel } from './fakeLanguageModel';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const config = parseServerConfig(process.env);

void startServer(fakeLanguageModel, {
    ...config,
    corsOrigins: [...config.corsOrigins, LOOPBACK_ORIGIN_PATTERN],
});
