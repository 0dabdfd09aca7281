import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { ScannerIllustration } from '@/components/guide/illustrations/scanner-illustration';
import { TitledScreen } from '@/components/layout/titled-screen';
import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { useForgetScanner, useLiveScanner } from '@/queries/scanner';

import { useConfirmedMutation } from '../use-confirmed-mutation';
import { ScannerActions } from './components/scanner-actions';
import { ScannerDetails } from './components/scanner-details';

const skeleton = (
    <Skeleton>
        <SkeletonBlock height={184} />
        <SkeletonBlock height={128} />
        <SkeletonBlock height={184} />
    </Skeleton>
);

export function ScannerSettingsScreen(): ReactNode {
    const { t } = useTranslation('setup', { keyPrefix: 'scanner' });
    const { t: tCapture } = useTranslation('capture');
    const scannerQuery = useLiveScanner();
    const forgetScanner = useForgetScanner();
    const { openSheet, sheetProps } = useConfirmedMutation(forgetScanner);

    return (
        <TitledScreen title={t('title')}>
            <QueryBoundary query={scannerQuery} skeleton={skeleton}>
                {(scanner) =>
                    scanner ? (
                        <>
                            <ScannerDetails scanner={scanner} />
                            <ScannerActions onForget={openSheet} />
                        </>
                    ) : (
                        <EmptyState
                            illustration={
                                <ScannerIllustration isPowered={false} screenFraction={0.32} />
                            }
                            title={tCapture('notPaired.title')}
                            message={t('notPairedMessage')}
                        >
                            <Button
                                label={tCapture('setUpScanner')}
                                onPress={() => router.navigate('/setup')}
                            />
                        </EmptyState>
                    )
                }
            </QueryBoundary>
            <ConfirmationSheet
                title={t('forgetTitle')}
                message={t('forgetMessage')}
                confirmLabel={t('forgetConfirm')}
                {...sheetProps}
            />
        </TitledScreen>
    );
}
