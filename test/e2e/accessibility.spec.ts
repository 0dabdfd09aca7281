import type { Locator, Page } from '@playwright/test';

import { DEV_ACCOUNT, expect, logIn, openTab, pressButton, test } from './support/fixtures';
import { API_URL } from './support/stack';

const FRAME_COUNT = 30;

/** Counts the combinations of position and opacity that the element shows in the next frames. */
function countDistinctFrames(locator: Locator) {
    return locator.evaluate(async (element, frameCount) => {
        const frames = new Set<string>();
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
            await new Promise(requestAnimationFrame);
            const { opacity } = getComputedStyle(element);
            frames.add(`${element.getBoundingClientRect().top} ${opacity}`);
        }
        return frames.size;
    }, FRAME_COUNT);
}

async function openLogOutSheet(page: Page) {
    await logIn(page, DEV_ACCOUNT);
    await openTab(page, 'More');
    await pressButton(page, 'Log out');
}

test('a sheet takes the focus', async ({ page }) => {
    await openLogOutSheet(page);

    await expect(page.getByRole('heading', { name: 'Log out?' })).toBeFocused();
});

test('a closed sheet returns the focus', async ({ page }) => {
    await openLogOutSheet(page);

    await pressButton(page, 'Stay logged in');

    await expect(page.getByRole('button', { name: 'Log out', exact: true })).toBeFocused();
});

test.describe('with reduced motion', () => {
    test.use({ contextOptions: { reducedMotion: 'reduce' } });

    test('a skeleton does not pulse', async ({ page }) => {
        await page.route(`${API_URL}/samples`, () => {});

        await page.goto('/samples');

        expect(await countDistinctFrames(page.getByRole('progressbar'))).toBe(1);
    });

    test('a sheet does not slide', async ({ page }) => {
        await openLogOutSheet(page);

        // The sheet is measured below the screen, and then moves to its position.
        expect(await countDistinctFrames(page.getByRole('dialog'))).toBeLessThanOrEqual(2);
    });
});
