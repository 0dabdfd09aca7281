import { pickFile } from './support/file-picker';
import { expect, logIn, pressButton, test } from './support/fixtures';
import { expectScanDetail } from './support/scan-detail';

test.beforeEach(async ({ page, account }) => {
    await logIn(page, account);
    await page.waitForURL('/setup');
    await pressButton(page, /import/i);
});

test('a new user with no scanner imports a body', async ({ page, account }) => {
    await pickFile(page, account.createMeshFile(72.5));
    await page.getByRole('textbox', { name: 'Weight' }).fill('72,5');
    await pressButton(page, 'Import scan');

    await expectScanDetail(page);
    await expect(page.getByRole('button', { name: 'Weight, 72.5 kg, Baseline' })).toBeVisible();
});

test('a refused file names its cause and keeps the typed weight', async ({ page }) => {
    await pickFile(page, {
        name: 'triangle.obj',
        buffer: Buffer.from('v 0 0 0\nv 1 0 0\nv 0 1 0\nf 1 2 3\n'),
    });
    await page.getByRole('textbox', { name: 'Weight' }).fill('72,5');
    await pressButton(page, 'Import scan');

    await pressButton(page, 'Import again');

    await expect(page.getByRole('alert')).toContainText('This file doesn’t look like a person.');
    await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('72,5');
});
