import { INITIAL_CAMERA, interpolateReset, zoomCamera } from './camera';

const CENTER = { x: 0.5, y: 0.5 };

test('zooming keeps the focal point in place', () => {
    const focus = { x: 0.25, y: 0.75 };

    expect(zoomCamera(INITIAL_CAMERA, 2, focus, focus).origin).toEqual({ x: 0.125, y: 0.375 });
});

test('moving the focal point pans no farther than the edge of the view', () => {
    const camera = zoomCamera(INITIAL_CAMERA, 2, CENTER, CENTER);

    expect(zoomCamera(camera, 1, { x: 0.5, y: 0 }, { x: 0.25, y: 1 }).origin).toEqual({
        x: 0.375,
        y: 0,
    });
});

test.each([
    [0.1, 1],
    [100, 6],
])('scale %d is limited to zoom %d', (scale, expectedZoom) => {
    expect(zoomCamera(INITIAL_CAMERA, scale, CENTER, CENTER).zoom).toBe(expectedZoom);
});

test('a reset does not unwind whole turns', () => {
    const camera = { ...INITIAL_CAMERA, yawRadians: 4 * Math.PI + 1 };

    expect(interpolateReset(camera, 0.5).yawRadians).toBeCloseTo(0.5);
});
