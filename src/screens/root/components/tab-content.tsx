import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts a visible tab at once, and a preloaded one in a render that yields to the user's input. */
export function TabContent({ children }: PropsWithChildren): ReactNode {
    const isFocused = useIsFocused();
    const isMounted = useDeferredValue(true, isFocused);
    return (isFocused || isMounted) && children;
}
