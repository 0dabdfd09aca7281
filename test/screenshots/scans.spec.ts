import dayjs from 'dayjs';

import {
    DEV_ACCOUNT,
    expect,
    getVisibleText,
    logIn,
    pressButton,
    setOffline,
    test,
} from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/stack';
import { buildUnfinishedScan } from '../factories';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';
import { replaceScans, SCAN_LIST_URL } from './replace-scans';

const TODAY = dayjs().format('YYYY-MM-DD');

test('scans list', async ({ page }) => {
    await logIn(page, DEV_ACCOUNT);
    await expect(getVisibleText(page, 'Since baseline')).toBeVisible();
    await captureState(page, 'scans');

    await setOffline(page, true);
    await page.reload();
    await expect(getVisibleText(page, 'You’re offline.')).toBeVisible();
    await captureState(page, 'scans-offline');
});

test('scans with running and failed rows', async ({ page }) => {
    const runningScan = buildUnfinishedScan({ state: 'processing', localDate: TODAY });
    const failedScan = buildUnfinishedScan({ state: 'failed', localDate: TODAY });
    await page.route(`${API_URL}/scans/${runningScan.id}`, (route) =>
        route.fulfill({ json: runningScan }),
    );
    await replaceScans(page, (scans) => [runningScan, failedScan, ...scans.slice(-1)]);
    await logIn(page, DEV_ACCOUNT);
    await expect(page.getByText('Processing…')).toBeVisible();
    await captureState(page, 'scans-unfinished');
});

test('scans that share a date, below a slow one', async ({ page }) => {
    const slowScan = buildUnfinishedScan({
        state: 'processing',
        phaseElapsedMs: 300_000,
        localDate: TODAY,
    });
    await page.route(`${API_URL}/scans/${slowScan.id}`, (route) =>
        route.fulfill({ json: slowScan }),
    );
    await replaceScans(page, ([latestScan, previousScan]) => [
        slowScan,
        latestScan,
        { ...previousScan, localDate: latestScan.localDate, localTime: '06:05' },
    ]);
    await logIn(page, DEV_ACCOUNT);
    await expect(page.getByText('Taking longer than usual')).toBeVisible();
    await captureState(page, 'scans-same-date-slow');
});

test('scans with long tags, in imperial units, while recomputing', async ({ page, account }) => {
    await account.api.patch('/me', { data: { units: 'imperial' } });
    const tags = ['after the long summer holidays', 'morning', 'fasted'];
    const scans = [
        await account.importScan('2025-01-06', 130),
        await account.importScan('2026-09-30', 72),
    ].map((scan) => ({ ...scan, tags, isRecomputing: true }));
    for (const scan of scans) {
        await page.route(`${API_URL}/scans/${scan.id}`, (route) => route.fulfill({ json: scan }));
    }
    await replaceScans(page, () => scans);
    await logIn(page, account);
    await expect(getVisibleText(page, 'recalculating your past scans')).toBeVisible();
    await captureState(page, 'scans-long-imperial-recomputing');
});

test('scans empty', async ({ page, account }) => {
    await logIn(page, account);
    await expect(page.getByText(/^Step 1/)).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('Finish scanner setup')).toBeVisible();
    await captureState(page, 'scans-empty');

    await setOffline(page, true);
    await page.reload();
    await expect(getVisibleText(page, 'You’re offline.')).toBeVisible();
    await captureState(page, 'scans-empty-offline');
});

test('scans loading and error', async ({ page }) => {
    await holdRequests(page, SCAN_LIST_URL);
    await logIn(page, DEV_ACCOUNT);
    await captureState(page, 'scans-loading');

    await setOffline(page, true);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureState(page, 'scans-error');
});

test('scans of a sample', async ({ page }) => {
    await page.goto('/samples');
    await pressButton(page, /Maya/);
    await expect(getVisibleText(page, 'Since baseline')).toBeVisible();
    await captureState(page, 'scans-sample');
});
