import { Logger } from '@nestjs/common';
import { startServer } from './application';
import { parseModelConfig } from './config/model.config';
import { parseServerConfig } from './config/server.config';
import { createOpenAiCompatibleModel } from './language-model/openai-compatible.adapter';

async function main(): Promise<void> {
    const languageModel = createOpenAiCompatibleModel(parseModelConfig(process.env));
    await startServer(languageModel, parseServerConfig(process.env));
}

main().catch((error: Error) => {
    Logger.fatal(error.message, 'Server');
    process.exitCode = 1;
});
