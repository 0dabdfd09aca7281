import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { useServices } from '@/services/context';

interface ScreenReaderFocus<Element> {
    targetRef: RefObject<Element | null>;
    moveFocus(): void;
}

/** moveFocus sends the screen reader to the element that has targetRef. */
export function useScreenReaderFocus<Element extends HostInstance>(): ScreenReaderFocus<Element> {
    const { screenReader } = useServices();
    const targetRef = useRef<Element>(null);
    const moveFocus = useCallback(() => {
        if (targetRef.current) {
            screenReader.moveFocus(targetRef.current);
        }
    }, [screenReader]);
    return { targetRef, moveFocus };
}
