import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts children in a background render, so that off-screen content does not delay a screen. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
    const isMounted = useDeferredValue(true, false);
    return isMounted && children;
}
