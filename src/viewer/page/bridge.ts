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

/** Sends uncaught errors to the app, which logs them, instead of to the page's own console. */
export function reportUncaughtErrors(): void {
    const reportFailure = (event: Event, message: string): void => {
        event.preventDefault();
        postPageMessage({ type: 'failed', message });
    };
    addEventListener('error', (event) => reportFailure(event, event.message));
    addEventListener('unhandledrejection', (event) => reportFailure(event, String(event.reason)));
}
