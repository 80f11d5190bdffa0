import { test } from '@playwright/test';
import { encodeRoute, getMountain } from '@puncak/core';
import {
    buildGpx,
    buildPoint,
    buildSegment,
    buildSummitClimb,
    formatWaypoint,
    importSegments,
    wrapGpx,
} from '../../core/src/gpx/test/gpxFixtures';
import { chooseFile, importFile } from '../support/gpx';
import { getButton, getVisibleText, openPreview, pressButton } from '../support/preview';
import { openMountain, planTrip } from '../support/trips';
import { captureState } from './captureState';

/** A made-up winding trail that ends on the summit of Merbabu. */
const trail = buildSegment(
    Array.from({ length: 201 }, (_, index) => {
        const remaining = 200 - index;
        const bendM = 160 * Math.sin(remaining / 11) + 45 * Math.sin(remaining / 2.7);
        const elevationM = 3145 - remaining * 6.4 - 45 * Math.sin(remaining / 14);
        return [remaining * -17, remaining * -9 + bendM, elevationM];
    }),
    getMountain('merbabu'),
);

const header = Object.entries({ Basecamp: 0, 'Pos 1': 45, 'Pos 2': 95, 'Sabana camp': 150 })
    .map(([name, index]) => formatWaypoint(name, trail[index]))
    .join('');

const thereAndBackFile = buildGpx([[...trail, ...[...trail].reverse()]], {
    name: 'Guide’s sunrise line',
    header: `<metadata><copyright author="Merbabu guides"/></metadata>${header}`,
});

test('import', async ({ page }) => {
    await openPreview(page);
    await openMountain(page, 'Merbabu');
    await captureState(page, 'gpx-add', getButton(page, /^Add route from GPX/));
    await importFile(page, thereAndBackFile);
    await captureState(page, 'gpx-preview');
    await captureState(page, 'gpx-checkpoints', getVisibleText(page, 'Sabana camp').last());
    await page.getByRole('textbox', { name: 'Route name' }).fill('Sunrise line');
    await pressButton(page, 'Back');
    await captureState(page, 'gpx-discard');
});

test('saved route', async ({ page }) => {
    await openPreview(page);
    await openMountain(page, 'Merbabu');
    await importFile(page, thereAndBackFile);
    await pressButton(page, 'Save route');
    await captureState(page, 'gpx-trail-card', getButton(page, 'Export GPX'));
    await pressButton(page, /^Rename Guide/);
    await captureState(page, 'gpx-rename');
    await openPreview(page);
    await planTrip(page, { mountain: 'Merbabu', route: 'sunrise line' });
    await openPreview(page);
    await openMountain(page, 'Merbabu');
    await pressButton(page, /^Delete Guide/);
    await captureState(page, 'gpx-delete');
});

test('no elevation, on another mountain', async ({ page }) => {
    const descent = trail.map((point) => ({ ...point, elevationM: null })).reverse();
    await openPreview(page);
    await openMountain(page, 'Prau');
    await importFile(page, buildGpx([descent.slice(0, 90), descent.slice(110)], { name: '' }));
    await captureState(page, 'gpx-mismatch');
    await pressButton(page, 'Add to Merbabu instead');
    await pressButton(page, 'Save route');
    await captureState(page, 'gpx-gain-error');
});

test('storage limit', async ({ page }) => {
    const { route } = importSegments([buildSummitClimb('lawu')], 'lawu');
    const data = { ...encodeRoute(route), credit: 'x'.repeat(3_000_000) };
    await page.addInitScript(
        (value) => localStorage.setItem('route/draft', value),
        JSON.stringify({ version: 1, data }),
    );
    await openPreview(page);
    await openMountain(page, 'Merbabu');
    await importFile(page, thereAndBackFile);
    await getButton(page, 'No room to save').waitFor();
    await captureState(page, 'gpx-storage-limit');
});

test('no file, a refused file and progress', async ({ page }) => {
    await openPreview(page);
    await openMountain(page, 'Merbabu');
    const chooserPromise = page.waitForEvent('filechooser');
    await pressButton(page, /^Add route from GPX/);
    await (await chooserPromise).element().dispatchEvent('cancel');
    await captureState(page, 'gpx-introduction');

    const swappedPoint = { ...buildPoint([0, 0]), lat: 110.43972 };
    await chooseFile(page, 'Choose a GPX file', wrapGpx(formatWaypoint('Pos 1', swappedPoint)));
    await captureState(page, 'gpx-error');

    // A read that never resolves holds the progress state for the screenshots.
    await page.evaluate(() => (File.prototype.text = () => new Promise(() => {})));
    await chooseFile(page, 'Choose another file', thereAndBackFile);
    await captureState(page, 'gpx-progress');
});
