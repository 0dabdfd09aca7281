import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { isImportedScan } from '@/api/scan-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { ScanNotFound } from '@/components/feedback/scan-not-found';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { useNavigateBack } from '@/hooks/use-navigate-back';
import { useScanDeletion } from '@/hooks/use-scan-deletion';
import { useScanImport } from '@/queries/scan-import';
import { useScanProgress } from '@/queries/scan-progress';
import { useScan } from '@/queries/scans';
import { useIsOffline } from '@/session/hooks';

import { FailedScan } from './components/failed-scan';
import { ProgressLayout } from './components/progress-layout';
import { getScanProgress, getUploadProgress } from './progress';
import { useSpokenCues } from './use-spoken-cues';

function ProgressSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={320} />
            <SkeletonBlock height={160} />
        </Skeleton>
    );
}

export function ScanProgressScreen(): ReactNode {
    const { scanId } = useLocalSearchParams<{ scanId: string }>();
    const { upload: latestUpload, clearImport } = useScanImport();
    const upload = latestUpload?.scanId === scanId ? latestUpload : null;
    const isOnServer = !upload || upload.status === 'uploaded';

    const progressQuery = useScanProgress(isOnServer ? scanId : null);
    const { data: cachedScan } = useScan(scanId);
    const scan = progressQuery.data === null ? null : (progressQuery.data?.scan ?? cachedScan);
    const deletion = useScanDeletion(scanId);
    const isOffline = useIsOffline();
    const navigateBack = useNavigateBack();
    useSpokenCues(scan);

    const isImportFinished = upload !== null && scan?.state === 'ready';
    useEffect(() => {
        if (isImportFinished) {
            clearImport();
        }
    }, [isImportFinished, clearImport]);

    function cancelUpload(): void {
        clearImport();
        if (isOffline) {
            navigateBack();
        } else {
            // The server may already have the whole file.
            deletion.deleteScan();
        }
    }

    if (upload?.status === 'uploading') {
        const { input, progress, startedAtMs } = upload;
        return (
            <ProgressLayout
                source="import"
                getProgress={(timeMs) =>
                    getUploadProgress(progress, timeMs - startedAtMs, input.file.sizeBytes)
                }
                weightKg={input.weightKg}
                deletion={{ ...deletion, deleteScan: cancelUpload }}
                isCancellable
            />
        );
    }
    if (scan?.failureReason) {
        return <FailedScan scan={scan} reason={scan.failureReason} deletion={deletion} />;
    }
    if (scan) {
        // A cached scan's age is unknown, so its progress does not advance.
        const receivedAtMs = progressQuery.data?.receivedAtMs;
        return (
            <>
                <ProgressLayout
                    source={isImportedScan(scan) ? 'import' : 'capture'}
                    getProgress={(timeMs) =>
                        getScanProgress(scan, timeMs - (receivedAtMs ?? timeMs))
                    }
                    weightKg={scan.weightKg}
                    deletion={deletion}
                    isCancellable={!isOffline}
                />
                {scan.state === 'ready' && !deletion.isDeleting && (
                    <Redirect href={`/scan/${scanId}`} />
                )}
            </>
        );
    }
    if (upload?.status === 'failed') {
        return <Redirect href={`/scan/import?failedScanId=${scanId}`} />;
    }
    return (
        <Screen>
            <NavigationBar leading="close" />
            <ScreenBody>
                <QueryBoundary query={progressQuery} skeleton={<ProgressSkeleton />}>
                    {() => !deletion.isDeleting && <ScanNotFound />}
                </QueryBoundary>
            </ScreenBody>
        </Screen>
    );
}
