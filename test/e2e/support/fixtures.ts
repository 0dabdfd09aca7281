import { test as baseTest, expect, type Page } from '@playwright/test';

import devAccounts from '../../../dev/accounts.json';

import { type Account, createAccount } from './account';
import { createScanner, type Scanner } from './scanner';
import { API_URL, PORTS } from './stack';

export { expect };

/** Paired, with a history. Tests share it, so they only read from it. */
export const DEV_ACCOUNT = devAccounts[0];

export const test = baseTest.extend<{ account: Account; scanner: Scanner }>({
    page: async ({ page }, runTest) => {
        // Metro's sockets would reload the page when a source file changes.
        await page.routeWebSocket(
            (url) => url.port === String(PORTS.preview),
            () => {},
        );
        const uncaughtErrors: Error[] = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        await runTest(page);
        expect(uncaughtErrors).toEqual([]);
    },
    account: async ({}, runTest) => runTest(await createAccount()),
    scanner: async ({}, runTest) => {
        const scanner = await createScanner();
        await runTest(scanner);
        await scanner.removeDevice();
    },
});

export async function pressButton(page: Page, name: string | RegExp) {
    await page.getByRole('button', { name, exact: true }).click();
}

/** The hidden tabs are mounted too, and repeat the banner and some values. */
export function getVisibleText(page: Page, text: string | RegExp) {
    return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).click();
}

/** Logs in through the form. An account with no scanner and no scans lands on Setup. */
export async function logIn(page: Page, { email, password }: { email: string; password: string }) {
    await page.goto('/log-in');
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressButton(page, 'Log in');
    await page.waitForURL(({ pathname }) => pathname !== '/log-in');
}

/** Cuts the API but not the preview's own files, so that a reload is an offline relaunch. */
export async function setOffline(page: Page, isOffline: boolean) {
    if (isOffline) {
        await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    } else {
        await page.unroute(`${API_URL}/**`);
    }
}
