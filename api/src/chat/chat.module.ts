import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import { LANGUAGE_MODEL } from '../language-model/language-model';
import type { LanguageModel } from '../language-model/language-model';
import { ChatController } from './chat.controller';
import { ChatService } from './chat.service';
import { DailyQuotaService } from './daily-quota.service';

@Module({ controllers: [ChatController], providers: [ChatService, DailyQuotaService] })
export class ChatModule {
    static register(languageModel: LanguageModel): DynamicModule {
        return {
            module: ChatModule,
            providers: [{ provide: LANGUAGE_MODEL, useValue: languageModel }],
        };
    }
}
