import { expect, type Page } from '@playwright/test';

import { waitForModel } from './viewer';

function getStatCards(page: Page) {
    return page.getByRole('button', {
        name: /^(Weight|Body fat|Lean mass|Fat mass|Waist-to-hip), \d/,
    });
}

/** Waits for Scan detail with its five stat cards and the first frame of the model. */
export async function expectScanDetail(page: Page) {
    await expect(getStatCards(page)).toHaveCount(5, { timeout: 120_000 });
    await waitForModel(page);
}
