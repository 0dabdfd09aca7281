import { CameraController } from './camera-controller';

beforeEach(() => jest.useFakeTimers());

test('a released drag keeps turning the model', () => {
    const controller = new CameraController(false);

    controller.startInertia(2);
    jest.advanceTimersByTime(1000);

    expect(controller.store.getState().yawRadians).toBeCloseTo(0.3);
});

test('with reduced motion, a released drag stops at once', () => {
    const controller = new CameraController(true);

    controller.startInertia(2);
    jest.advanceTimersByTime(1000);

    expect(controller.store.getState().yawRadians).toBe(0);
});

test('with reduced motion, a reset takes no frames', () => {
    const controller = new CameraController(true);
    controller.applyRotation(1);

    controller.resetCamera();

    expect(controller.store.getState().yawRadians).toBe(0);
});
