import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/feedback/query-boundary';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { LargeTitle } from '@/components/layout/large-title';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { useScans } from '@/queries/scans';

import { EmptyScans } from './components/empty-scans';
import { SampleBackHandler } from './components/sample-back-handler';
import { ScanList } from './components/scan-list';

function ScansSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={120} />
            <SkeletonBlock height={24} width="40%" />
            <SkeletonBlock height={100} />
            <SkeletonBlock height={100} />
            <SkeletonBlock height={100} />
        </Skeleton>
    );
}

export function ScansScreen(): ReactNode {
    const { t } = useTranslation();
    const scansQuery = useScans();
    const { data: scans, refetch } = scansQuery;
    return (
        <Screen isTab>
            <SampleBackHandler />
            {scans && scans.length > 0 ? (
                <ScanList scans={scans} refetchScans={refetch} />
            ) : (
                <ScreenBody>
                    <LargeTitle title={t('tabs.index')} />
                    <QueryBoundary query={scansQuery} skeleton={<ScansSkeleton />}>
                        {() => <EmptyScans />}
                    </QueryBoundary>
                </ScreenBody>
            )}
        </Screen>
    );
}
