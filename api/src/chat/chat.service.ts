import {
    BadGatewayException,
    GatewayTimeoutException,
    Inject,
    Injectable,
    Logger,
} from '@nestjs/common';
import { OFF_TOPIC_REPLY, buildEmergencyReply, detectEmergency, sanitizeLinks } from '@puncak/core';
import type { ChatReply, ChatTurn } from '@puncak/core';
import { LANGUAGE_MODEL, ModelError, ModelTimeoutError } from '../language-model/language-model';
import type { LanguageModel, ModelAnswer } from '../language-model/language-model';
import { DailyQuotaService } from './daily-quota.service';
import { INSTRUCTIONS } from './prompt';
import { retrievePassages } from './retrieval';

@Injectable()
export class ChatService {
    private readonly logger = new Logger(ChatService.name);

    constructor(
        @Inject(LANGUAGE_MODEL) private readonly languageModel: LanguageModel,
        @Inject(DailyQuotaService) private readonly dailyQuota: DailyQuotaService,
    ) {}

    /** `turns` ends with the user's question. */
    async createReply(turns: ChatTurn[], signal: AbortSignal): Promise<ChatReply> {
        const question = turns.at(-1)?.text ?? '';
        if (detectEmergency(question)) {
            return buildEmergencyReply(question);
        }

        const { intent, answer, links } = await this.requestAnswer(turns, signal);
        switch (intent) {
            case 'emergency':
                return buildEmergencyReply(question);
            case 'off_topic':
                return OFF_TOPIC_REPLY;
            case 'hiking':
                return { text: answer, links: sanitizeLinks(links), intent };
        }
    }

    private async requestAnswer(turns: ChatTurn[], signal: AbortSignal): Promise<ModelAnswer> {
        this.dailyQuota.consumeCall();
        const request = {
            instructions: INSTRUCTIONS,
            passages: retrievePassages(turns),
            turns,
            signal,
        };
        try {
            return await this.languageModel.generateAnswer(request);
        } catch (error) {
            if (!signal.aborted) {
                // Only a ModelError's message is known to be free of message text and the key.
                this.logger.error(
                    error instanceof ModelError ? error.message : 'model call failed',
                );
            }
            throw error instanceof ModelTimeoutError
                ? new GatewayTimeoutException('the language model timed out')
                : new BadGatewayException('the language model failed');
        }
    }
}
