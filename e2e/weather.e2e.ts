import { expect, test } from '@playwright/test';
import { getVisibleText, openPreview, pressButton } from './support/preview';
import { openMountain, planTrip } from './support/trips';
import { reopenOffline } from './support/weather';

const FETCH_TIME = new Date('2027-07-10T18:00:00+08:00');
const TIME_AFTER_36_HOURS = new Date('2027-07-12T06:00:00+08:00');

test.use({ timezoneId: 'America/Los_Angeles' });

test('the card uses the date and time at the mountain', async ({ page }) => {
    await openPreview(page, {}, new Date('2027-07-10T02:00:00+08:00'));

    await openMountain(page, 'Rinjani');

    await expect(getVisibleText(page, /^Updated 02:00 WITA/)).toBeVisible();
    await expect(page.getByRole('img', { name: /high/ }).first()).toHaveAccessibleName(
        /^Sunday, 11 July/,
    );
});

test('the card keeps its remaining days offline after 36 hours', async ({ page }) => {
    await openPreview(page, {}, FETCH_TIME);
    await openMountain(page, 'Rinjani');
    await expect(getVisibleText(page, /^Updated 18:00/)).toBeVisible();

    await reopenOffline(page, TIME_AFTER_36_HOURS);
    await openMountain(page, 'Rinjani');

    await expect(getVisibleText(page, 'Updated Sat 10 Jul, 18:00 WITA')).toBeVisible();
    await expect(page.getByRole('img', { name: /high/ })).toHaveCount(2);
});

test('the card shows "Weather unavailable" after a failed request', async ({ page }) => {
    await openPreview(page, { weather: 'error' });

    await openMountain(page, 'Prau');

    await expect(getVisibleText(page, 'Weather unavailable')).toBeVisible();
});

test('the trip forecast reports thunderstorms', async ({ page }) => {
    await openPreview(page, { weather: 'storm' });
    await planTrip(page, { mountain: 'Rinjani' });

    await pressButton(page, 'Itinerary');

    await expect(getVisibleText(page, /^\d+ hours of thunderstorms$/)).toBeVisible();
});
