import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

/** The first axis on which a drag travels this far decides between selection and page scroll. */
const DRAG_THRESHOLD = 8;

/** Reports the position of a tap, and each position of a horizontal drag. */
export function createSelectionGesture(onSelect: (x: number, y: number) => void): ComposedGesture {
    const pan = Gesture.Pan()
        .withTestId('chart-pan')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({ x, y }) => onSelect(x, y));
    const tap = Gesture.Tap()
        .withTestId('chart-tap')
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart(({ x, y }) => onSelect(x, y));
    return Gesture.Race(pan, tap);
}
