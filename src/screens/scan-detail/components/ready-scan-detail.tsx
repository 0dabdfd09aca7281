import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isImportedScan } from '@/api/scan-state';
import type { ReadyScan } from '@/api/types';
import { IconButton } from '@/components/buttons/icon-button';
import { Notice } from '@/components/feedback/notice';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { ScanDeletionSheet } from '@/components/overlays/scan-deletion-sheet';
import { Sheet } from '@/components/overlays/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import type { ScanDeletion } from '@/hooks/use-scan-deletion';
import { useSessionMode } from '@/session/hooks';

import { useDeletionMessage } from '../use-deletion-message';
import { AnnotationEditor } from './annotation-editor';
import { BodySection } from './body-section';
import { ReadOnlyAnnotations } from './read-only-annotations';
import { ScanActions } from './scan-actions';
import { StatCards } from './stat-cards';

const styles = StyleSheet.create((theme) => ({
    // The sheet has the card's color and its own padding.
    menu: { marginHorizontal: -theme.space(5), marginVertical: -theme.space(2) },
    actions: { marginTop: theme.space(3) },
}));

interface ReadyScanDetailProps {
    scan: ReadyScan;
    deletion: ScanDeletion;
}

export function ReadyScanDetail({ scan, deletion }: ReadyScanDetailProps): ReactNode {
    const { t } = useTranslation('detail');
    const { formatScanDate, formatTime } = useFormatter();
    const isEditable = useSessionMode() === 'account';
    const deletionMessage = useDeletionMessage(scan);
    const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);

    const title = formatScanDate(scan.localDate);
    const closeSheet = (): void => setOpenSheet(null);
    const actions = (
        <ScanActions scan={scan} onDelete={() => setOpenSheet('deletion')} onDone={closeSheet} />
    );

    return (
        <Screen>
            <NavigationBar
                title={title}
                subtitle={isImportedScan(scan) ? t('imported') : formatTime(scan.localTime)}
                trailing={
                    isEditable && (
                        <IconButton
                            icon={Ellipsis}
                            label={t('actions.menu')}
                            onPress={() => setOpenSheet('menu')}
                        />
                    )
                }
            />
            <ScreenBody>
                <BodySection scan={scan} />
                {scan.isRecomputing && <Notice severity="info" message={t('recomputing')} />}
                <StatCards scan={scan} />
                {isEditable ? (
                    <AnnotationEditor scanId={scan.id} />
                ) : (
                    <ReadOnlyAnnotations scanId={scan.id} />
                )}
                {isEditable && <View style={styles.actions}>{actions}</View>}
            </ScreenBody>
            <Sheet title={title} isOpen={openSheet === 'menu'} onClose={closeSheet}>
                <View style={styles.menu}>{actions}</View>
            </Sheet>
            <ScanDeletionSheet
                deletion={deletion}
                isOpen={openSheet === 'deletion'}
                title={t('deletion.title')}
                message={deletionMessage}
                confirmLabel={t('deletion.confirm')}
                onClose={closeSheet}
            />
        </Screen>
    );
}
