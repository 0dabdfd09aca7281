import { INITIAL_CAMERA, interpolateReset, zoomCamera } from './camera';
import { CameraController } from './camera-controller';

const CENTER = { x: 0.5, y: 0.5 };

beforeEach(() => jest.useFakeTimers());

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

test('inertia continues a rotation and then requests no more frames', () => {
    const controller = new CameraController(false);

    controller.startInertia(10);
    jest.runAllTimers();

    expect(controller.store.getState().yawRadians).toBeCloseTo(1.5);
});

test('reduced motion has no inertia', () => {
    const controller = new CameraController(true);

    controller.startInertia(10);
    jest.runAllTimers();

    expect(controller.store.getState().yawRadians).toBe(0);
});

test('reduced motion resets without an animation', () => {
    const controller = new CameraController(true);
    controller.applyRotation(1);

    controller.resetCamera();

    expect(controller.store.getState().yawRadians).toBe(0);
});
