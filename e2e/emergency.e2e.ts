import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton, pressTab } from './support/preview';

test.use({ locale: 'id-ID', permissions: ['clipboard-read', 'clipboard-write'] });

for (const tab of ['Home', 'Map', 'Assistant']) {
    test(`the card is one tap from ${tab}, offline and with location denied`, async ({ page }) => {
        await openPreview(page, { network: 'offline', location: 'denied' });
        await pressTab(page, tab);

        await pressButton(page, /^SOS/);

        await expect(getButton(page, 'Call 115 · Search and rescue')).toBeInViewport();
    });
}

test('copied coordinates have full stops and an ASCII minus in the Indonesian locale', async ({
    page,
}) => {
    await openPreview(page, { location: 'granted' });
    await pressButton(page, /^SOS/);
    await expect(getVisibleText(page, 'At Lembah Manding')).toBeVisible();

    await pressButton(page, 'Copy');

    await expect(getVisibleText(page, /^Copied/)).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
        '-7.46364, 110.42230',
    );
});
