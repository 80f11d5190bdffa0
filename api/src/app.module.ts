import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { ThrottlerModule, minutes } from '@nestjs/throttler';
import { ChatModule } from './chat/chat.module';
import type { ServerConfig } from './config/server.config';
import { HealthController } from './health/health.controller';
import type { LanguageModel } from './language-model/language-model';

@Module({ controllers: [HealthController] })
export class AppModule {
    static register(languageModel: LanguageModel, config: ServerConfig): DynamicModule {
        return {
            module: AppModule,
            imports: [
                ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, load: [() => config] }),
                ThrottlerModule.forRoot({
                    throttlers: [{ ttl: minutes(1), limit: config.rateLimitPerMinute }],
                    errorMessage: `rate limit of ${config.rateLimitPerMinute} requests per minute exceeded`,
                }),
                ChatModule.register(languageModel),
            ],
        };
    }
}
