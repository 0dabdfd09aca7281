import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { ViewportPoint } from './camera';
import type { CameraController } from './camera-controller';
import type { Size } from './framing';

const RADIANS_PER_POINT = 0.012;
/** The first axis on which a drag travels this far decides between rotation and page scroll. */
const DRAG_THRESHOLD = 8;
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

    const pan = Gesture.Pan()
        .withTestId('viewer-pan')
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onChange(({ changeX }) => controller.applyRotation(changeX * RADIANS_PER_POINT))
        .onEnd(({ velocityX }) => controller.startInertia(velocityX * RADIANS_PER_POINT));

    let viewportLeft = 0;
    let previousFocus: ViewportPoint = { x: 0, y: 0 };
    const pinch = Gesture.Pinch()
        .withTestId('viewer-pinch')
        .runOnJS(true)
        .onStart(({ focalX, focalY }) => {
            viewportLeft = focalX - (focalX % viewportSize.width);
            previousFocus = getViewportPoint(focalX - viewportLeft, focalY);
        })
        .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
            const focus = getViewportPoint(focalX - viewportLeft, focalY);
            // When a finger lifts, the focal point jumps to the other one at an unchanged scale.
            if (numberOfPointers === 2 && scaleChange !== 1) {
                controller.applyZoom(scaleChange, previousFocus, focus);
            }
            previousFocus = focus;
        });

    const doubleTap = Gesture.Tap()
        .withTestId('viewer-double-tap')
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .maxDistance(DOUBLE_TAP_DISTANCE)
        .onStart(onDoubleTap);

    const tap = Gesture.Tap()
        .withTestId('viewer-tap')
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart(({ x, y }) => onTap(getViewportPoint(x, y)));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
