import { test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton, TEST_TIME } from '../support/preview';
import { openMountain, planTrip } from '../support/trips';
import { reopenOffline } from '../support/weather';
import { captureState } from './captureState';

const NIGHT_TIME = new Date('2027-07-10T02:00:00+08:00');
const TIME_AFTER_36_HOURS = new Date(TEST_TIME.getTime() + 36 * 3_600_000);

const getCardText = (page) => getVisibleText(page, /^(Updated|Weather unavailable)/);

async function openItinerary(page, trip) {
    await planTrip(page, trip);
    await pressButton(page, 'Itinerary');
}

test('weather card', async ({ page }) => {
    await openPreview(page);
    await openMountain(page, 'Rinjani');
    await captureState(page, 'weather', getVisibleText(page, 'Fri'));
    await reopenOffline(page, TIME_AFTER_36_HOURS);
    await openMountain(page, 'Rinjani');
    await captureState(page, 'weather-expired', getButton(page, 'Retry'));
    await pressButton(page, 'Back');
    await openMountain(page, 'Prau');
    await captureState(page, 'weather-offline', getButton(page, 'Retry'));
    await openPreview(page, {}, NIGHT_TIME);
    await openMountain(page, 'Rinjani');
    await captureState(page, 'weather-night', getCardText(page));
});

for (const weather of ['storm', 'unknown', 'error']) {
    test(`weather card with weather=${weather}`, async ({ page }) => {
        await openPreview(page, { weather }, new Date('2027-07-07T14:00:00+08:00'));
        await openMountain(page, 'Rinjani');
        await captureState(page, `weather-${weather}`, getCardText(page));
    });
}

test('weather card while loading', async ({ page }) => {
    await openPreview(page, { weather: 'slow' });
    await openMountain(page, 'Rinjani');
    await captureState(page, 'weather-loading', page.getByRole('heading', { name: 'Trails' }));
});

test('trip forecast for a day hike', async ({ page }) => {
    await openPreview(page);
    await openItinerary(page, { mountain: 'Andong' });
    await captureState(page, 'forecast', getVisibleText(page, /^Rain \d/));
    await reopenOffline(page, TIME_AFTER_36_HOURS);
    await pressButton(page, /Andong/);
    await pressButton(page, 'Itinerary');
    await captureState(page, 'forecast-expired', getVisibleText(page, /^Temperature/));
});

test('trip forecast for three days in a storm', async ({ page }) => {
    await openPreview(page, { weather: 'storm' });
    await openItinerary(page, { mountain: 'Rinjani' });
    await captureState(page, 'forecast-storm', getVisibleText(page, /^Rain \d/));
});

test('trip forecast that ends after the forecast range', async ({ page }) => {
    await openPreview(page);
    await openItinerary(page, { mountain: 'Rinjani', day: 'Wednesday, 21 July' });
    await captureState(page, 'forecast-partial', getVisibleText(page, /^Rain \d/));
});

test('trip forecast before it opens', async ({ page }) => {
    await openPreview(page);
    await openItinerary(page, { day: 'Saturday, 31 July' });
    await captureState(page, 'forecast-not-open', getVisibleText(page, 'Summit forecast'));
});

test('trip forecast after a failed request', async ({ page }) => {
    await openPreview(page, { weather: 'error' });
    await openItinerary(page);
    await captureState(page, 'forecast-unavailable', getVisibleText(page, 'Summit forecast'));
});
