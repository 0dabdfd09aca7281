import { type ReactNode, useImperativeHandle, useMemo, useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { ViewerHostProps } from '../services';

/** WebView opens a URL outside this list in the browser, so isInitialPage must see every URL. */
const ALL_ORIGINS = ['*'];

const TRANSPARENT_STYLE = { backgroundColor: 'transparent' };

function isInitialPage({ url }: WebViewNavigation): boolean {
    return url === 'about:blank';
}

/** Runs html with no navigation, storage, file access or scrolling. */
export function ViewerHost({ ref, html, onMessage, onProcessGone }: ViewerHostProps): ReactNode {
    const webViewRef = useRef<WebView>(null);
    const source = useMemo(() => ({ html }), [html]);

    useImperativeHandle(ref, () => ({
        postMessage: (message) => webViewRef.current?.postMessage(message),
    }));

    return (
        <WebView
            ref={webViewRef}
            source={source}
            style={TRANSPARENT_STYLE}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={isInitialPage}
            onMessage={(event) => onMessage(event.nativeEvent.data)}
            onContentProcessDidTerminate={onProcessGone}
            onRenderProcessGone={onProcessGone}
            allowFileAccess={false}
            cacheEnabled={false}
            domStorageEnabled={false}
            scrollEnabled={false}
            overScrollMode="never"
            setBuiltInZoomControls={false}
            automaticallyAdjustContentInsets={false}
        />
    );
}
