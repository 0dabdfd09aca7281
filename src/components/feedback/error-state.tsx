import { useIsFocused } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/buttons/button';
import { IconTile } from '@/components/primitives/icon-tile';
import { useAnnouncement } from '@/hooks/use-announcement';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
    error: unknown;
    onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
    const { t } = useTranslation();
    // Every mounted tab shows the error of the query that they share.
    useAnnouncement(useIsFocused() ? t('loadError') : undefined);
    return (
        <EmptyState
            illustration={<IconTile icon={CloudAlert} size="large" />}
            title={t('loadError')}
            message={getErrorMessage(error)}
        >
            <Button label={t('actions.retry')} onPress={onRetry} />
        </EmptyState>
    );
}
