import type { AppMessage, PageMessage } from '../messages';

declare global {
    interface Window {
        /** The host defines this before the page's script runs. */
        ReactNativeWebView: { postMessage(message: string): void };
    }
}

export function postPageMessage(message: PageMessage): void {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function watchAppMessages(listener: (message: AppMessage) => void): void {
    // Android dispatches on document and iOS on window; the capture phase receives both.
    addEventListener('message', (event) => listener(JSON.parse(event.data)), { capture: true });
}

export function reportUncaughtErrors(): void {
    addEventListener('error', ({ message }) => postPageMessage({ type: 'failed', message }));
    addEventListener('unhandledrejection', ({ reason }) =>
        postPageMessage({ type: 'failed', message: String(reason) }),
    );
}
