import { expect, openTab, pressButton, test } from './support/fixtures';

test('a visitor explores a sample with no account and writes nothing', async ({ page }) => {
    const requestMethods = new Set();
    page.on('request', (request) => requestMethods.add(request.method()));
    await page.goto('/');

    await pressButton(page, 'Explore samples');
    await pressButton(page, /Maya/);
    await pressButton(page, /Baseline/);
    await expect(page.getByRole('button', { name: /^Waist, \d/ })).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'Compare');
    await expect(page.getByText('Weight, kg')).toBeVisible();
    await pressButton(page, 'Exit sample');

    await expect(page).toHaveURL('/welcome');
    expect([...requestMethods]).toEqual(['GET']);
});
