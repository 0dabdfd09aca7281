import { useTranslation } from 'react-i18next';

import type { ReadyScan } from '@/api/types';
import { useFormatter } from '@/hooks/use-formatter';
import { useHealthStoreName } from '@/hooks/use-health-store-name';
import { useUser } from '@/queries/profile';
import { useBaselineScan, useReadyScans } from '@/queries/scans';

/** Returns every consequence of deleting scan, one paragraph each. */
export function useDeletionMessage(scan: ReadyScan): string {
    const { t } = useTranslation('detail');
    const { formatDate } = useFormatter();
    const storeName = useHealthStoreName();
    const { data: user } = useUser();
    const baseline = useBaselineScan();
    const { data: readyScans = [] } = useReadyScans();

    const paragraphs: string[] = [t('deletion.message')];
    if (baseline?.id === scan.id) {
        const oldestScan = readyScans.findLast(({ id }) => id !== scan.id);
        paragraphs.push(
            oldestScan
                ? t('deletion.baselineMoves', { date: formatDate(oldestScan.localDate, 'long') })
                : t('deletion.baselineEnds'),
        );
    }
    if (user?.healthConnected || scan.healthSyncedAt !== null) {
        paragraphs.push(t('deletion.health', { storeName }));
    }
    return paragraphs.join('\n\n');
}
