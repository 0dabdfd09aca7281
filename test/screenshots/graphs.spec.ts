import type { Page } from '@playwright/test';

import { buildDailyScans } from '../daily-scans';
import { getDrawnChart } from '../e2e/support/chart';
import { expect, openTab, pressButton, setOffline, test } from '../e2e/support/fixtures';

import { captureState } from './capture-state';
import { openAccountTab } from './open-account-tab';
import { replaceScans } from './replace-scans';

async function selectOption(page: Page, name: string) {
    await page.getByRole('radio', { name, exact: true }).click();
}

test('graphs with a history', async ({ page }) => {
    await openAccountTab(page, 'Graphs');
    await selectOption(page, 'Waist');
    await getDrawnChart(page).tap();
    await expect(page.getByRole('button', { name: 'Open scan' })).toBeVisible();
    await captureState(page, 'graphs');

    await selectOption(page, 'Body fat');
    await pressButton(page, 'About Body fat');
    await expect(page.getByRole('dialog')).toBeInViewport();
    await captureState(page, 'info-body-fat');

    await setOffline(page, true);
    await page.goto('/graphs?metric=waistToHip');
    await selectOption(page, '3M');
    await captureState(page, 'graphs-offline-older-baseline');
});

test('graphs with 1,000 scans', async ({ page }) => {
    await replaceScans(page, (storedScans) => {
        const scans = buildDailyScans(1000, storedScans[0].localDate);
        scans.at(-1).id = storedScans.at(-1).id;
        return scans;
    });
    await openAccountTab(page, 'Graphs');
    await getDrawnChart(page).tap({ position: { x: 30, y: 100 } });
    await captureState(page, 'graphs-1000-scans');

    await selectOption(page, '1M');
    await captureState(page, 'graphs-distant-baseline');
});

test('graphs with too few scans in the range', async ({ page }) => {
    await replaceScans(page, (scans) => scans.slice(-2));
    await openAccountTab(page, 'Graphs');
    await selectOption(page, '1M');
    await captureState(page, 'graphs-short-range');
});

test.describe('in the United States', () => {
    test.use({ locale: 'en-US' });

    test('graphs for a sample', async ({ page }) => {
        await page.goto('/samples');
        await pressButton(page, /Jonas/);
        await openTab(page, 'Graphs');
        await getDrawnChart(page).tap({ position: { x: 300, y: 100 } });
        await captureState(page, 'graphs-sample-imperial');
    });
});
