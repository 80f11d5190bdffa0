import { expect, test } from '@playwright/test';
import { findAccessibilityFaults } from './support/accessibility';
import { getButton, getVisibleText, openPreview, pressButton, pressTab } from './support/preview';
import {
    answerHealthQuestions,
    openMountain,
    passGearCheck,
    passHealthCheck,
    planTrip,
} from './support/trips';

test('a new user reaches Ready, and is still Ready after a restart', async ({ page }) => {
    await openPreview(page);
    await planTrip(page);
    await passGearCheck(page);
    await passHealthCheck(page);

    await page.reload();
    await pressButton(page, /Prau/);

    await expect(page.getByTestId('ready-strip')).toContainText('Ready');
});

test('stored values contain no readable health answer', async ({ page }) => {
    await openPreview(page);
    await planTrip(page);
    await passGearCheck(page);
    await pressButton(page, 'Start Health Check');
    await answerHealthQuestions(page, { hasCertificate: false });
    await page.getByRole('checkbox', { name: 'Asthma' }).click();
    await page.getByRole('textbox').fill('Penicillin allergy');
    await pressButton(page, 'See my result');
    const readStorage = () => page.evaluate(() => Object.values(localStorage).join());

    await expect.poll(readStorage).toContain('"encryptedHealth":"');

    expect(await readStorage()).not.toMatch(/asthma|penicillin|chestPain|caution/i);
});

test('a swipe deletes a trip after confirmation', async ({ page }) => {
    await openPreview(page);
    await planTrip(page);
    await pressButton(page, 'Back');
    const { x, y, width } = await getButton(page, /Prau/).boundingBox();

    await page.mouse.move(x + width - 20, y + 60);
    await page.mouse.down();
    await page.mouse.move(x + 100, y + 60, { steps: 15 });
    await page.mouse.up();
    await pressButton(page, 'Delete trip');

    await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
});

test('a trip planned just after midnight in Jakarta keeps its date in Los Angeles', async ({
    page,
    browser,
}) => {
    const time = new Date('2027-07-10T00:30:00+07:00');
    await openPreview(page, {}, time);
    await planTrip(page, { day: 'Saturday, 10 July' });
    const storageState = await page.context().storageState();

    const pageAbroad = await browser.newPage({ storageState, timezoneId: 'America/Los_Angeles' });
    await openPreview(pageAbroad, {}, time);

    await expect(getButton(pageAbroad, /Prau/)).toContainText('Saturday, 10 July');
});

for (const colorScheme of ['light', 'dark']) {
    test(`the tabs and Mountain Detail have no serious accessibility fault in ${colorScheme} mode`, async ({
        page,
    }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await openPreview(page);
        const faults = [];

        for (const tabName of ['Home', 'Mountains', 'Map', 'Learn', 'Assistant']) {
            await pressTab(page, tabName);
            faults.push(...(await findAccessibilityFaults(page)));
        }
        await openMountain(page, 'Rinjani');
        faults.push(...(await findAccessibilityFaults(page)));

        expect(faults).toEqual([]);
    });
}
