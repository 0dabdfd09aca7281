import { expect, getVisibleText, logIn, pressButton, setOffline, test } from './support/fixtures';
import { expectScanDetail } from './support/scan-detail';

test('acceptance check 5: deltas follow the baseline, which moves when it is deleted', async ({
    page,
    account,
}) => {
    const firstScan = await account.importScan('2026-01-05', 80);
    const secondScan = await account.importScan('2026-03-02', 72.5);
    const bodyFatDecrease = Number(firstScan.bodyFatPct) - Number(secondScan.bodyFatPct);
    await logIn(page, account);

    await pressButton(page, /2 Mar/);
    await expect(page.getByRole('button', { name: /^Weight/ })).toContainText(
        '−7.5 since baseline',
    );
    await expect(page.getByRole('button', { name: /^Body fat/ })).toContainText(
        `−${bodyFatDecrease.toFixed(1)} since baseline`,
    );

    await pressButton(page, 'Back');
    await pressButton(page, /5 Jan/);
    await pressButton(page, 'Scan options');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete scan' }).click();
    await pressButton(page, 'Delete');

    await expect(page.getByRole('button', { name: /body fat$/ })).toHaveText([/2 Mar.*Baseline/]);
    await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance check 8: a tag is removed from a scan with no note', async ({ page, account }) => {
    const { id: scanId } = await account.importScan('2026-01-05', 70);
    await account.api.patch(`/scans/${scanId}`, { data: { tags: ['fasted'] } });
    await logIn(page, account);
    await pressButton(page, /5 Jan/);

    await pressButton(page, 'Remove tag fasted');

    await expect.poll(() => account.getScan(scanId)).toMatchObject({ note: '', tags: [] });
    await expect(page.getByRole('button', { name: 'Remove tag fasted' })).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance check 11: offline, a cached scan opens and New scan is disabled', async ({
    page,
    account,
}) => {
    await account.importScan('2026-01-05', 70);
    await logIn(page, account);
    await pressButton(page, /5 Jan/);
    await expectScanDetail(page);

    await setOffline(page, true);
    await page.goto('/');

    await expect(getVisibleText(page, 'You’re offline.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'New scan' })).toBeDisabled();
    await pressButton(page, /5 Jan/);
    await expectScanDetail(page);
});
