import {
    DEV_ACCOUNT,
    expect,
    getVisibleText,
    logIn,
    openTab,
    pressButton,
    setOffline,
    test,
} from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/stack';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';
import { setLocalValue } from './local-values';

test.describe('with an account', () => {
    test.beforeEach(async ({ page }) => {
        await logIn(page, DEV_ACCOUNT);
        await openTab(page, 'More');
    });

    test('more tab', async ({ page }) => {
        await captureState(page, 'more');

        await pressButton(page, 'Log out');
        await captureState(page, 'more-log-out');
    });

    test('appearance', async ({ page }) => {
        await pressButton(page, /Appearance/);
        await captureState(page, 'appearance');
    });

    test('units', async ({ page }) => {
        await pressButton(page, /Units/);
        await captureState(page, 'units');

        await holdRequests(page, `${API_URL}/me`);
        await page.getByRole('radio', { name: 'Imperial' }).click();
        await captureState(page, 'units-saving');

        await setOffline(page, true);
        await page.reload();
        await expect(page.getByText('changing them needs a connection')).toBeVisible();
        await captureState(page, 'units-offline');
    });
});

test('more tab offline with an unsent edit', async ({ page, account }) => {
    const scan = await account.importScan('2026-06-12', 70);
    await logIn(page, account);
    await setOffline(page, true);
    await page.goto(`/scan/${scan.id}`);
    await page.getByRole('textbox', { name: 'Note' }).fill('After the holidays');
    await page.goto('/more');
    await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
    await captureState(page, 'more-offline');

    await pressButton(page, 'Log out');
    await captureState(page, 'more-log-out-unsent');
});

test('more tab for a sample', async ({ page }) => {
    await page.goto('/samples');
    await pressButton(page, /Maya/);
    await openTab(page, 'More');
    await captureState(page, 'more-sample');
});

test('privacy', async ({ page }) => {
    await page.goto('/settings/privacy');
    await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
    await captureState(page, 'privacy');

    await captureState(page, 'privacy-deletion', page.getByText('How to delete it'));
});

test('contact', async ({ page }) => {
    const messagesUrl = `${API_URL}/support-messages`;
    await page.goto('/settings/contact');
    await pressButton(page, 'Send message');
    await captureState(page, 'contact-invalid');

    await page.getByLabel('Email').fill('nora@example.com');
    await page.getByLabel('Subject').fill('Scanning on a carpet');
    await page
        .getByRole('textbox', { name: 'Message' })
        .fill('Does a thin carpet change my weight?');
    await captureState(page, 'contact');

    const json = { code: 'rate_limited', message: 'rate limit exceeded' };
    await page.route(messagesUrl, (route) => route.fulfill({ status: 429, json }));
    await pressButton(page, 'Send message');
    await captureState(page, 'contact-error', page.getByRole('alert').last());

    await page.unroute(messagesUrl);
    await pressButton(page, 'Send message');
    await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible();
    await captureState(page, 'contact-sent');
});

test('contact through the mail app', async ({ page }) => {
    await page.goto('/welcome');
    await setLocalValue(page, 'mail.isAvailable', true);
    await page.goto('/settings/contact');
    await page.getByLabel('Subject').fill('Scanning on a carpet');
    await page.getByRole('textbox', { name: 'Message' }).fill('Does it change my weight?');
    await pressButton(page, 'Continue in your mail app');
    await captureState(page, 'contact-mail-app');
});
