import type { Page } from '@playwright/test';

import { DEV_ACCOUNT, expect, logIn, openTab, test } from '../e2e/support/fixtures';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';
import { replaceScans, SCAN_LIST_URL } from './replace-scans';

async function captureTabs(page: Page, stateName: string) {
    for (const tabName of ['Measure', 'Graphs']) {
        await openTab(page, tabName);
        await expect(page.getByRole('heading', { name: tabName, exact: true })).toBeVisible();
        await captureState(page, `${tabName.toLowerCase()}-${stateName}`);
    }
}

test('measure and graphs with no scans', async ({ page }) => {
    await replaceScans(page, () => []);
    await logIn(page, DEV_ACCOUNT);
    await captureTabs(page, 'empty');
});

test('measure and graphs with one scan', async ({ page }) => {
    await replaceScans(page, (scans) => scans.slice(-1));
    await logIn(page, DEV_ACCOUNT);
    await captureTabs(page, 'one-scan');
});

test('measure and graphs after an error and while loading', async ({ page }) => {
    await page.route(SCAN_LIST_URL, (route) => route.abort());
    await logIn(page, DEV_ACCOUNT);
    await captureTabs(page, 'error');

    await holdRequests(page, SCAN_LIST_URL);
    await page.reload();
    await captureTabs(page, 'loading');
});
