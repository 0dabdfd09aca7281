import type { Locator } from '@playwright/test';

import { DEV_ACCOUNT, expect, logIn, pressButton, setOffline, test } from '../e2e/support/fixtures';
import { expectScanDetail } from '../e2e/support/scan-detail';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';
import { SCAN_LIST_URL } from './replace-scans';

function scrollToTop(locator: Locator) {
    return locator.evaluate((element) => element.scrollIntoView());
}

test('detail of the latest scan', async ({ page }) => {
    await logIn(page, DEV_ACCOUNT);
    await page
        .getByRole('button', { name: /body fat$/ })
        .first()
        .click();
    await expectScanDetail(page);
    await captureState(page, 'detail');

    await page.getByRole('radio', { name: 'Left thigh' }).click();
    await captureState(page, 'detail-site');

    await page.getByRole('radio', { name: 'Four views' }).click();
    await captureState(page, 'detail-four-views');
});

test('detail editing, in imperial units', async ({ page, account }) => {
    await account.api.patch('/me', { data: { units: 'imperial', healthConnected: true } });
    const baseline = await account.importScan('2026-01-05', 110);
    const latest = await account.importScan('2026-09-30', 72);
    await account.api.patch(`/scans/${latest.id}`, { data: { tags: ['morning', 'gym'] } });
    await account.api.patch(`/scans/${baseline.id}`, {
        data: {
            note: 'First week back after the holidays.',
            tags: ['fasted', 'after the long summer holidays'],
        },
    });
    await logIn(page, account);
    await pressButton(page, /5 Jan/);
    await expectScanDetail(page);
    await scrollToTop(page.getByRole('button', { name: /^Weight/ }));
    await captureState(page, 'detail-annotations-imperial');

    await pressButton(page, 'Scan options');
    await captureState(page, 'detail-menu');

    await page.getByRole('dialog').getByRole('button', { name: 'Delete scan' }).click();
    await captureState(page, 'detail-delete');
});

test('detail offline, with long text', async ({ page, account }) => {
    await account.importScan('2026-01-05', 70);
    await logIn(page, account);
    await pressButton(page, /5 Jan/);
    await expectScanDetail(page);
    await setOffline(page, true);
    for (const tag of ['fasted', 'a tag that is much longer than thirty characters']) {
        await page.getByLabel('New tag').fill(tag);
        await pressButton(page, 'Add tag');
    }
    await page.getByLabel('Notes').fill('Ran 5 km before breakfast. '.repeat(80));
    await scrollToTop(page.getByRole('heading', { name: 'Notes' }));
    await captureState(page, 'detail-offline-long-text');
});

test('detail of a sample', async ({ page }) => {
    await page.goto('/samples');
    await pressButton(page, /Jonas/);
    await page
        .getByRole('button', { name: /body fat$/ })
        .first()
        .click();
    await expectScanDetail(page);
    await captureState(page, 'detail-sample');
});

test('detail loading and not found', async ({ page }) => {
    await holdRequests(page, SCAN_LIST_URL);
    await logIn(page, DEV_ACCOUNT);
    await page.goto('/scan/unknown');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState(page, 'detail-loading');

    await page.unroute(SCAN_LIST_URL);
    await page.reload();
    await expect(page.getByText('Scan not found')).toBeVisible();
    await captureState(page, 'detail-not-found');
});
