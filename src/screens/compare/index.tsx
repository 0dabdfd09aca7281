import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/feedback/query-boundary';
import { RecomputationNotice } from '@/components/feedback/recomputation-notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { LargeTitle } from '@/components/layout/large-title';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { useReadyScans } from '@/queries/scans';

import { Comparison } from './components/comparison';

function CompareSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={44} />
            <SkeletonBlock height={360} />
            <SkeletonBlock height={48} />
            <SkeletonBlock height={160} />
        </Skeleton>
    );
}

export function CompareScreen(): ReactNode {
    const { t } = useTranslation();
    const scansQuery = useReadyScans();
    return (
        <Screen isTab>
            <ScreenBody>
                <LargeTitle title={t('tabs.compare')} />
                <RecomputationNotice />
                <QueryBoundary query={scansQuery} skeleton={<CompareSkeleton />}>
                    {(scans) => <Comparison scans={scans} />}
                </QueryBoundary>
            </ScreenBody>
        </Screen>
    );
}
