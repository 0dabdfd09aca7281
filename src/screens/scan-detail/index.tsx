import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isReadyScan } from '@/api/scan-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { ScanNotFound } from '@/components/feedback/scan-not-found';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { useScanDeletion } from '@/hooks/use-scan-deletion';
import { useScans } from '@/queries/scans';

import { ReadyScanDetail } from './components/ready-scan-detail';

function DetailSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={400} />
            <SkeletonBlock height={48} />
            <SkeletonBlock height={96} />
            <SkeletonBlock height={88} />
        </Skeleton>
    );
}

export function ScanDetailScreen(): ReactNode {
    const { scanId } = useLocalSearchParams<{ scanId: string }>();
    // Unlike useScan, the list does not change with each keystroke of the note.
    const scansQuery = useScans();
    const scan = scansQuery.data?.find(({ id }) => id === scanId);
    const deletion = useScanDeletion(scanId);

    if (scan) {
        return isReadyScan(scan) ? (
            <ReadyScanDetail key={scanId} scan={scan} deletion={deletion} />
        ) : (
            <Redirect href={`/scan/${scanId}/progress`} />
        );
    }
    return (
        <Screen>
            <NavigationBar />
            <ScreenBody>
                <QueryBoundary query={scansQuery} skeleton={<DetailSkeleton />}>
                    {() => !deletion.isDeleting && <ScanNotFound />}
                </QueryBoundary>
            </ScreenBody>
        </Screen>
    );
}
