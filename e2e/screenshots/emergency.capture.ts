import { test } from '@playwright/test';
import { getButton, getVisibleText, openPreview, pressButton } from '../support/preview';
import { planTrip } from '../support/trips';
import { captureState } from './captureState';

test('emergency card with a position', async ({ page }) => {
    await openPreview(page, { location: 'granted' });
    await pressButton(page, /^SOS/);
    await captureState(page, 'emergency');
    await pressButton(page, /^Add emergency contact/);
    await page.getByRole('textbox', { name: 'Phone number' }).fill('0812');
    await pressButton(page, 'Save contact');
    await captureState(page, 'emergency-contact-error');
    await page.getByRole('textbox', { name: 'Name' }).fill('Sari Wulandari');
    await page.getByRole('textbox', { name: 'Phone number' }).fill('+62 812 3456 7890');
    await pressButton(page, 'Save contact');
    await captureState(page, 'emergency-contact', getButton(page, 'Call emergency contact'));
    await pressButton(page, /Hypothermia/);
    await captureState(page, 'emergency-first-steps', getVisibleText(page, /^Give warm/));
});

test('emergency card with location denied', async ({ page }) => {
    await openPreview(page, { location: 'denied' });
    await planTrip(page, { mountain: 'Merbabu', route: 'Suwanting' });
    await pressButton(page, /^SOS/);
    await captureState(page, 'emergency-denied', getButton(page, 'Open Settings'));
});

for (const location of ['undetermined', 'off', 'approximate', 'timeout']) {
    test(`emergency card with location=${location}`, async ({ page }) => {
        await openPreview(page, { location });
        await pressButton(page, /^SOS/);
        await captureState(page, `emergency-${location}`, getButton(page, 'Copy'));
    });
}
