import type { Page } from '@playwright/test';

import { DEV_ACCOUNT, expect, logIn, openTab, pressButton, test } from './support/fixtures';

/** Drags one finger from the middle of the chart by the given fractions of its size. */
async function dragOnChart(page: Page, widthFraction: number, heightFraction: number) {
    const { x, y, width, height } = await page.getByRole('slider').boundingBox();
    const session = await page.context().newCDPSession(page);
    await session.send('Input.synthesizeScrollGesture', {
        gestureSourceType: 'touch',
        x: x + width / 2,
        y: y + height / 2,
        xDistance: width * widthFraction,
        yDistance: height * heightFraction,
    });
}

test('dragging on the graph selects a scan, whose value opens it', async ({ page, account }) => {
    await account.importScan('2026-01-05', 74);
    await account.importScan('2026-03-05', 71.5);
    const latestScan = await account.importScan('2026-05-05', 68.2);
    await logIn(page, account);
    await openTab(page, 'Graphs');

    await dragOnChart(page, 0.4, 0);
    await pressButton(page, 'Open scan: 68.2 kg on 5 May 2026');

    await expect(page).toHaveURL(`/scan/${latestScan.id}`);
});

test('a vertical drag on the graph scrolls the page and selects nothing', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await logIn(page, DEV_ACCOUNT);
    await openTab(page, 'Graphs');

    await dragOnChart(page, 0, -1);

    await expect(page.getByText('Highest')).toBeInViewport();
    await expect(page.getByRole('button', { name: /^Open scan/ })).toBeHidden();
});
