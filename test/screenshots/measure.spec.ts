import type { Page } from '@playwright/test';

import { expect, openTab, pressButton, setOffline, test } from '../e2e/support/fixtures';

import { captureState } from './capture-state';
import { openAccountTab } from './open-account-tab';

async function waitForCrossSection(page: Page, metricLabel = 'Waist') {
    const crossSection = page.getByRole('img', { name: `${metricLabel} cross-section` });
    await expect(crossSection).toBeVisible();
    return crossSection;
}

test('measure cards', async ({ page }) => {
    await openAccountTab(page, 'Measure');
    await waitForCrossSection(page);
    await captureState(page, 'measure');

    await pressButton(page, /^Waist-to-hip,/);
    await captureState(page, 'measure-ratio-expanded');

    await pressButton(page, /^Left bicep,/);
    const crossSection = await waitForCrossSection(page, 'Left bicep');
    await crossSection.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureState(page, 'measure-limb-expanded');
});

test('measure info sheets', async ({ page }) => {
    await openAccountTab(page, 'Measure');
    for (const [metricLabel, name] of [
        ['Waist-to-hip', 'info-waist-to-hip'],
        ['Waist', 'info-waist'],
        ['Left bicep', 'info-limb'],
    ]) {
        await pressButton(page, `About ${metricLabel}`);
        await expect(page.getByRole('dialog')).toBeInViewport();
        await captureState(page, name);
        await pressButton(page, 'Close');
        await expect(page.getByRole('dialog')).toBeHidden();
    }
});

test('measure offline with no cached contours', async ({ page }) => {
    await page.route('**/contours.json*', (route) => route.abort());
    await openAccountTab(page, 'Measure');
    await expect(page.getByText('Torso')).toBeVisible();
    await setOffline(page, true);
    await pressButton(page, 'Try again');
    await expect(page.getByText('when you’re back online')).toBeVisible();
    await captureState(page, 'measure-offline');
});

test.describe('in the United States', () => {
    test.use({ locale: 'en-US' });

    test('measure for a sample', async ({ page }) => {
        await page.goto('/samples');
        await pressButton(page, /Victor/);
        await openTab(page, 'Measure');
        await waitForCrossSection(page);
        await captureState(page, 'measure-sample-imperial');
    });
});
