import type { Page } from '@playwright/test';

import { buildDailyScans } from '../daily-scans';
import {
    DEV_ACCOUNT,
    expect,
    logIn,
    openTab,
    pressButton,
    setOffline,
    test,
} from '../e2e/support/fixtures';
import { pinchTorso, waitForModel } from '../e2e/support/viewer';
import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';
import { replaceScans, SCAN_LIST_URL } from './replace-scans';

async function chooseOption(page: Page, name: string) {
    await page.getByRole('radio', { name }).click();
}

async function openCompare(
    page: Page,
    credentials: { email: string; password: string } = DEV_ACCOUNT,
) {
    await logIn(page, credentials);
    await openTab(page, 'Compare');
}

test('compare modes', async ({ page }) => {
    await openCompare(page);
    await waitForModel(page);
    await captureState(page, 'compare-side-by-side');

    await chooseOption(page, 'Change');
    await waitForModel(page);
    await captureState(page, 'compare-change-map');

    await chooseOption(page, 'Overlay');
    await captureState(page, 'compare-overlay');

    await pressButton(page, 'Left, enlarge');
    await captureState(page, 'compare-overlay-enlarged');
});

test('compare picker and table', async ({ page }) => {
    await openCompare(page);
    await pressButton(page, /^Scan A/);
    await expect(page.getByRole('radio', { name: /Baseline/, checked: true })).toBeInViewport();
    await captureState(page, 'compare-picker');

    await pressButton(page, 'Close');
    await page.getByRole('button', { name: /^Weight, kg/ }).evaluate((row) => row.scrollIntoView());
    await captureState(page, 'compare-table');
});

test('compare picker with 1,000 scans that have no thumbnails', async ({ page }) => {
    await replaceScans(page, (scans) => [
        scans[0],
        ...buildDailyScans(1000, '2026-12-31'),
        ...scans.slice(1),
    ]);
    await openCompare(page);
    await pressButton(page, /^Scan A/);
    await expect(page.getByRole('radio', { name: /Baseline/, checked: true })).toBeInViewport();
    await captureState(page, 'compare-picker-long');
});

test('compare offline', async ({ page }) => {
    await openCompare(page);
    await waitForModel(page);
    await setOffline(page, true);
    await pressButton(page, /^Scan B/);
    await page.getByRole('dialog').getByRole('radio').nth(4).click();
    await expect(page.getByText('Not on this phone yet')).toBeVisible();
    await captureState(page, 'compare-offline');
});

test('compare loading and errors', async ({ page }) => {
    await holdRequests(page, SCAN_LIST_URL);
    await openCompare(page);
    await captureState(page, 'compare-loading');

    await page.unrouteAll();
    await page.route('**/model.glb*', async (route) =>
        route.fulfill({ response: await route.fetch(), body: 'not a model' }),
    );
    await page.reload();
    await expect(page.getByText('The 3D view didn’t start')).toBeVisible();
    await captureState(page, 'compare-viewer-error');
});

test('compare empty and imperial', async ({ page, account }) => {
    await account.api.patch('/me', { data: { units: 'imperial' } });
    await account.importScan('2026-01-05', 62);
    await openCompare(page, account);
    await expect(page.getByText('Take another scan to compare')).toBeVisible();
    await captureState(page, 'compare-empty');

    await account.importScan('2026-09-25', 68);
    await page.reload();
    await chooseOption(page, 'Change');
    await pinchTorso(page);
    await captureState(page, 'compare-imperial-zoomed');
});
