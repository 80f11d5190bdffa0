import { expect } from '@playwright/test';
import { findAccessibilityFaults } from '../support/accessibility';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 350;
const VIEWPORTS = { small: { width: 360, height: 640 }, large: { width: 430, height: 932 } };

/** The preview ignores the system text size, so this doubles each text up to its native limit. */
function scaleText(maxScale) {
    const maxScalesByFontSize = { 52: 1.2, 32: 1.3, 24: 1.5 };
    const elements = [
        ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
    ];
    const originals = elements
        .filter((element) => !element.closest('[role="tab"]') && element.textContent !== 'SOS')
        .map((element) => {
            const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontFamily, fontSize, lineHeight, cssText: element.style.cssText };
        })
        .filter(({ fontFamily }) => fontFamily.includes('DMSans'));
    for (const { element, fontSize, lineHeight } of originals) {
        const scale = Math.min(maxScalesByFontSize[parseFloat(fontSize)] ?? 2, maxScale);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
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
 * accessibility. The locator `anchor` is scrolled to the centre for each image. `maxTextScale`
 * is for a screen whose text has a lower native limit.
 */
export async function captureState(page, name, anchor = undefined, maxTextScale = 2) {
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
    const restoreTextSize = await page.evaluateHandle(scaleText, maxTextScale);
    await saveScreenshot(page, `${name}.text200.small`, anchor);
    await restoreTextSize.evaluate((restore) => restore());
    await page.setViewportSize(VIEWPORTS.large);
}
