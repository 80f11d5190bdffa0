import { defineConfig } from '@playwright/test';
import { API_PORT, getChromiumPath, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

const servers = [
    {
        command: `npm run serve --workspace dev -- --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
    },
    {
        command: 'npx tsx --tsconfig api/tsconfig.json dev/api/main.ts',
        env: { PORT: String(API_PORT) },
        port: API_PORT,
    },
];

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.e2e.ts',
    fullyParallel: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    // With PREVIEW_URL set, the tests use a preview and an API that are already running.
    webServer: process.env.PREVIEW_URL
        ? []
        : servers.map((server) => ({ ...server, cwd: __dirname })),
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        timezoneId: 'Asia/Jakarta',
        actionTimeout: 20_000,
        launchOptions: { executablePath: getChromiumPath() },
    },
});
