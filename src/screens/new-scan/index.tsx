import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { QueryBoundary } from '@/components/feedback/query-boundary';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout/screen';
import { useStartScan } from '@/queries/scan-actions';
import { useLiveScanner } from '@/queries/scanner';
import { useScans } from '@/queries/scans';
import { useIsOffline } from '@/session/hooks';

import { NotPaired } from './components/not-paired';
import { PoseReminder } from './components/pose-reminder';
import { ScannerChecks } from './components/scanner-checks';
import { SpeechToggle } from './components/speech-toggle';
import { Troubleshooting } from './components/troubleshooting';
import { getReadiness } from './readiness';

function PreCheckSkeleton(): ReactNode {
    return (
        <>
            <PoseReminder />
            <Skeleton>
                <SkeletonBlock height={141} />
            </Skeleton>
        </>
    );
}

export function NewScanScreen(): ReactNode {
    const { t } = useTranslation('capture');
    const isOffline = useIsOffline();
    const scannerQuery = useLiveScanner();
    const scansQuery = useScans();
    const startScan = useStartScan();

    const activeScan =
        startScan.data ?? scansQuery.data?.find(({ state }) => state === 'capturing');
    const readiness = scannerQuery.data && getReadiness(scannerQuery.data, isOffline);

    function startCapture(): void {
        // After a lost response, or a start from another phone, the list has the running capture.
        startScan.mutate(undefined, { onError: () => void scansQuery.refetch() });
    }

    return (
        <Screen>
            {activeScan && <Redirect href={`/scan/${activeScan.id}/progress`} />}
            <NavigationBar title={t('preCheck.title')} leading="close" />
            <ScreenBody>
                <QueryBoundary query={scannerQuery} skeleton={<PreCheckSkeleton />}>
                    {(scanner) =>
                        scanner && readiness ? (
                            <>
                                {readiness !== 'scannerOffline' && <PoseReminder />}
                                <ScannerChecks readiness={readiness} weightKg={scanner.weightKg} />
                                {readiness === 'scannerOffline' ? (
                                    <Troubleshooting />
                                ) : (
                                    <SpeechToggle isReady={readiness === 'ready'} />
                                )}
                            </>
                        ) : (
                            <NotPaired />
                        )
                    }
                </QueryBoundary>
            </ScreenBody>
            {readiness && (
                <ScreenFooter>
                    <ErrorNotice error={startScan.error} />
                    <Button
                        label={t('preCheck.start')}
                        variant="accent"
                        isDisabled={readiness !== 'ready'}
                        isPending={startScan.isPending}
                        onPress={startCapture}
                    />
                </ScreenFooter>
            )}
        </Screen>
    );
}
