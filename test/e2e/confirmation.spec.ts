import type { Page } from '@playwright/test';

import { expect, logIn, pressButton, test } from './support/fixtures';
import { API_URL } from './support/stack';
import { dragOnElement } from './support/touch';

const RATE_LIMIT_ERROR = { code: 'rate_limited', message: 'rate limit exceeded' };

let rejectDeletion: () => Promise<void>;

test.beforeEach(async ({ page, account }) => {
    const scan = await account.importScan('2026-01-05', 70);
    await logIn(page, account);
    await page.goto(`/scan/${scan.id}`);
    await pressButton(page, 'Delete scan');
    await page.route(`${API_URL}/scans/${scan.id}`, (route) => {
        rejectDeletion = () => route.fulfill({ status: 429, json: RATE_LIMIT_ERROR });
    });
    await pressButton(page, 'Delete');
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

function getSheetError(page: Page) {
    return page.getByRole('dialog').getByRole('alert');
}

test('a pending confirmation shows its error after a tap on the backdrop', async ({ page }) => {
    await page.touchscreen.tap(195, 100);

    await rejectDeletion();

    await expect(getSheetError(page)).toBeInViewport();
});

test('a pending confirmation opens again after a swipe', async ({ page }) => {
    const title = page.getByRole('heading', { name: 'Delete this scan?' });
    const titleHandle = await title.elementHandle();

    await dragOnElement(title, [
        [
            { x: 0, y: 0 },
            { x: 0, y: 300 },
        ],
    ]);
    await titleHandle.waitForElementState('hidden');
    await rejectDeletion();

    await expect(getSheetError(page)).toBeInViewport();
});
