import { type RefObject, useCallback, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '@/services/context';

interface ScreenReaderFocus {
    targetRef: RefObject<Text | null>;
    moveFocus(): void;
}

/** moveFocus sends the screen reader to the text that has targetRef. */
export function useScreenReaderFocus(): ScreenReaderFocus {
    const { screenReader } = useServices();
    const targetRef = useRef<Text>(null);
    const moveFocus = useCallback(() => {
        if (targetRef.current) {
            screenReader.moveFocus(targetRef.current);
        }
    }, [screenReader]);
    return { targetRef, moveFocus };
}
