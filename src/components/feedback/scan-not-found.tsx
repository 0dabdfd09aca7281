import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanIllustration } from '@/components/body/scan-illustration';
import { Button } from '@/components/buttons/button';

import { EmptyState } from './empty-state';

export function ScanNotFound(): ReactNode {
    const { t } = useTranslation('scans');
    return (
        <EmptyState
            illustration={<ScanIllustration />}
            title={t('notFound.title')}
            message={t('notFound.message')}
        >
            <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
    );
}
