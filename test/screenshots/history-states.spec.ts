import type { Page } from '@playwright/test';

import { DEV_ACCOUNT, expect, logIn, openTab, test } from '../e2e/support/fixtures';

import { captureState } from './capture-state';
import { replaceScans, SCAN_LIST_URL } from './replace-scans';

const SCAN_LIST_STATES: Record<string, (page: Page) => Promise<unknown>> = {
    loading: (page) => page.route(SCAN_LIST_URL, () => {}),
    error: (page) => page.route(SCAN_LIST_URL, (route) => route.abort()),
    empty: (page) => replaceScans(page, () => []),
    'one-scan': (page) => replaceScans(page, (scans) => scans.slice(-1)),
};

for (const [stateName, prepareState] of Object.entries(SCAN_LIST_STATES)) {
    test(`measure and graphs: ${stateName}`, async ({ page }) => {
        await prepareState(page);
        await logIn(page, DEV_ACCOUNT);
        for (const tabName of ['Measure', 'Graphs']) {
            await openTab(page, tabName);
            await expect(page.getByRole('heading', { name: tabName, exact: true })).toBeVisible();
            await captureState(page, `${tabName.toLowerCase()}-${stateName}`);
        }
    });
}
