import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanIllustration } from '@/components/body/scan-illustration';
import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';

export function NotPaired(): ReactNode {
    const { t } = useTranslation(['capture', 'scans']);
    return (
        <EmptyState
            illustration={<ScanIllustration />}
            title={t('notPaired.title')}
            message={t('notPaired.message')}
        >
            <Button label={t('setUpScanner')} onPress={() => router.replace('/setup')} />
            <Button
                label={t('scans:import')}
                variant="secondary"
                onPress={() => router.replace('/scan/import')}
            />
        </EmptyState>
    );
}
