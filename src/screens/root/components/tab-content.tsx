import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { Deferred } from '@/components/layout/deferred';

/** Mounts a visible tab at once, and a preloaded one in a render that yields to the user's input. */
export function TabContent({ children }: PropsWithChildren): ReactNode {
    return <Deferred isImmediate={useIsFocused()}>{children}</Deferred>;
}
