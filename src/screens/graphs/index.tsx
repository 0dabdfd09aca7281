import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadyScan } from '@/api/types';
import { NewScanButton } from '@/components/buttons/new-scan-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { RecomputationNotice } from '@/components/feedback/recomputation-notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { LargeTitle } from '@/components/layout/large-title';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { METRIC_KEYS, type MetricKey } from '@/helpers/metrics';
import { useReadyScans } from '@/queries/scans';

import { GraphIllustration } from './components/graph-illustration';
import { MetricGraph } from './components/metric-graph';
import { MetricPicker } from './components/metric-picker';

const DEFAULT_METRIC: MetricKey = 'weight';

function GraphsSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={44} />
            <SkeletonBlock height={440} />
            <SkeletonBlock height={48} />
        </Skeleton>
    );
}

function GraphsContent({ scans }: { scans: ReadyScan[] }): ReactNode {
    const { t } = useTranslation('graphs');
    const searchParams = useLocalSearchParams();
    const selectedMetric = METRIC_KEYS.find((key) => key === searchParams.metric) ?? DEFAULT_METRIC;

    const [latestScan] = scans;
    if (!latestScan) {
        return (
            <EmptyState
                illustration={<GraphIllustration />}
                title={t('empty.title')}
                message={t('empty.message')}
            >
                <NewScanButton isFirstScan />
            </EmptyState>
        );
    }
    return (
        <>
            <MetricPicker
                selectedMetric={selectedMetric}
                onSelect={(metric) => router.setParams({ metric })}
            />
            <MetricGraph metric={selectedMetric} scans={scans} latestScan={latestScan} />
        </>
    );
}

export function GraphsScreen(): ReactNode {
    const { t } = useTranslation();
    const scansQuery = useReadyScans();
    return (
        <Screen isTab>
            <ScreenBody>
                <LargeTitle title={t('tabs.graphs')} />
                <RecomputationNotice />
                <QueryBoundary query={scansQuery} skeleton={<GraphsSkeleton />}>
                    {(scans) => <GraphsContent scans={scans} />}
                </QueryBoundary>
            </ScreenBody>
        </Screen>
    );
}
