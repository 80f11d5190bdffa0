import { expect, test } from '@playwright/test';
import { askQuestion, getChatInput } from './support/assistant';
import { getButton, getVisibleText, openPreview, pressButton, pressTab } from './support/preview';

async function openAssistant(page, scenarios = {}) {
    await openPreview(page, scenarios);
    await pressTab(page, 'Assistant');
}

test('acceptance check 11: an offline message fails with "You\'re offline" and Retry', async ({
    page,
}) => {
    await openAssistant(page, { network: 'offline' });

    await askQuestion(page, 'Is there water on Merbabu?');

    await expect(getVisibleText(page, "You're offline")).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a link chip in an answer from the API opens its screen', async ({ page }) => {
    await openAssistant(page);
    const chatResponse = page.waitForResponse('**/chat');
    await askQuestion(page, 'How hard is Rinjani?');
    expect((await chatResponse).ok()).toBe(true);

    await pressButton(page, 'Rinjani');

    await expect(getButton(page, 'Plan this climb')).toBeVisible();
});

test('the rescue card opens the emergency card', async ({ page }) => {
    await openAssistant(page, { network: 'offline' });
    await askQuestion(page, 'my friend is unconscious');

    await pressButton(page, 'Emergency card');

    await expect(page.getByRole('heading', { name: 'Emergency card' })).toBeVisible();
});

test('the input and Send stay in view with five lines above a keyboard', async ({ page }) => {
    await openAssistant(page);
    // A 640-point screen less a 280-point keyboard.
    await page.setViewportSize({ width: 360, height: 360 });

    await getChatInput(page).fill('one\ntwo\nthree\nfour\nfive');

    await expect(getChatInput(page)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
});

test('an answer taller than the screen is shown from its first line', async ({ page }) => {
    const reply = { text: 'A line.\n'.repeat(80), links: [], intent: 'hiking' };
    await page.route('**/chat', (route) => route.fulfill({ json: reply }));
    await openAssistant(page);

    await askQuestion(page, 'How hard is Rinjani?');

    const getAnswerTop = async () => (await page.getByText('A line.').boundingBox()).y;
    await expect.poll(getAnswerTop).toBeGreaterThan(0);
});
