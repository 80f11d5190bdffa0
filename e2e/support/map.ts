import { openPreview, pressButton, pressTab } from './preview';

/** Opens the Map tab and waits until its panel has slid into position. */
export async function openMap(page, scenarios = {}) {
    await openPreview(page, scenarios);
    await pressTab(page, 'Map');
    await page.getByRole('slider').hover();
}

export async function chooseMapRoute(page, routeName, mountainName = '') {
    await pressButton(page, /^Choose a route/);
    await page
        .getByRole('textbox', { name: 'Mountain or route' })
        .fill(`${mountainName} ${routeName}`);
    await page.getByRole('dialog').getByText(routeName, { exact: true }).click();
}

/** Drags from the centre of `locator` by the given number of pixels. */
export async function dragFromCenter(page, locator, deltaX, deltaY) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
    await page.mouse.up();
}

/** Pins take no pointer events themselves: the map finds the pin nearest to a tap. */
export async function tapPin(page, name) {
    const { x, y, width, height } = await page.getByRole('img', { name }).boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
}
