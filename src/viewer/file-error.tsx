import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useIsOffline } from '@/session/hooks';

import { ViewerError } from './viewer-error';

export function getFailedQueries(fileQueries: UseQueryResult[]): UseQueryResult[] {
    return fileQueries.filter((query) => query.isLoadingError);
}

/** Says why scan files are missing. Offline there is no retry: they load again on reconnect. */
export function FileError({ failedQueries }: { failedQueries: UseQueryResult[] }): ReactNode {
    const { t } = useTranslation('viewer');
    const isOffline = useIsOffline();
    if (isOffline) {
        return (
            <ViewerError icon={WifiOff} title={t('offline.title')} message={t('offline.message')} />
        );
    }
    return (
        <ViewerError
            icon={CloudAlert}
            title={t('downloadError')}
            message={getErrorMessage(failedQueries[0]?.error)}
            onRetry={() => failedQueries.forEach((query) => void query.refetch())}
        />
    );
}
