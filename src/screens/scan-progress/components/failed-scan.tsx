import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unlink from 'lucide-react-native/icons/unlink';
import Weight from 'lucide-react-native/icons/weight';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isImportedScan } from '@/api/scan-state';
import type { FailureReason, Scan } from '@/api/types';
import { ScanIllustration } from '@/components/body/scan-illustration';
import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { ScanDeletionSheet } from '@/components/overlays/scan-deletion-sheet';
import { IconTile } from '@/components/primitives/icon-tile';
import { describeFailure } from '@/helpers/failures';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ScanDeletion } from '@/hooks/use-scan-deletion';
import { useRetryScan } from '@/queries/scan-actions';
import { useIsOffline } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    actions: { gap: theme.space(2) },
}));

/** A failure with no icon shows a body in the correct pose. */
const FAILURE_ICONS: Record<FailureReason, LucideIcon | null> = {
    scanner_offline: WifiOff,
    scanner_unpaired: Unlink,
    unstable_weight: Weight,
    capture_failed: ScanLine,
    timed_out: TimerOff,
    processing_error: CloudAlert,
    corrupt_file: FileX,
    empty_file: FileX,
    point_cloud: FileX,
    non_finite_coordinates: FileX,
    file_too_large: FileX,
    too_many_triangles: FileX,
    not_a_body: null,
    incomplete_body: null,
    unsupported_pose: null,
    height_mismatch: Ruler,
};

/** After these the server still has a usable mesh, so an import can be retried too. */
const SERVER_FAULTS: FailureReason[] = ['timed_out', 'processing_error'];

interface FailedScanProps {
    scan: Scan;
    reason: FailureReason;
    deletion: ScanDeletion;
}

export function FailedScan({ scan, reason, deletion }: FailedScanProps): ReactNode {
    const { t } = useTranslation(['capture', 'common', 'detail']);
    const isOffline = useIsOffline();
    const retryScan = useRetryScan();
    const [isConfirming, setIsConfirming] = useState(false);
    const source = isImportedScan(scan) ? 'import' : 'capture';
    const isRetryable = source === 'capture' || SERVER_FAULTS.includes(reason);
    const { title, message } = describeFailure(reason, source === 'import');
    const icon = FAILURE_ICONS[reason];
    useAnnouncement(title);

    return (
        <Screen>
            <NavigationBar title={t(`sources.${source}.failed`)} leading="close" />
            <ScreenBody>
                <EmptyState
                    illustration={
                        icon ? (
                            <IconTile icon={icon} color="dangerText" size="large" />
                        ) : (
                            <ScanIllustration />
                        )
                    }
                    title={title}
                    message={message}
                />
                <View style={styles.actions}>
                    <ErrorNotice error={retryScan.error} />
                    {isRetryable ? (
                        <Button
                            label={t('common:actions.retry')}
                            isDisabled={isOffline}
                            isPending={retryScan.isPending}
                            onPress={() => retryScan.mutate(scan.id)}
                        />
                    ) : (
                        <Button
                            label={t('importAgain')}
                            onPress={() => router.replace(`/scan/import?failedScanId=${scan.id}`)}
                        />
                    )}
                    {reason === 'scanner_unpaired' && (
                        <Button
                            label={t('setUpScanner')}
                            variant="secondary"
                            onPress={() => router.navigate('/setup?step=pair')}
                        />
                    )}
                    {reason === 'height_mismatch' && (
                        <Button
                            label={t('checkHeight')}
                            variant="secondary"
                            onPress={() => router.navigate('/settings/profile')}
                        />
                    )}
                    <Button
                        label={t('detail:actions.delete')}
                        variant="text"
                        size="small"
                        isDisabled={isOffline}
                        onPress={() => setIsConfirming(true)}
                    />
                </View>
            </ScreenBody>
            <ScanDeletionSheet
                deletion={deletion}
                isOpen={isConfirming}
                title={t('detail:deletion.title')}
                message={t('deleteFailedMessage')}
                confirmLabel={t('detail:deletion.confirm')}
                onClose={() => setIsConfirming(false)}
            />
        </Screen>
    );
}
