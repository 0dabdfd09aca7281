import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 568 }, { width: 430, height: 932 }, DEFAULT_VIEWPORT];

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

async function checkAccessibility(page: Page, name: string) {
    const { violations } = await new AxeBuilder({ page })
        .exclude('iframe')
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
    const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, `axe findings in ${name}`).toEqual([]);
}

/**
 * Emulates the system's 200% text size, which a browser does not apply to pixel sizes.
 * The limits by font size are those of the Text component and the tab bar.
 */
function enlargeText() {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
    const styles = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const limit =
            parseFloat(fontSize) > 48
                ? 1
                : ({ '48px': 1.2, '34px': 1.3, '28px': 1.4, '22px': 1.6 }[fontSize] ?? 2);
        const scale = element.closest('[role=tab]') ? 1.15 : limit;
        return {
            fontSize: `${parseFloat(fontSize) * scale}px`,
            lineHeight:
                lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
        };
    });
    return elements.map((element, index) => element.animate(styles[index], { fill: 'forwards' }));
}

/**
 * Saves the current state in both themes, at each size and with large text, and runs axe on it.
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
        await checkAccessibility(page, `${name} (${colorScheme})`);
    }
    const overrides = await page.evaluateHandle(enlargeText);
    await scrollToTarget();
    await saveScreenshot(page, name, 'text-200');
    await overrides.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
}
