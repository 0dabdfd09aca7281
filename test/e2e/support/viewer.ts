import { expect, type Page } from '@playwright/test';

import { dragOnElement, type FingerPath } from './touch';

/** Resolves with the viewer once it has drawn its scene. */
export async function waitForModel(page: Page, name = /^3D model/) {
    const model = page.getByRole('img', { name });
    await expect(model).toHaveAttribute('aria-busy', 'false');
    await expect(
        page.getByText(/^(Not on this phone yet|This view didn’t|The 3D view didn’t)/),
    ).toHaveCount(0);
    return model;
}

export async function dragFingers(page: Page, paths: FingerPath[]) {
    await dragOnElement(await waitForModel(page), paths);
}

export function pinchTorso(page: Page) {
    return dragFingers(
        page,
        [-1, 1].map((sign) => [
            { x: sign * 25, y: -70 },
            { x: sign * 100, y: -70 },
        ]),
    );
}

/** Counts the pixels of each kind in a screenshot of the viewer, in the dark theme. */
export async function countPixels(page: Page) {
    const screenshot = await (await waitForModel(page)).screenshot();
    return page.evaluate(async (base64) => {
        const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
        const image = await createImageBitmap(blob);
        const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, image.width, image.height);

        const counts = { clay: 0, leftClay: 0, rightClay: 0, blue: 0, amber: 0 };
        for (let index = 0; index < image.width * image.height; index++) {
            const [red, , blue] = data.subarray(4 * index);
            if (blue - red > 30) {
                counts.blue++;
            } else if (red - blue > 30) {
                counts.amber++;
            } else if (red > 90) {
                counts.clay++;
                counts[index % image.width < image.width / 2 ? 'leftClay' : 'rightClay']++;
            }
        }
        return counts;
    }, screenshot.toString('base64'));
}

/** Makes every viewer page count its WebGL calls. Call it before the first navigation. */
export async function installGlCounters(page: Page) {
    await page.addInitScript(() => {
        const { prototype } = WebGL2RenderingContext;
        globalThis.glCounts = { objectCount: 0, frameCount: 0 };
        const countCalls = (method, counter, increment) => {
            const originalMethod = prototype[method];
            prototype[method] = function (...parameters) {
                globalThis.glCounts[counter] += increment;
                return originalMethod.apply(this, parameters);
            };
        };
        for (const type of ['Buffer', 'Texture', 'Program', 'VertexArray', 'Framebuffer']) {
            countCalls(`create${type}`, 'objectCount', 1);
            countCalls(`delete${type}`, 'objectCount', -1);
        }
        countCalls('clear', 'frameCount', 1);
    });
}

/** Returns the live GL objects and the drawn frames of each mounted viewer page. */
export function getGlCounts(page: Page) {
    return Promise.all(
        page
            .mainFrame()
            .childFrames()
            .map((frame) => frame.evaluate(() => globalThis.glCounts)),
    );
}
