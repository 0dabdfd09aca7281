import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCredentials } from './support/account';
import { DEV_ACCOUNT, expect, logIn, openTab, pressButton, test } from './support/fixtures';
import { DATA_DIRECTORY } from './support/stack';

function readResetCode(email: string) {
    const lines = readFileSync(path.join(DATA_DIRECTORY, 'mail.jsonl'), 'utf8').trim().split('\n');
    const { body } = lines.map((line) => JSON.parse(line)).find(({ to }) => to === email);
    return body.match(/\d{6}/)[0];
}

test('acceptance check 2: sign-up with a pasted 40-character password lands on Setup', async ({
    page,
    context,
}) => {
    const password = 'correct horse battery staple 0123456789!';
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto('/');
    await pressButton(page, 'Sign up');

    await page.getByLabel('Email').fill(createCredentials().email);
    await page.evaluate((text) => navigator.clipboard.writeText(text), password);
    await page.getByLabel('Password', { exact: true }).press('ControlOrMeta+V');
    await expect(page.getByLabel('Password', { exact: true })).toHaveValue(/^.{40}$/);
    await page.getByLabel('Name').fill('Nora Lind');
    await page.getByRole('radio', { name: 'Female' }).click();
    await pressButton(page, /Birth date/);
    await page.locator('input[type=date]').fill('1990-06-12');
    await pressButton(page, 'Done');
    // The date picker is modal, and fill does not wait until a field can take the focus.
    await expect(page.locator('input[type=date]')).not.toBeAttached();
    await page.getByLabel('Height', { exact: true }).fill('172,5');
    await pressButton(page, 'Create account');

    await expect(page.getByRole('heading', { name: 'Unbox your scanner' })).toBeVisible();
});

test('acceptance check 12: the user is still logged in after a relaunch', async ({ page }) => {
    await logIn(page, DEV_ACCOUNT);

    await page.reload();

    // Scanner status is never cached, so showing it proves an authenticated request.
    await openTab(page, 'More');
    await expect(page.getByRole('button', { name: /Scanner.*Online/ })).toBeVisible();
});

test('the emailed code resets a forgotten password', async ({ page, account }) => {
    await page.goto('/reset-password');
    await page.getByLabel('Email').fill(account.email);
    await pressButton(page, 'Send code');

    await expect(() =>
        page.getByLabel('Code', { exact: true }).fill(readResetCode(account.email)),
    ).toPass();
    await page.getByLabel('New password').fill('a new password');
    await pressButton(page, 'Set password and log in');

    await expect(page).toHaveURL('/setup');
});
