import type { Locator, Page } from '@playwright/test';

import { checkAxeRules, checkFocusOrder } from './accessibility';
import { runWithFontScale } from './font-scale';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
/** Shows what large text pushes below the first screen. */
const TALL_VIEWPORT = { width: 320, height: 1800 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [SMALLEST_VIEWPORT, { width: 430, height: 932 }, DEFAULT_VIEWPORT];

const FRAME_INTERVAL_MS = 300;
const MAXIMUM_FRAME_COUNT = 5;

/** Saves the first frame that equals the one before it. A spinner or skeleton never settles. */
async function saveScreenshot(page: Page, name: string, variant: string) {
    let previousFrame = Buffer.alloc(0);
    for (let frameCount = 0; frameCount < MAXIMUM_FRAME_COUNT; frameCount += 1) {
        await page.waitForTimeout(FRAME_INTERVAL_MS);
        const frame = await page.screenshot({ path: `screenshots/${name}/${variant}.png` });
        if (frame.equals(previousFrame)) {
            return;
        }
        previousFrame = frame;
    }
}

/**
 * Saves the current state in both themes, at each size and with large text, and checks its accessibility.
 * scrollTarget is scrolled to the top after each layout change.
 */
export async function captureState(page: Page, name: string, scrollTarget?: Locator) {
    const scrollToTarget = () => scrollTarget?.evaluate((element) => element.scrollIntoView());
    for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport);
            await scrollToTarget();
            await saveScreenshot(page, name, `${colorScheme}-${viewport.width}`);
        }
        await checkAxeRules(page, `${name} (${colorScheme})`);
    }
    await checkFocusOrder(page, name);
    await runWithFontScale(page, 2, async () => {
        for (const viewport of [SMALLEST_VIEWPORT, TALL_VIEWPORT]) {
            await page.setViewportSize(viewport);
            await scrollToTarget();
            await saveScreenshot(page, name, `large-text-${viewport.height}`);
        }
        await page.setViewportSize(DEFAULT_VIEWPORT);
    });
}
