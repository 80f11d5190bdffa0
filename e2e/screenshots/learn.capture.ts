import { test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton, pressTab } from '../support/preview';
import { captureState } from './captureState';

test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await pressTab(page, 'Learn');
});

test('learn', async ({ page }) => {
    const searchField = page.getByRole('textbox', { name: 'Search topics and gear' });

    await captureState(page, 'learn');
    await captureState(page, 'learn-gear-banner', getButton(page, /^Gear/));
    await captureState(page, 'learn-topics', getVisibleText(page, 'Getting lost'));
    await searchField.fill('water');
    await captureState(page, 'learn-search');
    await searchField.fill('snowboard');
    await captureState(page, 'learn-no-results');
});

test('topic', async ({ page }) => {
    await pressButton(page, /^Altitude sickness/);
    await captureState(page, 'topic');
    await captureState(
        page,
        'topic-callout',
        getVisibleText(page, 'What to do about mild symptoms'),
    );
    await captureState(page, 'topic-related', getVisibleText(page, 'Read next'));
});

test('gear catalogue', async ({ page }) => {
    await pressButton(page, /^Gear/);
    await captureState(page, 'gear-catalogue');
    await pressButton(page, /^Backpack/);
    await captureState(page, 'gear-detail');
    await captureState(page, 'gear-detail-care', getVisibleText(page, 'Care tips'));
    await pressButton(page, 'Back');
    await page.getByRole('radio', { name: 'Navigation' }).click();
    await captureState(page, 'gear-catalogue-filtered');
});
