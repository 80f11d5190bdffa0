import { Logger } from '@nestjs/common';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { MAX_BODY_BYTES, handleBodyError } from './body-error.middleware';
import { parseServerConfig } from './config/server.config';
import type { ServerConfig } from './config/server.config';
import type { LanguageModel } from './language-model/language-model';

interface ApplicationOptions {
    languageModel: LanguageModel;
    config?: ServerConfig;
    logger?: LoggerService;
}

export async function createApplication({
    languageModel,
    config = parseServerConfig(process.env),
    logger,
}: ApplicationOptions): Promise<NestExpressApplication> {
    const application = await NestFactory.create<NestExpressApplication>(
        AppModule.register(languageModel, config),
        { bodyParser: false, logger },
    );
    // A count, never `true`: trusting every hop lets a client choose its own rate limit key.
    application.set('trust proxy', config.trustedProxyCount);
    application.use(helmet());
    if (config.corsOrigins.length > 0) {
        application.enableCors({ origin: config.corsOrigins, methods: ['GET', 'POST'] });
    }
    application.useBodyParser('json', { limit: MAX_BODY_BYTES });
    application.use(handleBodyError);
    return application;
}

/** Listens on every interface, and finishes requests in progress on SIGTERM or SIGINT. */
export async function startServer(
    languageModel: LanguageModel,
    config: ServerConfig,
): Promise<void> {
    const application = await createApplication({ languageModel, config });
    application.enableShutdownHooks();
    await application.listen(config.port);
    Logger.log(`Listening on ${await application.getUrl()}`, 'Server');
}
