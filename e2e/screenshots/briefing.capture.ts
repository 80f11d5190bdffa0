import { test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton } from '../support/preview';
import { passGearCheck, passHealthCheck, planTrip } from '../support/trips';
import { captureState } from './captureState';

test('briefing of a day hike', async ({ page }) => {
    await openPreview(page);
    await planTrip(page);
    await passGearCheck(page);
    await passHealthCheck(page);
    await captureState(page, 'briefing-calm');
    await pressButton(page, 'Itinerary');
    await captureState(page, 'itinerary');
    await pressButton(page, /^Start 07:00/);
    await page.getByRole('radio', { name: 'Hour 11' }).click();
    await captureState(page, 'itinerary-start-time');
    await pressButton(page, 'Done');
    await captureState(page, 'itinerary-problem', getButton(page, 'Start at 07:00'));
});

test('briefing of three days in a storm', async ({ page }) => {
    await openPreview(page, { weather: 'storm' });
    await planTrip(page, { mountain: 'Rinjani' });
    await captureState(page, 'briefing-warnings', getButton(page, /^Volcano alert/));
    await captureState(page, 'briefing-summary', getButton(page, 'Itinerary'));
    await pressButton(page, 'Itinerary');
    await captureState(page, 'itinerary-summit-day', getVisibleText(page, 'Turnaround'));
    await captureState(page, 'itinerary-facts', getVisibleText(page, 'Good to know'));
    await pressButton(page, /^Overnight stops/);
    await captureState(page, 'itinerary-nights');
    await page.reload();
    await captureState(page, 'home-warnings', getButton(page, /^Storms/));
});

test('briefing of a trip beyond the forecast range', async ({ page }) => {
    await openPreview(page);
    await planTrip(page, { mountain: 'Ciremai', day: 'Saturday, 31 July' });
    await captureState(page, 'briefing-forecast-not-open', getButton(page, 'Itinerary'));
    await pressButton(page, /^6 items not ticked/);
    await captureState(page, 'gear-check-needed');
});

test('briefing of a route with an access limit, offline', async ({ page }) => {
    await openPreview(page, { network: 'offline' });
    await planTrip(page, { mountain: 'Slamet' });
    await captureState(page, 'briefing-no-forecast', getButton(page, /^No forecast/));
    await pressButton(page, 'Itinerary');
    await captureState(page, 'itinerary-access-limit');
    await pressButton(page, 'Plan the full route');
    await captureState(page, 'itinerary-access-dialog');
});
