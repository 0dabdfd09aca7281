import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, getVisibleText, logIn, openTab, pressButton, test } from './support/fixtures';
import { openAccount } from './support/settings';

async function exportCsvFile(page: Page) {
    const pendingDownload = page.waitForEvent('download');
    await pressButton(page, /Export all scan data as CSV/);
    const download = await pendingDownload;
    const text = await readFile(await download.path(), 'utf8');
    const [header, ...rows] = text
        .trimEnd()
        .split('\r\n')
        .map((line) => line.split(','));
    return { fileName: download.suggestedFilename(), header, rows };
}

function readHealthSamples(page: Page) {
    return page.evaluate(() =>
        Object.values(JSON.parse(localStorage.getItem('health.samples') ?? '{}')),
    );
}

test('acceptance check 9: the CSV has a header and three rows in date order', async ({
    page,
    account,
}) => {
    const file = account.createMeshFile(70);
    await account.importScan('2026-03-01', 70, file);
    await account.importScan('2026-05-01', 68.5, file);
    await account.importScan('2026-01-01', 72, file);
    await logIn(page, account);
    await openAccount(page);

    const { fileName, header, rows } = await exportCsvFile(page);

    expect(fileName).toMatch(/^statura-scans-\d{4}-\d{2}-\d{2}\.csv$/);
    expect(header?.join()).toMatch(
        /^Date,Weight \(kg\),Body fat \(%\),Lean mass \(kg\),Fat mass \(kg\),Waist-to-hip(,[\w ]+ \(cm\)){12}$/,
    );
    expect(rows.map((row) => row.slice(0, 2))).toEqual([
        ['2026-01-01', '72.0'],
        ['2026-03-01', '70.0'],
        ['2026-05-01', '68.5'],
    ]);
});

test.describe('on a German phone', () => {
    test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

    test('an imperial CSV has ISO dates and decimal points', async ({ page, account }) => {
        await account.importScan('2026-06-12', 79.56);
        await logIn(page, account);
        await openTab(page, 'More');
        await pressButton(page, /Units/);
        await page.getByRole('radio', { name: 'Imperial' }).click();
        await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
        await pressButton(page, 'Back');
        await openAccount(page);

        const { header, rows } = await exportCsvFile(page);

        expect(header).toEqual(expect.arrayContaining(['Weight (lb)', 'Waist (in)']));
        expect(rows.join()).toMatch(/^2026-06-12,175\.4(,\d+\.\d+){16}$/);
    });
});

test('acceptance check 10: Apple Health receives four samples dated at each scan', async ({
    page,
    account,
}) => {
    const scans = [
        await account.importScan('2026-01-01', 72),
        await account.importScan('2026-03-01', 68),
    ];
    await logIn(page, account);
    await openAccount(page);

    await pressButton(page, 'Connect to Apple Health');

    await expect.poll(() => readHealthSamples(page)).toHaveLength(8);
    const expectedSamples = scans.flatMap((scan) =>
        Object.entries({
            weight: scan.weightKg,
            bodyFat: scan.bodyFatPct,
            leanMass: scan.leanMassKg,
            waist: scan.measurements.find(({ site }) => site === 'waist')?.valueCm,
        }).map(([metric, value]) =>
            expect.objectContaining({
                metric,
                value,
                capturedAt: `${scan.localDate}T07:12:00.000Z`,
            }),
        ),
    );
    expect(await readHealthSamples(page)).toEqual(expect.arrayContaining(expectedSamples));
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('a height correction recomputes a past scan', async ({ page, account }) => {
    const scan = await account.importScan('2026-06-12', 70);
    await logIn(page, account);
    await openAccount(page);
    await pressButton(page, 'Edit profile');

    await page.getByRole('textbox', { name: 'Height' }).fill('172,5');
    await pressButton(page, 'Save');
    await pressButton(page, 'Save and recalculate');

    await expect(page.getByText('172.5 cm')).toBeVisible();
    await expect
        .poll(async () => (await account.getScan(scan.id)).metricsVersion)
        .toBeGreaterThan(scan.metricsVersion);
    const { bodyFatPct } = await account.getScan(scan.id);
    expect(bodyFatPct).not.toBe(scan.bodyFatPct);
    await pressButton(page, 'Back');
    await openTab(page, 'Scans');
    await expect(getVisibleText(page, Number(bodyFatPct).toFixed(1)).first()).toBeVisible();
});

test('a deleted account leaves nothing on the phone and cannot log in', async ({
    page,
    account,
}) => {
    const scan = await account.importScan('2026-06-12', 70);
    const { email, password } = account;
    await logIn(page, account);
    await openAccount(page);
    await pressButton(page, 'Delete account');

    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Delete permanently');

    await expect(page).toHaveURL('/welcome');
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toMatch(new RegExp(`${scan.id}|${scan.userId}|refreshToken`));
    const response = await account.api.post('/auth/login', {
        data: { email, password },
        failOnStatusCode: false,
    });
    expect(response.status()).toBe(401);
});
