import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import type { ScannerLinkErrorCode } from '@/services/scanner-link';

import type { ListedScanner } from '../use-scanner-search';
import { ScannerConnection } from './scanner-connection';
import { ScannerSearch } from './scanner-search';

/** Lists nearby scanners and connects to the one that the user selects. */
export function ScannerPicker({ onConnected }: { onConnected(deviceId: string): void }): ReactNode {
    const { t } = useTranslation(['setup', 'common']);
    const [searchNumber, setSearchNumber] = useState(1);
    const [selectedScanner, setSelectedScanner] = useState<ListedScanner | null>(null);
    const [errorCode, setErrorCode] = useState<ScannerLinkErrorCode | null>(null);

    function restartSearch(connectionErrorCode: ScannerLinkErrorCode | null): void {
        setErrorCode(connectionErrorCode);
        setSelectedScanner(null);
        setSearchNumber(searchNumber + 1);
    }

    if (selectedScanner) {
        return (
            <>
                <ScannerConnection
                    scanner={selectedScanner}
                    onSettled={(code) =>
                        code ? restartSearch(code) : onConnected(selectedScanner.id)
                    }
                />
                <Button
                    label={t('common:actions.cancel')}
                    variant="secondary"
                    onPress={() => restartSearch(null)}
                />
            </>
        );
    }
    return (
        <>
            {errorCode && <Notice severity="error" message={t(`linkErrors.${errorCode}`)} />}
            <ScannerSearch
                key={searchNumber}
                onSelect={setSelectedScanner}
                onRestart={() => restartSearch(null)}
            />
        </>
    );
}
