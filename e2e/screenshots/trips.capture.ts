import { test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton, pressTab } from '../support/preview';
import {
    answerHealthQuestions,
    openMountain,
    passGearCheck,
    passHealthCheck,
    planTrip,
    SIX_ESSENTIALS,
} from '../support/trips';
import { captureState } from './captureState';

test('mountains', async ({ page }) => {
    await openPreview(page);
    await captureState(page, 'home-empty');
    await pressButton(page, 'Plan a trip');
    await captureState(page, 'mountains-picking');
    await pressButton(page, 'Cancel');
    await pressTab(page, 'Mountains');
    await captureState(page, 'mountains');
    await page.getByRole('textbox').fill('Everest');
    await captureState(page, 'mountains-no-results');
    await openMountain(page, 'Rinjani');
    await captureState(page, 'mountain');
    await captureState(
        page,
        'mountain-trails',
        getVisibleText(page, 'Via Senaru to the crater rim'),
    );
    await captureState(page, 'mountain-season', getVisibleText(page, 'Hazards'));
    await pressButton(page, 'Plan this climb');
    await pressButton(page, 'Saturday, 10 July');
    await captureState(page, 'plan-sheet');
});

test('gear check', async ({ page }) => {
    await openPreview(page);
    await planTrip(page, { mountain: 'Rinjani' });
    await captureState(page, 'trip-new');
    await pressButton(page, 'Start Gear Check');
    for (const name of SIX_ESSENTIALS.slice(0, 4)) {
        await page.getByRole('checkbox', { name }).click();
    }
    await pressButton(page, 'Add item');
    await page.getByRole('textbox').fill('headlamp');
    await pressButton(page, 'Add to my list');
    await captureState(page, 'gear-add-item-error');
    await page.getByRole('textbox').fill('Inhaler');
    await page.getByRole('radio', { name: 'Add as Essential' }).click();
    await pressButton(page, 'Add to my list');
    await captureState(page, 'gear-check');
});

test('health check', async ({ page }) => {
    await openPreview(page);
    await planTrip(page);
    await passGearCheck(page);
    await captureState(page, 'trip-gear-passed');
    await pressButton(page, 'Start Health Check');
    await page.getByRole('radio', { name: /chest pain.* No/ }).click();
    await captureState(page, 'health-check');
    await answerHealthQuestions(page, { hasCertificate: false });
    await page.getByRole('checkbox', { name: 'Heart disease' }).click();
    await captureState(page, 'health-history', getVisibleText(page, 'Diabetes'));
    await pressButton(page, 'See my result');
    await captureState(page, 'health-not-recommended');
    await pressButton(page, 'Answer again');
    await page.getByRole('checkbox', { name: 'Heart disease' }).click();
    await page.getByRole('checkbox', { name: 'Asthma' }).click();
    await pressButton(page, 'See my result');
    await captureState(page, 'health-caution');
    await pressButton(page, 'Back to trip');
    await captureState(page, 'trip-ready-caution');
    await captureState(page, 'trip-options', getButton(page, /Rename trip/));
});

test('home', async ({ page }) => {
    await openPreview(page);
    await planTrip(page, { mountain: 'Merbabu', route: 'Suwanting', day: 'Saturday, 24 July' });
    await passGearCheck(page);
    await passHealthCheck(page);
    await captureState(page, 'trip-ready');
    await pressButton(page, /Health result/);
    await captureState(page, 'health-fit');
    await pressButton(page, 'Back');
    await pressButton(page, /Rename trip/);
    await page
        .getByRole('textbox')
        .fill('Anniversary climb with the whole Universitas Indonesia club');
    await captureState(page, 'trip-rename');
    await pressButton(page, 'Save name');
    await pressButton(page, 'Delete');
    await captureState(page, 'trip-delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');
    await planTrip(page, { mountain: 'Rinjani' });
    await pressButton(page, 'Back');
    await captureState(page, 'home-trips');
    await pressButton(page, 'Settings');
    await captureState(page, 'settings');
});

test('storage faults', async ({ page }) => {
    await openPreview(page, { storage: 'unavailable' });
    await captureState(page, 'launch-failed');
    await page.evaluate(() => localStorage.setItem('trip/damaged', '{"version":1,"da'));
    await openPreview(page, { storage: 'full' });
    await captureState(page, 'home-unreadable-data');
    await planTrip(page);
    await captureState(page, 'save-failed');
});

test('a past trip whose route is gone', async ({ page }) => {
    await openPreview(page);
    await planTrip(page);
    await page.evaluate(() => {
        const key = Object.keys(localStorage).find((name) => name.startsWith('trip/'));
        localStorage[key] = localStorage[key].replace('prau-patak-banteng', 'prau-removed');
    });
    await openPreview(page, {}, new Date('2027-08-01T02:00:00Z'));
    await captureState(page, 'home-past');
    await pressButton(page, /Prau/);
    await captureState(page, 'trip-missing-route');
});

test('deleting all data', async ({ page }) => {
    await openPreview(page);
    await pressButton(page, 'Settings');
    await pressButton(page, 'Delete all my data');
    await captureState(page, 'settings-delete');
    await pressButton(page, 'Delete everything');
    await captureState(page, 'settings-deleted', getButton(page, 'Delete all my data'));
});
