import type { Locator } from '@playwright/test';

type Point = { x: number; y: number };
export type FingerPath = [start: Point, end: Point];

const GESTURE_STEP_COUNT = 10;

/** Moves one finger along each path, whose points are offsets from the center of element. */
export async function dragOnElement(element: Locator, paths: FingerPath[]) {
    const box = await element.boundingBox();
    const session = await element.page().context().newCDPSession(element.page());
    for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
        const progress = step / GESTURE_STEP_COUNT;
        const touchPoints = paths.map(([start, end], id) => ({
            id,
            x: box.x + box.width / 2 + start.x + (end.x - start.x) * progress,
            y: box.y + box.height / 2 + start.y + (end.y - start.y) * progress,
        }));
        await session.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints,
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
}
