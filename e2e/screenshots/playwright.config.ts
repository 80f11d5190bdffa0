import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch: '*.capture.ts',
    timeout: 300_000,
    outputDir: '../../test-results',
});
