import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { createHorizontalPan, createSingleTap } from '@/helpers/gestures';

/** Reports the position of a tap, and each position of a horizontal drag. */
export function createSelectionGesture(onSelect: (x: number, y: number) => void): ComposedGesture {
    const pan = createHorizontalPan()
        .withTestId('chart-pan')
        .onUpdate(({ x, y }) => onSelect(x, y));
    const tap = createSingleTap()
        .withTestId('chart-tap')
        .onStart(({ x, y }) => onSelect(x, y));
    return Gesture.Race(pan, tap);
}
