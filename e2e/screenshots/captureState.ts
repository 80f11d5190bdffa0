import { expect } from '@playwright/test';
import { findAccessibilityFaults } from '../support/accessibility';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 350;
const VIEWPORTS = { small: { width: 360, height: 640 }, large: { width: 430, height: 932 } };

/** The preview ignores the system text size, so this doubles each text up to its native limit. */
function doubleTextSize() {
    // react-native-web drops the limit's props, so they are read from the React tree.
    function getScale(element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false || maxFontSizeMultiplier) {
                return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
            }
        }
        return 2;
    }

    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
    const originals = [...elements].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of originals) {
        element.style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
    }
    return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

async function saveScreenshot(page, fileName, anchor) {
    await page.waitForTimeout(SETTLE_MS);
    if (anchor) {
        await anchor.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await page.waitForTimeout(SETTLE_MS);
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

/**
 * Saves the current state in both themes at both sizes, and once with 200% text, and checks its
 * accessibility. The locator `anchor` is scrolled to the centre for each image.
 */
export async function captureState(page, name, anchor = undefined) {
    for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        for (const [size, viewport] of Object.entries(VIEWPORTS)) {
            await page.setViewportSize(viewport);
            await saveScreenshot(page, `${name}.${colorScheme}.${size}`, anchor);
        }
        expect.soft(await findAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
    }

    await page.setViewportSize(VIEWPORTS.small);
    await page.waitForTimeout(SETTLE_MS);
    const restoreTextSize = await page.evaluateHandle(doubleTextSize);
    await saveScreenshot(page, `${name}.text200.small`, anchor);
    await restoreTextSize.evaluate((restore) => restore());
    await page.setViewportSize(VIEWPORTS.large);
}
