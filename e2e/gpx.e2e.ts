import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { buildGpx, buildRecording, buildSummitClimb } from '../core/src/gpx/test/gpxFixtures';
import { chooseFile, importFile } from './support/gpx';
import { getButton, getVisibleText, openPreview, pressButton } from './support/preview';
import { openMountain } from './support/trips';

const CLIMB_FILE = buildGpx([buildSummitClimb('rinjani')], { name: 'Guide track' });

test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await openMountain(page, 'Rinjani');
});

test('an imported 8 km track with 1,000 m of gain shows 3:40 on the map', async ({ page }) => {
    await importFile(page, CLIMB_FILE);
    await pressButton(page, 'Save route');
    await pressButton(page, /^Guide track/);

    await expect(getVisibleText(page, 'Distance 8.0 km · Est. time 3:40')).toBeVisible();
});

test('a trip can be planned on an imported route', async ({ page }) => {
    await importFile(page, CLIMB_FILE);
    await pressButton(page, 'Save route');
    await pressButton(page, 'Plan this climb');
    await page.getByRole('radio', { name: 'Guide track' }).click();
    await pressButton(page, 'Saturday, 10 July');
    await pressButton(page, /^Create trip/);

    await expect(getButton(page, /Gear Check$/)).toBeVisible();
    await expect(getVisibleText(page, '3:40')).toBeVisible();
});

test('an exported route imports again under the same name', async ({ page }) => {
    await importFile(page, CLIMB_FILE);
    await page.getByRole('textbox', { name: 'Route name' }).fill('Pos 1 & 2 <air>');
    await pressButton(page, 'Save route');
    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, 'Export GPX');
    await importFile(page, await readFile(await (await downloadPromise).path(), 'utf8'));

    await expect(page.getByRole('textbox', { name: 'Route name' })).toHaveValue('Pos 1 & 2 <air>');
});

test('another file can be chosen after a truncated one', async ({ page }) => {
    await importFile(page, CLIMB_FILE.slice(0, 500));
    await expect(page.getByText('This file is cut off')).toBeVisible();
    await chooseFile(page, 'Choose another file', CLIMB_FILE);

    await expect(getButton(page, 'Save route')).toBeVisible();
});

test('a 100,000-point track shows progress and is kept after a restart', async ({ page }) => {
    await importFile(page, buildGpx([buildRecording(100_000)], { name: 'Long recording' }));
    await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
    await pressButton(page, 'Save route');
    await getButton(page, 'Export GPX').waitFor();
    await openPreview(page);
    await openMountain(page, 'Rinjani');

    await expect(getButton(page, /^Long recording/)).toBeVisible();
});
