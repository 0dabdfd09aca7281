import { expect, logIn, pressButton, test } from './support/fixtures';
import {
    countPixels,
    dragFingers,
    getGlCounts,
    installGlCounters,
    pinchTorso,
    waitForModel,
} from './support/viewer';

// Without inertia, a drag of a given length always ends at the same angle.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page, account }) => {
    const scan = await account.importScan('2026-01-05', 70);
    await installGlCounters(page);
    await logIn(page, account);
    await page.goto(`/scan/${scan.id}`);
});

test('acceptance check 4: a drag rotates, a pinch zooms and a double tap resets', async ({
    page,
}) => {
    const countClay = async () => (await countPixels(page)).clay;
    const frontCount = await countClay();

    await dragFingers(page, [
        [
            { x: -70, y: 80 },
            { x: 70, y: 80 },
        ],
    ]);
    await expect.poll(countClay, 'the side view is narrower').toBeLessThan(0.8 * frontCount);

    await pinchTorso(page);
    await expect.poll(countClay, 'the body is enlarged').toBeGreaterThan(1.3 * frontCount);

    await (await waitForModel(page)).dblclick();
    await expect.poll(countClay, 'the first view is back').toBe(frontCount);
});

test('a pinch keeps the body under the fingers', async ({ page }) => {
    await pinchTorso(page);

    await expect(page.getByRole('button', { name: 'Reset view' })).toBeVisible();
    const { leftClay, rightClay } = await countPixels(page);
    expect(leftClay / (leftClay + rightClay)).toBeGreaterThan(0.4);
    expect(rightClay / (leftClay + rightClay)).toBeGreaterThan(0.4);
});

test('a vertical drag on the model scrolls the page', async ({ page }) => {
    const model = await waitForModel(page);
    const { y: initialY } = await model.boundingBox();

    await dragFingers(page, [
        [
            { x: 0, y: 150 },
            { x: 5, y: -50 },
        ],
    ]);

    await expect.poll(async () => (await model.boundingBox()).y).toBeLessThan(initialY - 100);
});

test('tapping a contour shows its measurement', async ({ page }) => {
    const model = await waitForModel(page);
    const { width, height } = await model.boundingBox();

    await model.tap({ position: { x: width / 2 + 28, y: 0.76 * height } });

    await expect(page.getByRole('button', { name: /^Left calf, [\d.]+ cm$/ })).toBeVisible();
});

test('an idle viewer draws no frames', async ({ page }) => {
    await waitForModel(page);
    const initialCounts = await getGlCounts(page);

    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
        await page.evaluate(() => new Promise(requestAnimationFrame));
    }

    expect(initialCounts[0].frameCount).toBeGreaterThan(0);
    expect(await getGlCounts(page)).toEqual(initialCounts);
});

test('the model returns after its GL context is lost', async ({ page }) => {
    const initialCounts = await countPixels(page);
    const pageRestart = page.waitForEvent('frameattached');

    await page
        .mainFrame()
        .childFrames()[0]
        .evaluate(() => {
            const context = document.querySelector('canvas').getContext('webgl2');
            context.getExtension('WEBGL_lose_context').loseContext();
        });
    await pageRestart;

    await expect.poll(() => countPixels(page)).toEqual(initialCounts);
});

test('opening a scan repeatedly leaves no GL context behind', async ({ page }) => {
    await page.goto('/');

    for (let visitIndex = 0; visitIndex < 5; visitIndex++) {
        await pressButton(page, /5 Jan/);
        await waitForModel(page);
        expect(await getGlCounts(page)).toHaveLength(1);
        await pressButton(page, 'Back');
    }

    await expect(page.locator('iframe')).toHaveCount(0);
});
