import { DEV_ACCOUNT, expect, pressButton, setOffline, test } from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/stack';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';

test('welcome', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
    await captureState(page, 'welcome');
});

test('sign-up', async ({ page }) => {
    await page.goto('/sign-up');
    await expect(page.getByLabel('Email')).toBeVisible();
    await captureState(page, 'sign-up');

    await page.getByRole('radio', { name: 'ft' }).click();
    await pressButton(page, 'Create account');
    await page.getByText('Enter whole feet').scrollIntoViewIfNeeded();
    await captureState(page, 'sign-up-invalid-imperial');
});

test('log-in and password reset', async ({ page }) => {
    await page.goto('/log-in');
    await page.getByLabel('Email').fill(DEV_ACCOUNT.email);
    await page.getByLabel('Password', { exact: true }).fill('incorrect-password');
    await pressButton(page, 'Log in');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, 'log-in-refused');

    await pressButton(page, 'Forgot your password?');
    await captureState(page, 'reset-request');

    await pressButton(page, 'Send code');
    await expect(page.getByText('Check your email')).toBeVisible();
    await captureState(page, 'reset-code');
});

test('sample picker', async ({ page }) => {
    await page.goto('/samples');
    await expect(page.locator('img')).toHaveCount(3);
    await captureState(page, 'samples');
});

test('sample picker while loading', async ({ page }) => {
    await holdRequests(page, `${API_URL}/samples`);
    await page.goto('/samples');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState(page, 'samples-loading');
});

test('sample picker offline', async ({ page }) => {
    await setOffline(page, true);
    await page.goto('/samples');
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureState(page, 'samples-offline');
});

test('unknown link', async ({ page }) => {
    await page.goto('/no-such-screen');
    await expect(page.getByText('Nothing here')).toBeVisible();
    await captureState(page, 'not-found');
});
