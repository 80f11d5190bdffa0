import type { Page } from '@playwright/test';
import { API_PORT } from './environment';

/** 09:00 WIB on Wednesday, 7 July 2027. */
export const TEST_TIME = new Date('2027-07-07T02:00:00Z');

/** Opens the preview at `time`; `scenarios` become query parameters, such as `{ weather: 'storm' }`. */
export async function openPreview(page: Page, scenarios = {}, time = TEST_TIME) {
    await page.clock.setSystemTime(time);
    await page.goto(`/?${new URLSearchParams({ apiPort: String(API_PORT), ...scenarios })}`);
    await page.getByRole('button').first().waitFor({ timeout: 80_000 });
}

/** Covered screens stay in the document, so text is matched among visible elements only. */
export function getVisibleText(page: Page, text: string | RegExp) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
    await getButton(page, name).click();
}

export async function pressTab(page: Page, name: string | RegExp) {
    await page.getByRole('tab', { name }).click();
}
