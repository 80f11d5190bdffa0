import { expect, test } from '@playwright/test';
import { chooseMapRoute, dragFromCenter, openMap, tapPin } from './support/map';
import { getButton, getVisibleText, openPreview, pressButton } from './support/preview';
import { openMountain, planTrip } from './support/trips';

function getPin(page, name) {
    return page.getByRole('img', { name });
}

test('acceptance check 8: another route changes the line, distance and time', async ({ page }) => {
    await openMap(page);
    const initialPath = await page.getByTestId('route-line').getAttribute('d');

    await chooseMapRoute(page, 'Via Selo');

    await expect(page.getByTestId('route-line')).not.toHaveAttribute('d', initialPath);
    await expect(getVisibleText(page, 'Distance 5.5 km · Est. time 8:15')).toBeVisible();
});

test('acceptance check 10: with location denied the route shows without a dot', async ({
    page,
}) => {
    await openMap(page, { location: 'denied' });

    await pressButton(page, 'Centre on my position');

    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await expect(page.getByTestId('route-line')).toBeVisible();
    await expect(getPin(page, 'Your position')).toHaveCount(0);
});

test('the center button brings a distant position into view', async ({ page }) => {
    await openMap(page);

    await pressButton(page, 'Centre on my position');

    await expect(getPin(page, 'Your position')).toBeInViewport();
});

test('the drop-down opens at the current route', async ({ page }) => {
    await openMap(page);

    await pressButton(page, /^Choose a route/);

    await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});

test('"View on map" opens the mountain', async ({ page }) => {
    await openPreview(page);
    await openMountain(page, 'Kerinci');

    await pressButton(page, 'View on map');

    await expect(getButton(page, /Showing Kerinci, Via Kersik Tuo/)).toBeVisible();
});

test('the Map button of a trip opens its route', async ({ page }) => {
    await openPreview(page);
    await planTrip(page, { route: 'Wates' });

    await pressButton(page, 'Map');

    await expect(getButton(page, /Showing Prau, Via Wates/)).toBeVisible();
});

test('a pin on the offline map shows its details', async ({ page }) => {
    await openMap(page, { network: 'offline' });

    await tapPin(page, 'Pos 2 Tengengean');

    await expect(getVisibleText(page, '1,530 m · 6.0 km · Water')).toBeVisible();
});

test('dragging pans the map', async ({ page }) => {
    await openMap(page);
    const initialBox = await getPin(page, 'Puncak Rinjani').boundingBox();

    await dragFromCenter(page, page.getByTestId('svg-map'), 120, 0);

    await expect
        .poll(async () => (await getPin(page, 'Puncak Rinjani').boundingBox()).x)
        .toBeGreaterThan(initialBox.x + 80);
});

test('dragging past the end of the profile selects the summit', async ({ page }) => {
    await openMap(page);

    await dragFromCenter(page, page.getByRole('slider'), 190, 0);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '14.0 km · 3,726 m');
});

test('swiping the panel up lists the checkpoints', async ({ page }) => {
    await openMap(page);

    await dragFromCenter(page, getVisibleText(page, '2,870 m gain'), 0, -100);

    await expect(getButton(page, /Sembalun trailhead/)).toBeInViewport();
});
