import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanIllustration } from '@/components/body/scan-illustration';
import { Button } from '@/components/buttons/button';
import { NewScanButton } from '@/components/buttons/new-scan-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { useIsOffline } from '@/session/hooks';

import { ImportStatus } from './import-status';
import { SetupReminder } from './setup-reminder';

export function EmptyScans(): ReactNode {
    const { t } = useTranslation('scans');
    const isOffline = useIsOffline();
    return (
        <>
            <SetupReminder />
            <ImportStatus />
            <EmptyState
                illustration={<ScanIllustration />}
                title={t('empty.title')}
                message={t('empty.message')}
            >
                <NewScanButton isFirstScan />
                <Button
                    label={t('import')}
                    variant="secondary"
                    isDisabled={isOffline}
                    onPress={() => router.navigate('/scan/import')}
                />
                <Button
                    label={t('empty.samples')}
                    variant="text"
                    size="small"
                    onPress={() => router.navigate('/samples')}
                />
            </EmptyState>
        </>
    );
}
