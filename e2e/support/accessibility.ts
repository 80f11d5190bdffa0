import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;

function findSmallTargets(minSize) {
    const selector = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link']
        .map((role) => `[role="${role}"]`)
        .join();
    return [...document.querySelectorAll(selector)]
        .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden="true"]'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => `target under ${minSize}: ${element.ariaLabel ?? element.textContent}`);
}

/** Returns the serious and critical axe violations, and the controls that are too small. */
export async function findAccessibilityFaults(page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] }),
    );
    const axeFaults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    return [...axeFaults, ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE))];
}
