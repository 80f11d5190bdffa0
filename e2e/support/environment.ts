import which from 'which';

export const PREVIEW_PORT = 8181;
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const API_PORT = Number(process.env.API_PORT ?? 3100);

export function getChromiumPath() {
    const path =
        process.env.CHROMIUM_PATH ??
        which.sync('chromium', { nothrow: true }) ??
        which.sync('chromium-browser', { nothrow: true });
    if (!path) {
        throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
    }
    return path;
}
