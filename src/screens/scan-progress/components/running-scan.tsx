import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isImportedScan } from '@/api/scan-state';
import type { Scan } from '@/api/types';
import { ScanDeletionSheet } from '@/components/overlays/scan-deletion-sheet';
import type { ScanDeletion } from '@/hooks/use-scan-deletion';

import { getScanProgress } from '../progress';
import { ProgressLayout } from './progress-layout';

interface RunningScanProps {
    scan: Scan;
    /** Undefined for a scan from the cache, whose age is unknown. */
    receivedAtMs: number | undefined;
    deletion: ScanDeletion;
}

export function RunningScan({ scan, receivedAtMs, deletion }: RunningScanProps): ReactNode {
    const { t } = useTranslation('capture');
    const [isConfirming, setIsConfirming] = useState(false);
    const source = isImportedScan(scan) ? 'import' : 'capture';
    return (
        <>
            <ProgressLayout
                source={source}
                getProgress={(timeMs) => getScanProgress(scan, timeMs - (receivedAtMs ?? timeMs))}
                weightKg={scan.weightKg}
                onCancel={() => setIsConfirming(true)}
            />
            <ScanDeletionSheet
                deletion={deletion}
                isOpen={isConfirming}
                title={t(`sources.${source}.cancelTitle`)}
                message={t(`sources.${source}.cancelMessage`)}
                confirmLabel={t('cancellation.confirm')}
                cancelLabel={t('cancellation.dismiss')}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
