import { type ComponentType, type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { ViewerHostProps } from '@/services/services';

/** The page side of one mounted ViewerHost. */
export interface FakeViewerPage {
    /** Messages that the app posted to the page, oldest first. */
    readonly receivedMessages: string[];
    emitMessage(message: string): void;
    endProcess(): void;
}

/** Creates a host that keeps one entry in pages while it is mounted. */
export function createFakeViewerHost(pages: FakeViewerPage[]): ComponentType<ViewerHostProps> {
    return function FakeViewerHost({ ref, onMessage, onProcessGone }): ReactNode {
        const callbacksRef = useRef({ onMessage, onProcessGone });
        useEffect(() => {
            callbacksRef.current = { onMessage, onProcessGone };
        });

        const messagesRef = useRef<string[]>([]);
        useImperativeHandle(ref, () => ({
            postMessage: (message) => void messagesRef.current.push(message),
        }));

        useEffect(() => {
            const page: FakeViewerPage = {
                receivedMessages: messagesRef.current,
                emitMessage: (message) => callbacksRef.current.onMessage(message),
                endProcess: () => callbacksRef.current.onProcessGone(),
            };
            pages.push(page);
            return () => void pages.splice(pages.indexOf(page), 1);
        }, []);

        return <View />;
    };
}
