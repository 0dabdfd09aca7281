import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Unlink from 'lucide-react-native/icons/unlink';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useIsOffline } from '@/session/hooks';

/** Sending Wi-Fi credentials and pairing are one Bluetooth exchange. */
function openPairing(): void {
    router.navigate('/setup?step=pair');
}

export function ScannerActions({ onForget }: { onForget(): void }): ReactNode {
    const { t } = useTranslation(['setup', 'common']);
    const offlineProps = useIsOffline()
        ? { isDisabled: true, subtitle: t('common:needsConnection') }
        : {};
    return (
        <ListGroup>
            <ListRow
                icon={Wifi}
                title={t('scanner.changeWifi')}
                onPress={openPairing}
                {...offlineProps}
            />
            <ListRow
                icon={Bluetooth}
                title={t('scanner.pairAgain')}
                onPress={openPairing}
                {...offlineProps}
            />
            <ListRow
                icon={Unlink}
                title={t('scanner.forget')}
                isDestructive
                onPress={onForget}
                {...offlineProps}
            />
        </ListGroup>
    );
}
