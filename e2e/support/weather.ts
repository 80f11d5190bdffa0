import { openPreview } from './preview';

/** Closes the app first: while it runs, it would replace the forecast that `time` expires. */
export async function reopenOffline(page, time) {
    await page.goto('about:blank');
    await openPreview(page, { network: 'offline' }, time);
}
