import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { Spinner } from '@/components/feedback/spinner';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useAnnouncement } from '@/hooks/use-announcement';

import { type ListedScanner, useScannerSearch } from '../use-scanner-search';
import { SearchError } from './search-error';
import { SignalBars } from './signal-bars';

interface ScannerSearchProps {
    onSelect(scanner: ListedScanner): void;
    onRestart(): void;
}

export function ScannerSearch({ onSelect, onRestart }: ScannerSearchProps): ReactNode {
    const { t } = useTranslation('setup');
    const { scanners, hasTimedOut, errorCode } = useScannerSearch();
    useAnnouncement(scanners.length > 0 ? t('pair.found', { count: scanners.length }) : undefined);

    if (errorCode) {
        return <SearchError errorCode={errorCode} onRetry={onRestart} />;
    }
    if (scanners.length === 0 && hasTimedOut) {
        return (
            <>
                <Notice severity="warning" message={t('pair.notFound')} />
                <Button label={t('pair.searchAgain')} onPress={onRestart} />
            </>
        );
    }
    return (
        <ListGroup>
            {scanners.length === 0 && (
                <ListRow
                    icon={BluetoothSearching}
                    title={t('pair.searching')}
                    trailing={<Spinner />}
                />
            )}
            {scanners.map((scanner) => (
                <ListRow
                    key={scanner.id}
                    icon={Bluetooth}
                    title={scanner.name ?? t('pair.unnamedScanner')}
                    subtitle={t(`pair.signal.${scanner.signalLevel}`)}
                    trailing={<SignalBars level={scanner.signalLevel} />}
                    onPress={() => onSelect(scanner)}
                />
            ))}
        </ListGroup>
    );
}
