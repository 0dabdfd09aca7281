import type { Page } from '@playwright/test';

/** Scripts one of the preview's fakes. */
export async function setLocalValue(page: Page, key: string, value: unknown) {
    await page.evaluate((item) => localStorage.setItem(item.key, item.json), {
        key,
        json: JSON.stringify(value),
    });
}
