import {
    type ComposedGesture,
    Gesture,
    type GestureTouchEvent,
} from 'react-native-gesture-handler';

import { createHorizontalPan, createSingleTap } from '@/helpers/gestures';

import type { ViewportPoint } from './camera';
import type { CameraController } from './camera-controller';
import type { Size } from './framing';

const RADIANS_PER_POINT = 0.012;
const DOUBLE_TAP_DELAY_MS = 250;
const DOUBLE_TAP_DISTANCE = 32;

interface ViewerGestureOptions {
    controller: CameraController;
    viewportSize: Size;
    onTap(point: ViewportPoint): void;
    onDoubleTap(): void;
}

export function createViewerGesture({
    controller,
    viewportSize,
    onTap,
    onDoubleTap,
}: ViewerGestureOptions): ComposedGesture {
    const getViewportPoint = (x: number, y: number): ViewportPoint => ({
        x: x / viewportSize.width,
        y: y / viewportSize.height,
    });

    const pan = createHorizontalPan()
        .withTestId('viewer-pan')
        .maxPointers(1)
        .onChange(({ changeX }) => controller.applyRotation(changeX * RADIANS_PER_POINT))
        .onEnd(({ velocityX }) => controller.startInertia(velocityX * RADIANS_PER_POINT));

    // One object, because the worklets plugin gives each callback a copy of a captured variable.
    const focus = { current: { x: 0, y: 0 }, previous: { x: 0, y: 0 }, viewportLeft: 0 };
    // The pinch event's own focal point jumps to the remaining finger when the other one lifts.
    const updateFocus = ({ allTouches: [first, second] }: GestureTouchEvent): void => {
        if (first && second) {
            focus.current = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
        }
    };
    const pinch = Gesture.Pinch()
        .withTestId('viewer-pinch')
        .runOnJS(true)
        .onTouchesDown(updateFocus)
        .onTouchesMove(updateFocus)
        .onStart(() => {
            focus.previous = focus.current;
            focus.viewportLeft = focus.current.x - (focus.current.x % viewportSize.width);
        })
        .onChange(({ scaleChange }) => {
            controller.applyZoom(
                scaleChange,
                getViewportPoint(focus.previous.x - focus.viewportLeft, focus.previous.y),
                getViewportPoint(focus.current.x - focus.viewportLeft, focus.current.y),
            );
            focus.previous = focus.current;
        });

    const doubleTap = Gesture.Tap()
        .withTestId('viewer-double-tap')
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .maxDistance(DOUBLE_TAP_DISTANCE)
        .onStart(onDoubleTap);

    const tap = createSingleTap()
        .withTestId('viewer-tap')
        .onStart(({ x, y }) => onTap(getViewportPoint(x, y)));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
