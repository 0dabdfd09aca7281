import { act } from '@testing-library/react-native';

import type { AppMessage, PageMessage } from '@/viewer/messages';

import type { TestApp } from './test-app';

/** Plays the page's part in the app's one mounted viewer. */
export function createViewerDriver({ services }: TestApp) {
    function getMessages(type: AppMessage['type']) {
        const messages = services.viewerPages[0].receivedMessages.map((json) => JSON.parse(json));
        return messages.filter((message) => message.type === type);
    }

    function getLastMessage(type: AppMessage['type']) {
        return getMessages(type).at(-1);
    }

    function emitMessage(message: PageMessage) {
        act(() => services.viewerPages[0].emitMessage(JSON.stringify(message)));
    }

    function drawScene() {
        const { sceneKey } = getLastMessage('setBodies');
        emitMessage({
            type: 'sceneDrawn',
            sceneKey,
            sitePositions: { chest: 0.3, waist: 0.38, hips: 0.5 },
        });
    }

    function loadPage() {
        emitMessage({ type: 'ready' });
        drawScene();
    }

    function endProcess() {
        act(() => services.viewerPages[0].endProcess());
    }

    return { getMessages, getLastMessage, emitMessage, drawScene, loadPage, endProcess };
}
