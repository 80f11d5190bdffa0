import { test } from '@playwright/test';
import { chooseMapRoute, dragFromCenter, openMap, tapPin } from '../support/map';
import { pressButton } from '../support/preview';
import { captureState } from './captureState';

test('map', async ({ page }) => {
    await openMap(page);
    await captureState(page, 'map');

    await tapPin(page, 'Pos 2 Tengengean');
    await dragFromCenter(page, page.getByRole('slider'), 80, 0);
    await captureState(page, 'map-selection');
});

test('map checkpoints', async ({ page }) => {
    await openMap(page);
    await pressButton(page, 'Show checkpoints');
    await captureState(page, 'map-checkpoints');
});

test('map drop-down', async ({ page }) => {
    await openMap(page);
    await pressButton(page, /^Choose a route/);
    await captureState(page, 'map-routes');

    await page.getByRole('textbox', { name: 'Mountain or route' }).fill('Everest');
    await captureState(page, 'map-routes-empty');
});

test('map offline', async ({ page }) => {
    await openMap(page, { network: 'offline' });
    await chooseMapRoute(page, 'Via Wekas');
    await captureState(page, 'map-offline');
});

for (const location of ['granted', 'approximate', 'denied', 'off', 'timeout']) {
    test(`map with location ${location}`, async ({ page }) => {
        await openMap(page, { location });
        await chooseMapRoute(page, 'Via Suwanting');
        await pressButton(page, 'Centre on my position');
        await page.getByRole('alert').waitFor();
        await captureState(page, `map-location-${location}`);
    });
}
