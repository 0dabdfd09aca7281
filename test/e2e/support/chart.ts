import type { Page } from '@playwright/test';

/** Matches the chart once it is drawn. In a browser, a hidden tab has no width to draw it in. */
export function getDrawnChart(page: Page) {
    return page.getByRole('slider').filter({ has: page.locator('path') });
}
