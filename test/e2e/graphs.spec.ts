import { getDrawnChart } from './support/chart';
import { DEV_ACCOUNT, expect, logIn, openTab, pressButton, test } from './support/fixtures';
import { dragOnElement } from './support/touch';

const CENTER = { x: 0, y: 0 };

test('dragging on the graph selects a scan, whose value opens it', async ({ page, account }) => {
    await account.importScan('2026-01-05', 74);
    await account.importScan('2026-03-05', 71.5);
    const latestScan = await account.importScan('2026-05-05', 68.2);
    await logIn(page, account);
    await openTab(page, 'Graphs');

    await dragOnElement(getDrawnChart(page), [[CENTER, { x: 120, y: 0 }]]);
    await pressButton(page, 'Open scan: 68.2 kg on 5 May 2026');

    await expect(page).toHaveURL(`/scan/${latestScan.id}`);
});

test('a vertical drag on the graph scrolls the page and selects nothing', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await logIn(page, DEV_ACCOUNT);
    await openTab(page, 'Graphs');

    await dragOnElement(getDrawnChart(page), [[CENTER, { x: 5, y: -280 }]]);

    await expect(page.getByText('Highest')).toBeInViewport();
    await expect(page.getByRole('button', { name: /^Open scan/ })).toBeHidden();
});
