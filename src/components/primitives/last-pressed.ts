import type { RefObject } from 'react';
import type { View } from 'react-native';

/** React Native does not report the screen reader's focus, but a press happens where it is. */
let lastPressedRef: RefObject<View | null> | null = null;

export function setLastPressedRef(ref: RefObject<View | null> | null): void {
    lastPressedRef = ref;
}

export function getLastPressedRef(): RefObject<View | null> | null {
    return lastPressedRef;
}
