import { expect, logIn, pressButton, test } from './support/fixtures';

test('a new user pairs a scanner and reaches the pre-check', async ({ page, account, scanner }) => {
    await scanner.setControls({ isButtonPressed: false });
    await logIn(page, account);
    for (const title of ['Unbox your scanner', 'Find a flat spot', 'Power it on']) {
        await expect(page.getByRole('heading', { name: title })).toBeVisible();
        await pressButton(page, 'Next');
    }

    await page.getByText(scanner.name, { exact: true }).click();
    await expect(page.getByText('Press the button on the tower')).toBeVisible();
    await scanner.setControls({ isButtonPressed: true });

    await page.getByLabel('Wi-Fi name').fill('Home');
    await page.getByLabel('Wi-Fi password').fill('wifi-password');
    await pressButton(page, 'Connect');

    for (const name of ['Learn how to scan', 'Next', 'Next', 'Next', 'Take your first scan']) {
        await pressButton(page, name);
    }
    await expect(page.getByRole('button', { name: 'Start scan' })).toBeEnabled();
});
