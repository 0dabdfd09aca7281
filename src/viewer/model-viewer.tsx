import type { UseQueryResult } from '@tanstack/react-query';
import Box from 'lucide-react-native/icons/box';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { ListedScan, Site } from '@/api/types';
import { Glow } from '@/components/body/glow';
import { IconButton } from '@/components/buttons/icon-button';
import { Spinner } from '@/components/feedback/spinner';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useScanFileUri } from '@/queries/scan-files';
import { useServices } from '@/services/context';

import { CameraController } from './camera-controller';
import { FileError, getFailedQueries } from './file-error';
import { createViewerGesture } from './gestures';
import type { SitePositions } from './messages';
import { useCameraActions } from './use-camera-actions';
import { useViewerPage, type ViewerScene } from './use-viewer-page';
import { ViewImage } from './view-image';
import { ViewerError } from './viewer-error';

const styles = StyleSheet.create((theme) => ({
    fill: { flex: 1 },
    host: { flex: 1, pointerEvents: 'none' },
    // It covers the previous scene. The host stays visible, since a hidden WebView draws no frame.
    placeholder: {
        ...StyleSheet.absoluteFillObject,
        flexDirection: 'row',
        backgroundColor: theme.colors.screen,
        pointerEvents: 'none',
    },
    corner: { position: 'absolute', right: theme.space(2), bottom: theme.space(1) },
}));

function FrontImage({ scan }: { scan: ListedScan }): ReactNode {
    const { data: uri } = useScanFileUri(scan, 'front.webp');
    return <View style={styles.fill}>{uri !== undefined && <ViewImage uri={uri} />}</View>;
}

interface ModelViewerProps {
    /** The text equivalent of the scene. */
    label: string;
    /** The scan in each viewport, from left to right. */
    scans: ListedScan[];
    scene: ViewerScene;
    /** The queries that scene.bodies is made from. */
    fileQueries: UseQueryResult[];
    selectedSite?: Site | null;
    onSelectSite?(site: Site | null): void;
    /** Renders above the model once it is drawn. */
    renderOverlay?(sitePositions: SitePositions, controller: CameraController): ReactNode;
}

/** An interactive 3D scene that fills its parent, with its loading and error states. */
export function ModelViewer({
    label,
    scans,
    scene,
    fileQueries,
    selectedSite = null,
    onSelectSite,
    renderOverlay,
}: ModelViewerProps): ReactNode {
    const { t } = useTranslation('viewer');
    const { ViewerHost, device } = useServices();
    const isMotionReduced = useReducedMotion();
    const [controller] = useState(() => new CameraController(isMotionReduced));
    const isZoomed = useStore(controller.store, (camera) => camera.zoom > 1);
    const cameraActions = useCameraActions(controller);
    const { size, handleLayout } = useLayoutSize();
    const { hostKey, hostProps, sitePositions, hasFailed, restartPage, pickSite } = useViewerPage({
        scene,
        controller,
        selectedSite,
        onSelectSite,
    });

    useEffect(() => () => controller.stopAnimation(), [controller]);

    const resetView = useCallback(() => {
        controller.resetCamera();
        void device.playHaptic();
    }, [controller, device]);

    const viewportCount = scans.length;
    const gesture = useMemo(() => {
        const viewportSize = { width: size.width / viewportCount, height: size.height };
        return createViewerGesture({
            controller,
            viewportSize,
            onTap: pickSite,
            onDoubleTap: resetView,
        });
    }, [controller, size, viewportCount, pickSite, resetView]);

    const failedQueries = getFailedQueries(fileQueries);
    const hasFileError = failedQueries.length > 0;
    const isDrawn = sitePositions !== null;
    const isLoading = !isDrawn && !hasFileError && !hasFailed;

    return (
        <View style={styles.fill}>
            <Glow />
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    accessible
                    role="img"
                    aria-label={label}
                    aria-busy={isLoading}
                    collapsable={false}
                    onLayout={handleLayout}
                    style={styles.fill}
                    {...cameraActions}
                >
                    <View aria-hidden style={styles.host}>
                        <ViewerHost key={hostKey} {...hostProps} />
                    </View>
                    {!isDrawn && (
                        <View style={styles.placeholder}>
                            <Glow />
                            {isLoading &&
                                scans.map((scan, index) => <FrontImage key={index} scan={scan} />)}
                        </View>
                    )}
                </View>
            </GestureDetector>
            {isDrawn && renderOverlay?.(sitePositions, controller)}
            <View style={styles.corner}>
                {isLoading && <Spinner color="secondaryText" />}
                {isDrawn && isZoomed && (
                    <IconButton icon={RotateCcw} label={t('actions.reset')} onPress={resetView} />
                )}
            </View>
            {hasFileError && <FileError failedQueries={failedQueries} />}
            {hasFailed && !hasFileError && (
                <ViewerError
                    icon={Box}
                    title={t('renderError.title')}
                    message={t('renderError.message')}
                    onRetry={restartPage}
                />
            )}
        </View>
    );
}
