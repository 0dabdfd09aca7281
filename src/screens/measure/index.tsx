import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanIllustration } from '@/components/body/scan-illustration';
import { NewScanButton } from '@/components/buttons/new-scan-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { RecomputationNotice } from '@/components/feedback/recomputation-notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { LargeTitle } from '@/components/layout/large-title';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/queries/profile';
import { useBaselineScan, useReadyScans } from '@/queries/scans';

import { MetricCards } from './components/metric-cards';
import { type History, selectHistory } from './history';

function MeasureSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={40} width="60%" />
            <SkeletonBlock height={114} />
            <SkeletonBlock height={86} />
            <SkeletonBlock height={32} width="25%" />
            <SkeletonBlock height={338} />
        </Skeleton>
    );
}

function EmptyMeasure(): ReactNode {
    const { t } = useTranslation('measure');
    return (
        <EmptyState
            illustration={<ScanIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
        >
            <NewScanButton isFirstScan />
        </EmptyState>
    );
}

export function MeasureScreen(): ReactNode {
    const { t } = useTranslation(['measure', 'common']);
    const formatter = useFormatter();
    const profile = useProfile();
    const scansQuery = useReadyScans();
    const baselineScanId = useBaselineScan()?.id;
    const history = useMemo(
        () => selectHistory(scansQuery.data ?? [], baselineScanId),
        [scansQuery.data, baselineScanId],
    );

    function getSubtitle({ latestScan: { localDate }, earlierBaselineScan }: History): string {
        const date = formatter.formatScanDate(localDate);
        if (!earlierBaselineScan) {
            return t('subtitle.latestIsBaseline', { date });
        }
        const baselineDate = formatter.formatShortDate(earlierBaselineScan.localDate);
        return t('subtitle.sinceBaseline', { date, baselineDate });
    }

    return (
        <Screen isTab>
            <ScreenBody>
                <LargeTitle
                    title={t('common:tabs.measure')}
                    subtitle={history ? getSubtitle(history) : undefined}
                />
                <RecomputationNotice />
                <QueryBoundary query={scansQuery} skeleton={<MeasureSkeleton />}>
                    {() =>
                        history && profile ? (
                            <MetricCards history={history} sex={profile.sex} />
                        ) : (
                            <EmptyMeasure />
                        )
                    }
                </QueryBoundary>
            </ScreenBody>
        </Screen>
    );
}
