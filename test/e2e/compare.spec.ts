import type { Page } from '@playwright/test';

import type { Scan } from '@/api/types';

import { type Account, createAccount } from './support/account';
import { expect, logIn, openTab, pressButton, setOffline, test } from './support/fixtures';
import {
    countPixels,
    dragFingers,
    getGlCounts,
    installGlCounters,
    waitForModel,
} from './support/viewer';

let account: Account;
let februaryScan: Scan;
let januaryScan: Scan;

// Without inertia, a drag of a given length always ends at the same angle.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeAll(async () => {
    account = await createAccount();
    januaryScan = await account.importScan('2026-01-05', 82);
    februaryScan = await account.importScan('2026-02-05', 76.5);
    await account.importScan('2026-03-05', 70);
});

test.beforeEach(async ({ page }) => {
    await installGlCounters(page);
    await logIn(page, account);
    await openTab(page, 'Compare');
});

async function pickScan(page: Page, slot: string, date: string) {
    await pressButton(page, new RegExp(`^Scan ${slot}`));
    await page.getByRole('radio', { name: date }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openChangeMap(page: Page) {
    await page.getByRole('radio', { name: 'Change' }).click();
    await waitForModel(page, /colored by where it grew or shrank/);
}

test('acceptance check 6: Compare shows A, B and the difference for every metric', async ({
    page,
}) => {
    await pickScan(page, 'A', '5 Feb 2026');
    await pickScan(page, 'B', '5 Jan 2026');

    const rowButtons = page.getByRole('button', { name: /: A .*, B .*, change/ });
    await expect(rowButtons).toHaveCount(18);
    const rowTexts = await rowButtons.allInnerTexts();
    const rows = rowTexts.map((text) => text.replace('−', '-').split('\n').slice(1).map(Number));

    const [valuesA, valuesB] = [februaryScan, januaryScan].map((scan) => [
        scan.weightKg,
        scan.bodyFatPct,
        scan.leanMassKg,
        scan.fatMassKg,
        scan.waistToHip,
        scan.waistToHeight,
        ...scan.measurements.map(({ valueCm }) => valueCm),
    ]);
    expect(rowTexts[0]).toBe('Weight, kg\n76.5\n82.0\n+5.5');
    expect(rowTexts[4]).toContain(
        `Waist-to-hip\n${februaryScan.waistToHip.toFixed(2)}\n${januaryScan.waistToHip.toFixed(2)}`,
    );
    rows.forEach(([valueA, valueB, delta], index) => {
        expect(Math.abs(valueA - valuesA[index])).toBeLessThan(0.051);
        expect(Math.abs(valueB - valuesB[index])).toBeLessThan(0.051);
        expect(delta).toBeCloseTo(valueB - valueA, 5);
    });
});

test('one drag rotates both bodies', async ({ page }) => {
    const frontCounts = await countPixels(page);

    await dragFingers(page, [
        [
            { x: -160, y: 0 },
            { x: -20, y: 0 },
        ],
    ]);

    await expect(async () => {
        const sideCounts = await countPixels(page);
        expect(sideCounts.leftClay).toBeLessThan(0.8 * frontCounts.leftClay);
        expect(sideCounts.rightClay).toBeLessThan(0.8 * frontCounts.rightClay);
    }).toPass();
});

test('the change map is blue after a loss and amber with the scans swapped', async ({ page }) => {
    await openChangeMap(page);
    const lossCounts = await countPixels(page);

    await pickScan(page, 'A', '5 Mar 2026');
    const gainCounts = await countPixels(page);

    // The legend has a few hundred pixels of each color.
    expect(lossCounts.blue).toBeGreaterThan(5 * lossCounts.amber);
    expect(gainCounts.amber).toBeGreaterThan(5 * gainCounts.blue);
});

test('the change map of cached scans opens after an offline relaunch', async ({ page }) => {
    await openChangeMap(page);

    await setOffline(page, true);
    await page.reload();
    await openChangeMap(page);

    const counts = await countPixels(page);
    expect(counts.blue).toBeGreaterThan(5 * counts.amber);
});

test('switching scans and modes does not grow GPU memory', async ({ page }) => {
    await waitForModel(page);
    const [{ objectCount }] = await getGlCounts(page);

    for (const date of ['5 Feb 2026', '5 Jan 2026', '5 Feb 2026', '5 Jan 2026']) {
        await pickScan(page, 'A', date);
        await openChangeMap(page);
        await page.getByRole('radio', { name: 'Side by side' }).click();
        await waitForModel(page, /side by side/);
    }

    expect(objectCount).toBeGreaterThan(0);
    expect(await getGlCounts(page)).toMatchObject([{ objectCount }]);
});
