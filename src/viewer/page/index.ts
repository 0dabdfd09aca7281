/** Entry point of the viewer page. It draws a frame only after a message or a resize. */
import type { Site } from '@/api/types';

import { INITIAL_CAMERA } from '../camera';
import type { AppMessage, BodyContent, ViewerColors } from '../messages';
import { type Body, createBody, disposeBody } from './body';
import { BodyRenderer, getSitePositions } from './body-renderer';
import { postPageMessage, reportUncaughtErrors, watchAppMessages } from './bridge';

// First, because the renderer's constructor throws when WebGL is unavailable.
reportUncaughtErrors();

const renderer = new BodyRenderer();
let scene: { key: string; bodies: Body[] } | null = null;
let requestedContents: BodyContent[] = [];
let camera = INITIAL_CAMERA;
let selectedSite: Site | null = null;
let isFrameRequested = false;
let hasLayoutChanged = false;

function requestFrame(): void {
    if (!isFrameRequested) {
        isFrameRequested = true;
        requestAnimationFrame(drawFrame);
    }
}

function drawFrame(): void {
    isFrameRequested = false;
    if (!scene || innerWidth === 0 || innerHeight === 0) {
        return;
    }
    if (hasLayoutChanged) {
        renderer.resizeCanvas();
    }
    renderer.drawBodies(scene.bodies, camera, selectedSite);
    if (hasLayoutChanged) {
        hasLayoutChanged = false;
        const sitePositions = getSitePositions(scene.bodies);
        postPageMessage({ type: 'sceneDrawn', sceneKey: scene.key, sitePositions });
    }
}

function invalidateLayout(): void {
    hasLayoutChanged = true;
    requestFrame();
}

async function loadScene(
    key: string,
    contents: BodyContent[],
    colors: ViewerColors,
): Promise<void> {
    requestedContents = contents;
    const bodies = await Promise.all(contents.map((content) => createBody(content, colors)));
    // A superseded scene was never drawn, so it holds no GPU resources.
    if (contents === requestedContents) {
        scene?.bodies.forEach(disposeBody);
        scene = { key, bodies };
        invalidateLayout();
    }
}

function handleMessage(message: AppMessage): void {
    switch (message.type) {
        case 'setBodies':
            void loadScene(message.sceneKey, message.bodies, message.colors);
            break;
        case 'setCamera':
            camera = message.camera;
            requestFrame();
            break;
        case 'selectSite':
            selectedSite = message.site;
            requestFrame();
            break;
        case 'pickSite':
            postPageMessage({
                type: 'sitePicked',
                site: scene && renderer.pickSite(scene.bodies, message.point),
            });
            break;
    }
}

document.body.append(renderer.canvas);
renderer.canvas.addEventListener('webglcontextlost', () =>
    postPageMessage({ type: 'contextLost' }),
);
addEventListener('resize', invalidateLayout);
watchAppMessages(handleMessage);
postPageMessage({ type: 'ready' });
