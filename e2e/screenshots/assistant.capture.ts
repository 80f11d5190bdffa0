import { test } from '@playwright/test';
import { askQuestion, getChatInput } from '../support/assistant';
import { getButton, openPreview, pressButton, pressTab } from '../support/preview';
import { captureState } from './captureState';

test('assistant conversation', async ({ page }) => {
    await openPreview(page);
    await pressTab(page, 'Assistant');
    await captureState(page, 'assistant-empty');
    await askQuestion(page, 'How hard is Rinjani?');
    await getButton(page, 'Rinjani').waitFor();
    await captureState(page, 'assistant-answer');
    await askQuestion(page, "My friend fell and can't walk");
    await captureState(page, 'assistant-rescue');
    await getChatInput(page).fill('We are four beginners with two days to spare. '.repeat(11));
    await captureState(page, 'assistant-too-long');
    await pressButton(page, 'Clear chat');
    await captureState(page, 'assistant-clear');
});

test('assistant typing', async ({ page }) => {
    await openPreview(page, { chat: 'slow' });
    await pressTab(page, 'Assistant');
    await pressButton(page, 'What are the essentials?');
    await captureState(page, 'assistant-typing');
});

test('assistant offline', async ({ page }) => {
    await openPreview(page, { network: 'offline' });
    await pressTab(page, 'Assistant');
    await askQuestion(page, 'Is there water on Merbabu?');
    await captureState(page, 'assistant-offline');
});

test('assistant error', async ({ page }) => {
    await openPreview(page, { chat: 'error' });
    await pressTab(page, 'Assistant');
    await askQuestion(page, 'Hello');
    await captureState(page, 'assistant-error');
});
