import { useFocusEffect } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';

/** Keeps costly children, such as a WebView and its downloads, out of a preloaded tab. */
export function AfterFirstFocus({ children }: PropsWithChildren): ReactNode {
    const [hasBeenFocused, setHasBeenFocused] = useState(false);
    useFocusEffect(useCallback(() => setHasBeenFocused(true), []));
    return hasBeenFocused && children;
}
