import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

/** The first axis on which a drag travels this far decides between a pan and a page scroll. */
const DRAG_THRESHOLD = 8;

/** Creates a pan that fails on a vertical drag, so that the enclosing scroll view receives it. */
export function createHorizontalPan(): PanGesture {
    return Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

/** Creates a tap that fails at the distance at which a horizontal pan activates. */
export function createSingleTap(): TapGesture {
    return Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD);
}
