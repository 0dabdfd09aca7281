import { useCallback, useEffect, useRef, useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { ListedScan, Site } from '@/api/types';
import type { ViewerHostHandle, ViewerHostProps } from '@/services/services';

import type { ViewportPoint } from './camera';
import type { CameraController } from './camera-controller';
import { PAGE_HTML } from './generated/page-html';
import type { AppMessage, BodyContent, PageMessage, SitePositions } from './messages';

/** A page that ends more often than this without drawing a frame shows the error state. */
const MAXIMUM_RESTART_COUNT = 2;

export interface ViewerScene {
    /** Equal for scenes that look the same. */
    key: string;
    /** Undefined while the files load. */
    bodies: BodyContent[] | undefined;
}

export function getSceneKey(sceneType: string, scans: ListedScan[]): string {
    return [sceneType, ...scans.map((scan) => `${scan.id}@${scan.metricsVersion}`)].join(' ');
}

interface ViewerPageOptions {
    scene: ViewerScene;
    controller: CameraController;
    selectedSite: Site | null;
    onSelectSite?(site: Site | null): void;
}

interface ViewerPage {
    /** Changes when the host must be mounted again. */
    hostKey: number;
    hostProps: ViewerHostProps;
    /** Null until the page has drawn the current scene. */
    sitePositions: SitePositions | null;
    hasFailed: boolean;
    restartPage(): void;
    pickSite(point: ViewportPoint): void;
}

/** Keeps the page in a ViewerHost equal to the app's state, also after the page restarts. */
export function useViewerPage({
    scene: { key: sceneKey, bodies },
    controller,
    selectedSite,
    onSelectSite,
}: ViewerPageOptions): ViewerPage {
    const { colors } = useUnistyles().theme;
    const hostRef = useRef<ViewerHostHandle>(null);
    const restartCountRef = useRef(0);
    const [hostKey, setHostKey] = useState(0);
    // Counts the documents that the mounted host has loaded; each starts with no state.
    const [loadCount, setLoadCount] = useState(0);
    const [hasFailed, setHasFailed] = useState(false);
    const [drawnScene, setDrawnScene] = useState<PageMessage & { type: 'sceneDrawn' }>();

    const postMessage = useCallback(
        (message: AppMessage) => {
            if (loadCount > 0) {
                hostRef.current?.postMessage(JSON.stringify(message));
            }
        },
        [loadCount],
    );

    useEffect(() => {
        postMessage({ type: 'setCamera', camera: controller.store.getState() });
        return controller.store.subscribe((camera) => postMessage({ type: 'setCamera', camera }));
    }, [postMessage, controller]);

    useEffect(() => {
        postMessage({ type: 'selectSite', site: selectedSite });
    }, [postMessage, selectedSite]);

    useEffect(() => {
        if (bodies) {
            postMessage({
                type: 'setBodies',
                sceneKey,
                bodies,
                colors: {
                    floor: colors.secondaryText,
                    contour: colors.accent,
                    decrease: colors.changeDecrease,
                    unchanged: colors.changeNone,
                    increase: colors.changeIncrease,
                    notCompared: colors.notCompared,
                },
            });
        }
    }, [postMessage, sceneKey, bodies, colors]);

    const pickSite = useCallback(
        (point: ViewportPoint) => postMessage({ type: 'pickSite', point }),
        [postMessage],
    );

    function restartPage(): void {
        setHostKey((key) => key + 1);
        setLoadCount(0);
        setHasFailed(false);
        setDrawnScene(undefined);
    }

    function handlePageLoss(): void {
        restartCountRef.current += 1;
        if (restartCountRef.current > MAXIMUM_RESTART_COUNT) {
            setHasFailed(true);
        } else {
            restartPage();
        }
    }

    function handleMessage(json: string): void {
        const message: PageMessage = JSON.parse(json);
        switch (message.type) {
            case 'ready':
                setLoadCount((count) => count + 1);
                break;
            case 'sceneDrawn':
                restartCountRef.current = 0;
                setDrawnScene(message);
                setHasFailed(false);
                break;
            case 'sitePicked':
                onSelectSite?.(message.site);
                break;
            case 'contextLost':
                handlePageLoss();
                break;
            case 'failed':
                console.error(`viewer page failed on scene ${sceneKey}: ${message.message}`);
                setHasFailed(true);
                break;
        }
    }

    return {
        hostKey,
        hostProps: {
            ref: hostRef,
            html: PAGE_HTML,
            onMessage: handleMessage,
            onProcessGone: handlePageLoss,
        },
        sitePositions:
            drawnScene?.sceneKey === sceneKey && !hasFailed ? drawnScene.sitePositions : null,
        hasFailed,
        restartPage,
        pickSite,
    };
}
