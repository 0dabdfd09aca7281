import type { Page } from '@playwright/test';

/** Runs in the page. Scales each text and input as a phone does, up to its own limit. */
function scaleTexts(fontScale: number) {
    // react-native-web drops maxFontSizeMultiplier, so only React's tree has it.
    function getMaximumScale(element: Element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        let fiber = element[fiberKey];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
            fiber = fiber.return;
        }
        return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
    }

    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
    const keyframes = elements.map((element) => {
        const scale = Math.min(fontScale, getMaximumScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaleLength = (length: string) =>
            length === 'normal' ? length : `${parseFloat(length) * scale}px`;
        return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    // An animation overrides a style without changing the DOM that React owns.
    return elements.map((element, index) =>
        element.animate(keyframes[index], { fill: 'forwards' }),
    );
}

async function setLayoutFontScale(page: Page, fontScale: number) {
    await page.evaluate((value) => {
        document.documentElement.dataset.fontScale = String(value);
        visualViewport.dispatchEvent(new Event('resize'));
    }, fontScale);
    // Unistyles computes its styles again after a change of theme.
    for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.locator(`html.${colorScheme}`).waitFor();
    }
}

/** Emulates the system's text size setting during runAction, in the dark theme. */
export async function runWithFontScale(
    page: Page,
    fontScale: number,
    runAction: () => Promise<void>,
) {
    await setLayoutFontScale(page, fontScale);
    const overrides = await page.evaluateHandle(scaleTexts, fontScale);
    await runAction();
    await overrides.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
    await setLayoutFontScale(page, 1);
}
