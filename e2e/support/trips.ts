import type { Page } from '@playwright/test';
import { pressButton, pressTab } from './preview';

export const SIX_ESSENTIALS = [
    /^Backpack/,
    /^Hiking boots/,
    /^Rain jacket/,
    /^Insulated/,
    /^Headlamp/,
    /^Water bottle/,
];

/** From any tab to Mountain Detail. */
export async function openMountain(page: Page, mountain: string) {
    await pressTab(page, 'Mountains');
    await page.getByRole('textbox', { name: 'Search by name or province' }).fill(mountain);
    await page.getByRole('button', { name: new RegExp(`^${mountain} `) }).click();
}

/** From any tab to the new trip's Trip Detail. `day` is a calendar label in the current month. */
export async function planTrip(
    page: Page,
    { mountain = 'Prau', route = '', day = 'Saturday, 10 July' } = {},
) {
    await openMountain(page, mountain);
    await pressButton(page, 'Plan this climb');
    if (route) {
        await page.getByRole('radio', { name: route }).click();
    }
    await pressButton(page, day);
    await pressButton(page, /^Create trip/);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** From Trip Detail back to Trip Detail. */
export async function passGearCheck(page: Page, itemNames = SIX_ESSENTIALS) {
    await pressButton(page, /Gear Check$/);
    for (const name of itemNames) {
        await page.getByRole('checkbox', { name }).click();
    }
    await pressButton(page, 'Continue');
}

/** On Health Check: answers every question as a healthy hiker would. */
export async function answerHealthQuestions(
    page: Page,
    { hasCertificate }: { hasCertificate: boolean },
) {
    const answers = [
        /chest pain.* No/,
        /fainted.* No/,
        /breath.* No/,
        /been ill.* No/,
        /Sleep.* Yes/,
        /exercised.* Yes/,
    ];
    for (const name of [...answers, hasCertificate ? /certificate.* Yes/ : /certificate.* No/]) {
        await page.getByRole('radio', { name }).click();
    }
}

/** From Trip Detail back to Trip Detail. */
export async function passHealthCheck(page: Page, { hasCertificate = true } = {}) {
    await pressButton(page, /Health Check$/);
    await answerHealthQuestions(page, { hasCertificate });
    await pressButton(page, 'See my result');
    await pressButton(page, 'Back to trip');
}
