import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isImportedScan } from '@/api/scan-state';
import type { ReadyScan } from '@/api/types';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { Spinner } from '@/components/feedback/spinner';
import { StatusMark } from '@/components/feedback/status-mark';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useSetBaseline } from '@/queries/scan-actions';
import { useBaselineScan } from '@/queries/scans';
import { useIsOffline } from '@/session/hooks';

interface ScanActionsProps {
    scan: ReadyScan;
    onDelete(): void;
    /** Called when any other action has finished or leaves the screen. */
    onDone(): void;
}

export function ScanActions({ scan, onDelete, onDone }: ScanActionsProps): ReactNode {
    const { t } = useTranslation(['detail', 'common']);
    const isOffline = useIsOffline();
    const isBaseline = useBaselineScan()?.id === scan.id;
    const setBaseline = useSetBaseline();
    const offlineHint = isOffline ? t('common:needsConnection') : undefined;

    function openCorrection(): void {
        onDone();
        router.navigate(`/scan/${scan.id}/correction`);
    }

    return (
        <ListGroup>
            {isBaseline ? (
                <ListRow
                    icon={Flag}
                    title={t('actions.isBaseline')}
                    trailing={<StatusMark status="done" />}
                />
            ) : (
                <ListRow
                    icon={Flag}
                    title={t('actions.setBaseline')}
                    subtitle={offlineHint}
                    trailing={setBaseline.isPending && <Spinner />}
                    isDisabled={isOffline || setBaseline.isPending}
                    onPress={() => setBaseline.mutate(scan.id, { onSuccess: onDone })}
                />
            )}
            {setBaseline.error && <ErrorNotice error={setBaseline.error} />}
            {isImportedScan(scan) && (
                <ListRow
                    icon={Pencil}
                    title={t('actions.correct')}
                    subtitle={offlineHint}
                    isDisabled={isOffline}
                    onPress={openCorrection}
                />
            )}
            <ListRow
                icon={Trash}
                title={t('actions.delete')}
                subtitle={offlineHint}
                trailing={null}
                isDestructive
                isDisabled={isOffline}
                onPress={onDelete}
            />
        </ListGroup>
    );
}
