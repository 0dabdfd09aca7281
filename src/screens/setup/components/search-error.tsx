import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { useServices } from '@/services/context';
import type { ScannerLinkErrorCode } from '@/services/scanner-link';

interface SearchErrorProps {
    errorCode: ScannerLinkErrorCode;
    onRetry(): void;
}

/** Explains why the search stopped, and retries when the user returns from Settings. */
export function SearchError({ errorCode, onRetry }: SearchErrorProps): ReactNode {
    const { t } = useTranslation(['setup', 'common']);
    const { device } = useServices();
    const retrySearch = useEffectEvent(onRetry);

    useEffect(() => {
        // Android's permission dialog also ends with 'active'; a retry then would ask again.
        let hasLeftApp = false;
        const subscription = AppState.addEventListener('change', (state) => {
            if (state !== 'active') {
                hasLeftApp = true;
            } else if (hasLeftApp) {
                retrySearch();
            }
        });
        return () => subscription.remove();
    }, []);

    return (
        <>
            <Notice severity="error" message={t(`linkErrors.${errorCode}`)} />
            {errorCode === 'permissionDenied' ? (
                <Button label={t('actions.openSettings')} onPress={() => device.openSettings()} />
            ) : (
                errorCode !== 'bluetoothUnsupported' && (
                    <Button label={t('common:actions.retry')} onPress={onRetry} />
                )
            )}
        </>
    );
}
