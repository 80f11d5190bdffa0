import {
    Body,
    Controller,
    HttpCode,
    HttpStatus,
    Inject,
    Post,
    Res,
    UseGuards,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { ChatReply } from '@puncak/core';
import type { Response } from 'express';
import { ChatRequestPipe } from './chat-request.pipe';
import type { ChatRequest } from './chat-request.pipe';
import { ChatService } from './chat.service';

@Controller('chat')
@UseGuards(ThrottlerGuard)
export class ChatController {
    constructor(@Inject(ChatService) private readonly chatService: ChatService) {}

    @Post()
    @HttpCode(HttpStatus.OK)
    createReply(
        @Body(ChatRequestPipe) { messages }: ChatRequest,
        @Res({ passthrough: true }) response: Response,
    ): Promise<ChatReply> {
        const disconnectController = new AbortController();
        response.once('close', () => disconnectController.abort());
        return this.chatService.createReply(messages, disconnectController.signal);
    }
}
