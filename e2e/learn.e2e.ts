import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton, pressTab } from './support/preview';

test.beforeEach(async ({ page }) => {
    await openPreview(page, { network: 'offline' });
    await pressTab(page, 'Learn');
});

test('a search with a typo leads to the article while offline', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Search topics and gear' }).fill('hypotermia');
    await pressButton(page, /^Hypothermia/);

    await expect(getVisibleText(page, 'Call 115 now')).toBeVisible();
});

test('SOS stays in view at the end of an article', async ({ page }) => {
    await pressButton(page, /^First aid/);

    await getVisibleText(page, 'Read next').scrollIntoViewIfNeeded();

    await expect(getButton(page, /^SOS/)).toBeInViewport();
});

test('the category filter leads to Gear Detail', async ({ page }) => {
    await pressButton(page, /^Gear/);
    await page.getByRole('radio', { name: 'Shelter' }).click();
    await pressButton(page, /^Sleeping bag/);

    await expect(getVisibleText(page, '0.7–1.6 kg')).toBeVisible();
});

test('changing the filter scrolls the catalogue back to its first item', async ({ page }) => {
    await pressButton(page, /^Gear/);
    await getButton(page, /^Trash bag/).scrollIntoViewIfNeeded();

    await page.getByRole('radio', { name: 'Essential' }).click();

    await expect(getButton(page, /^Backpack/)).toBeInViewport();
});
