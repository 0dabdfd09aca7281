import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScanImport } from '@/queries/scan-import';
import { useScans } from '@/queries/scans';

import { ReminderCard } from './reminder-card';

/** A minimized or failed upload, which has no row because the server has no scan for it. */
export function ImportStatus(): ReactNode {
    const { t } = useTranslation('scans');
    const { upload, clearImport } = useScanImport();
    const isOnServer = useScans().data?.some(({ id }) => id === upload?.scanId);

    if (!upload || upload.status === 'uploaded' || isOnServer) {
        return null;
    }
    const hasFailed = upload.status === 'failed';
    return (
        <ReminderCard
            icon={hasFailed ? FileX : FileUp}
            title={t(`upload.${upload.status}`, { percent: Math.floor(100 * upload.progress) })}
            subtitle={upload.input.file.name}
            onPress={() => router.navigate(`/scan/${upload.scanId}/progress`)}
            dismissButton={
                hasFailed ? { label: t('upload.dismiss'), onPress: clearImport } : undefined
            }
        />
    );
}
