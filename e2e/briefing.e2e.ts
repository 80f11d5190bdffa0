import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton } from './support/preview';
import { planTrip } from './support/trips';

for (const timezoneId of ['Europe/Paris', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
    test.describe(`on a phone in ${timezoneId} with location denied`, () => {
        test.use({ timezoneId });

        test("shows Rinjani's sun times for the trip date in WITA", async ({ page }) => {
            await openPreview(page, { location: 'denied' });
            await planTrip(page, { mountain: 'Rinjani', route: 'Via Sembalun' });

            await pressButton(page, 'Itinerary');

            const rows = page.getByRole('listitem').filter({ visible: true });
            await expect(getVisibleText(page, '3 days, 2 nights · Times in WITA')).toBeVisible();
            await expect(getVisibleText(page, 'Saturday, 10 July')).toBeVisible();
            await expect(rows.filter({ hasText: 'Sunrise' }).first()).toContainText('06:30');
            await expect(rows.filter({ hasText: 'Sunset' }).first()).toContainText('18:09');
        });
    });
}

test('a start at 01:00 on Prau is fixed by arriving for sunrise, offline', async ({ page }) => {
    await openPreview(page, { network: 'offline' });
    await planTrip(page, { route: 'Via Patak Banteng' });
    await pressButton(page, 'Itinerary');
    await pressButton(page, 'Start 07:00, Day 1');
    await page.getByRole('radio', { name: 'Hour 01' }).click();
    await pressButton(page, 'Done');

    await pressButton(page, 'Arrive for sunrise');

    await expect(getButton(page, 'Start 03:09, Day 1')).toBeVisible();
});
