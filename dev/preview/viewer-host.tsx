import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import type { ViewerHostProps } from '@/services/services';

/** Defines the bridge that a WebView gives its page. */
const BRIDGE_SCRIPT = `<script>
    window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

// An iframe is transparent only while its color scheme equals that of its document.
const FRAME_STYLE = {
    width: '100%',
    height: '100%',
    border: 0,
    colorScheme: 'light',
    pointerEvents: 'none',
} as const;

export function ViewerHost({ ref, html, onMessage }: ViewerHostProps): ReactNode {
    const frameRef = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(ref, () => ({
        postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
    }));

    useEffect(() => {
        function handleMessage(event: MessageEvent<string>): void {
            if (event.source === frameRef.current?.contentWindow) {
                onMessage(event.data);
            }
        }
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    return (
        <iframe
            ref={frameRef}
            title="3D viewer"
            srcDoc={BRIDGE_SCRIPT + html}
            style={FRAME_STYLE}
            tabIndex={-1}
            aria-hidden
        />
    );
}
