import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, on a serious or critical axe finding. */
export async function checkAxeRules(page: Page, name: string) {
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

/** Runs in the page. Returns each visible control or heading that is before its predecessor. */
function findFocusOrderViolations() {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const stops = [
        ...root.querySelectorAll('[tabindex="0"][role], [role=heading], input, textarea'),
    ]
        .filter((element) => !element.closest('[aria-hidden=true]'))
        // FlashList recycles rows out of order. A phone's screen reader sorts them by position.
        .filter((element) => element.parentElement.style.position !== 'absolute')
        .map((element) => ({
            element,
            name: element.ariaLabel ?? element.textContent,
            box: element.getBoundingClientRect(),
        }))
        .filter(({ element, box }) =>
            element.contains(
                document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2),
            ),
        );
    return stops.slice(1).flatMap(({ name, box }, index) => {
        const previous = stops[index];
        const isAbove = box.bottom <= previous.box.top;
        const isLeftInRow =
            box.y + box.height / 2 < previous.box.bottom && box.right <= previous.box.left;
        return isAbove || isLeftInRow ? [`"${name}" follows "${previous.name}"`] : [];
    });
}

/** Fails the test, without stopping it, unless the focus runs left to right and top to bottom. */
export async function checkFocusOrder(page: Page, name: string) {
    expect
        .soft(await page.evaluate(findFocusOrderViolations), `focus order in ${name}`)
        .toEqual([]);
}
