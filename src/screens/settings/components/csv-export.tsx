import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/error-notice';
import { Spinner } from '@/components/feedback/spinner';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useExportCsv } from '@/queries/account';
import { useUnits } from '@/queries/profile';
import { useReadyScans } from '@/queries/scans';
import { useIsOffline } from '@/session/hooks';

export function CsvExport({ title }: { title?: string }): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const exportCsv = useExportCsv();
    const scanCount = useReadyScans().data?.length;
    const units = useUnits();
    const isOffline = useIsOffline();

    function getSubtitle(): string | undefined {
        if (scanCount === 0) {
            return t('export.noScans');
        }
        if (isOffline) {
            return t('common:needsConnection');
        }
        if (exportCsv.isPending) {
            return t('export.pending');
        }
        return scanCount === undefined
            ? undefined
            : t(`export.summary.${units}`, { count: scanCount });
    }

    return (
        <>
            <ListGroup title={title}>
                <ListRow
                    icon={FileSpreadsheet}
                    title={t('export.action')}
                    subtitle={getSubtitle()}
                    trailing={exportCsv.isPending ? <Spinner /> : undefined}
                    isDisabled={scanCount === 0 || isOffline || exportCsv.isPending}
                    onPress={exportCsv.mutate}
                />
            </ListGroup>
            <ErrorNotice error={exportCsv.error} />
        </>
    );
}
