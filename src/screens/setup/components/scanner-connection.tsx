import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/feedback/spinner';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/services/context';
import {
    type ScannerLink,
    ScannerLinkError,
    type ScannerLinkErrorCode,
} from '@/services/scanner-link';

import { getLinkErrorCode } from '../link-errors';
import type { ListedScanner } from '../use-scanner-search';

const STATUS_POLL_INTERVAL_MS = 500;

/** Resolves when the scanner's button has been pressed or signal aborts. */
async function waitForAuthorization(
    scannerLink: ScannerLink,
    onWait: () => void,
    signal: AbortSignal,
): Promise<void> {
    while (!signal.aborted) {
        const status = await scannerLink.getStatus();
        if (status === 'authorized') {
            return;
        }
        if (status === 'disconnected') {
            throw new ScannerLinkError(
                'connectionLost',
                'status is disconnected before authorization',
            );
        }
        onWait();
        await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
    }
}

interface ScannerConnectionProps {
    scanner: ListedScanner;
    /** errorCode is null when the scanner is connected and accepts Wi-Fi credentials. */
    onSettled(errorCode: ScannerLinkErrorCode | null): void;
}

/** Connects to scanner when mounted and shows the progress. */
export function ScannerConnection({ scanner, onSettled }: ScannerConnectionProps): ReactNode {
    const { t } = useTranslation('setup');
    const { scannerLink } = useServices();
    const [phase, setPhase] = useState<'connecting' | 'awaitingButton'>('connecting');
    const reportResult = useEffectEvent(onSettled);
    useAnnouncement(t(`pair.${phase}`));

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        void scannerLink
            .connectDevice(scanner.id)
            .then(() => waitForAuthorization(scannerLink, () => setPhase('awaitingButton'), signal))
            .then(() => null, getLinkErrorCode)
            .then((errorCode) => {
                if (!signal.aborted) {
                    reportResult(errorCode);
                }
            });
        return () => controller.abort();
    }, [scannerLink, scanner.id]);

    return (
        <ListGroup>
            <ListRow
                icon={BluetoothConnected}
                title={scanner.name ?? t('pair.unnamedScanner')}
                subtitle={t(`pair.${phase}`)}
                trailing={<Spinner />}
            />
        </ListGroup>
    );
}
