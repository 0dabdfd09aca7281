import { CameraController } from './camera-controller';

beforeEach(() => jest.useFakeTimers());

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
