import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isImportedScan } from '@/api/scan-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { ScanNotFound } from '@/components/feedback/scan-not-found';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { TitledScreen } from '@/components/layout/titled-screen';
import { useReadyScans } from '@/queries/scans';

import { CorrectionForm } from './components/correction-form';

function CorrectionSkeleton(): ReactNode {
    return (
        <Skeleton>
            <SkeletonBlock height={84} />
            <SkeletonBlock height={84} />
        </Skeleton>
    );
}

export function ScanCorrectionScreen(): ReactNode {
    const { t } = useTranslation('imports');
    const { scanId } = useLocalSearchParams<{ scanId: string }>();
    const scansQuery = useReadyScans();
    return (
        <TitledScreen title={t('correction.title')} subtitle={t('correction.subtitle')}>
            <QueryBoundary query={scansQuery} skeleton={<CorrectionSkeleton />}>
                {(scans) => {
                    const scan = scans.find(({ id }) => id === scanId);
                    return scan && isImportedScan(scan) ? (
                        <CorrectionForm scan={scan} />
                    ) : (
                        <ScanNotFound />
                    );
                }}
            </QueryBoundary>
        </TitledScreen>
    );
}
