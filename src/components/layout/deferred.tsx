import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

interface DeferredProps extends PropsWithChildren {
    /** Mounts children at once, because they are on screen. */
    isImmediate?: boolean;
}

/** Mounts children in a background render, so that off-screen content does not delay a screen. */
export function Deferred({ isImmediate = false, children }: DeferredProps): ReactNode {
    const isMounted = useDeferredValue(true, isImmediate);
    return (isImmediate || isMounted) && children;
}
