import type { Page } from '@playwright/test';

import { expect, logIn, pressButton, test } from './support/fixtures';
import { expectScanDetail } from './support/scan-detail';

async function startScan(page: Page) {
    await pressButton(page, 'Start first scan');
    await pressButton(page, 'Start scan');
}

test.beforeEach(async ({ page, account, scanner }) => {
    await scanner.pairAccount(account);
    await logIn(page, account);
});

test('acceptance check 1: a new account sees "No scans yet" and a start button', async ({
    page,
}) => {
    await expect(page.getByRole('heading', { name: 'No scans yet' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Start first scan' })).toBeEnabled();
});

test('acceptance check 3: a scan moves through its states and opens Scan detail', async ({
    page,
    account,
    scanner,
}) => {
    await scanner.setControls({ speedFactor: 1 });
    await startScan(page);
    await expect(page.getByRole('progressbar', { name: 'Hold still' })).toBeVisible();

    // Processing can end before the app has fetched it, so the states are read from the API.
    const states = new Set<string>();
    async function collectStates() {
        const { items } = await (await account.api.get('/scans')).json();
        return [...states.add(items[0].state)];
    }
    await expect.poll(collectStates, { intervals: [25], timeout: 120_000 }).toContain('ready');

    expect([...states]).toEqual(['capturing', 'uploading', 'processing', 'ready']);
    await expectScanDetail(page);
});

test('a scan survives a relaunch during its capture', async ({ page, scanner }) => {
    await scanner.setControls({ speedFactor: 1 });
    await startScan(page);
    await expect(page.getByRole('progressbar', { name: 'Get into position' })).toBeVisible();

    await page.goto('/');
    await pressButton(page, /Scanning…/);
    await scanner.setControls({ speedFactor: 5 });

    await expectScanDetail(page);
});

test('a failed capture names its cause and succeeds on a retry', async ({ page, scanner }) => {
    await scanner.setControls({ failNextCapture: true });
    await startScan(page);
    await expect(page.getByRole('heading', { name: 'The scanner couldn’t finish' })).toBeVisible();

    await pressButton(page, 'Try again');

    await expectScanDetail(page);
});
