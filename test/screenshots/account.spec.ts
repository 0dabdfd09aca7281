import type { Page } from '@playwright/test';

import { createAccount } from '../e2e/support/account';
import { DEV_ACCOUNT, expect, logIn, pressButton, setOffline, test } from '../e2e/support/fixtures';
import { openAccount } from '../e2e/support/settings';
import { API_URL } from '../e2e/support/stack';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';
import { setLocalValue } from './local-values';
import { replaceScans } from './replace-scans';

async function captureHealthState(page: Page, statusText: string, name: string) {
    await page.getByText(statusText, { exact: true }).waitFor();
    await captureState(page, name, page.getByText(/^(Apple Health|Health Connect)$/));
}

test('account online and offline', async ({ page }) => {
    await logIn(page, DEV_ACCOUNT);
    await openAccount(page);
    await captureState(page, 'account');

    await setOffline(page, true);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Connect to Apple Health' })).toBeDisabled();
    await captureState(page, 'account-offline');
});

test('account during a recomputation and an export', async ({ page }) => {
    await replaceScans(page, (scans) => scans.map((scan) => ({ ...scan, isRecomputing: true })));
    await page.route(`${API_URL}/scans/*`, async (route) => {
        const response = await route.fetch();
        await route.fulfill({
            response,
            json: { ...(await response.json()), isRecomputing: true },
        });
    });
    await holdRequests(page, `${API_URL}/export.csv`);
    await logIn(page, DEV_ACCOUNT);
    await openAccount(page);
    await pressButton(page, /Export all scan data/);
    await expect(page.getByText('Recalculating your past scans with')).toBeVisible();
    await captureState(page, 'account-recomputing-exporting');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('long name, imperial units and no scans', async ({ page }) => {
    const name = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad';
    await logIn(page, await createAccount({ name, heightCm: 182.5, units: 'imperial' }));
    await page.goto('/more');
    await expect(page.getByText('Not paired')).toBeVisible();
    await captureState(page, 'more-long-name');

    await openAccount(page);
    await captureState(page, 'account-long-name-imperial');

    await pressButton(page, 'Edit profile');
    await captureState(page, 'profile-imperial');
});

test('profile correction', async ({ page }) => {
    await logIn(page, DEV_ACCOUNT);
    await openAccount(page);
    await holdRequests(page, `${API_URL}/me`);
    await pressButton(page, 'Edit profile');
    await page.getByRole('textbox', { name: 'Height' }).fill('172.5');
    await pressButton(page, 'Save');
    await captureState(page, 'profile-confirmation');

    await pressButton(page, 'Save and recalculate');
    await captureState(page, 'profile-saving', page.getByText('Save', { exact: true }));
});

test('health store connection', async ({ page, account }) => {
    const scanUrl = `${API_URL}/scans/${(await account.importScan('2026-06-12', 70)).id}`;
    await logIn(page, account);
    await openAccount(page);
    await setLocalValue(page, 'health.allowedMetrics', []);
    await pressButton(page, 'Connect to Apple Health');
    await captureHealthState(page, 'Permission denied', 'health-denied');

    await holdRequests(page, scanUrl);
    await setLocalValue(page, 'health.allowedMetrics', ['weight', 'bodyFat', 'leanMass', 'waist']);
    await pressButton(page, 'Connect to Apple Health');
    await captureHealthState(page, 'Sharing your scans…', 'health-syncing');

    await page.route(scanUrl, (route) => route.fulfill({ status: 429 }));
    await page.reload();
    await captureHealthState(page, 'Sharing failed', 'health-failed');

    await page.unroute(scanUrl);
    await pressButton(page, 'Try sharing again');
    await captureHealthState(page, 'Connected', 'health-connected');

    await pressButton(page, 'Disconnect');
    await captureState(page, 'health-disconnect');
});

test('health store permissions of a connected account', async ({ page, account }) => {
    await account.api.patch('/me', { data: { healthConnected: true } });
    await logIn(page, account);

    for (const [valueName, value, statusText, name] of [
        ['grantedMetrics', ['weight', 'waist'], 'Partly connected', 'health-partial'],
        ['grantedMetrics', [], 'Needs permission', 'health-revoked'],
        ['isAvailable', false, 'Not available', 'health-unavailable'],
    ] as const) {
        await setLocalValue(page, `health.${valueName}`, value);
        await page.goto('/settings/account');
        await captureHealthState(page, statusText, name);
    }
});

test('Health Connect', async ({ page, account }) => {
    await logIn(page, account);
    await setLocalValue(page, 'health.provider', 'healthConnect');
    await setLocalValue(page, 'health.isAvailable', false);
    await page.goto('/settings/account');
    await captureHealthState(page, 'Not available', 'health-connect-unavailable');

    await setLocalValue(page, 'health.isAvailable', true);
    await setLocalValue(page, 'health.allowedMetrics', ['weight']);
    await page.reload();
    await pressButton(page, 'Connect to Health Connect');
    await captureHealthState(page, 'Partly connected', 'health-connect-partial');
});

test('password change', async ({ page, account }) => {
    await logIn(page, account);
    await page.goto('/settings/password');
    await page.getByLabel('Current password').fill('incorrect-password');
    await page.getByLabel('New password', { exact: true }).fill('a-new-password');
    await captureState(page, 'password');

    await pressButton(page, 'Save new password');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, 'password-refused');

    await page.getByLabel('Current password').fill(account.password);
    await pressButton(page, 'Save new password');
    await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();
    await captureState(page, 'password-changed');
});

test('account deletion', async ({ page, account }) => {
    await logIn(page, account);
    await page.goto('/settings/delete-account');
    await page.getByLabel('Password', { exact: true }).fill(account.password);
    await captureState(page, 'delete-account');

    await pressButton(page, 'Delete my account');
    await captureState(page, 'delete-account-confirmation');
});
