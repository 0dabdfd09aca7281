import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

import { IS_DEV_STACK, PREVIEW_URL } from './test/e2e/support/stack';

/** Sets Appearance to System, so that a screenshot test can switch themes without a reload. */
const SYSTEM_APPEARANCE_STATE = {
    cookies: [],
    origins: [
        {
            origin: PREVIEW_URL,
            localStorage: [{ name: 'storage.v1/preferences', value: '{"appearance":"system"}' }],
        },
    ],
};

export default defineConfig({
    // Software WebGL and scan processing share the machine's cores with the browser.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    globalSetup: './test/e2e/support/wait-for-seed.ts',
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        {
            name: 'screenshots',
            testDir: 'test/screenshots',
            use: { storageState: SYSTEM_APPEARANCE_STATE },
        },
        { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 900_000 },
    ],
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        colorScheme: 'dark',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
            args: ['--enable-unsafe-swiftshader', '--disable-quic'],
        },
    },
    webServer: IS_DEV_STACK
        ? undefined
        : {
              command: 'tsx test/e2e/support/start-stack.ts',
              url: PREVIEW_URL,
              timeout: 600_000,
              gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
          },
});
