import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { useHealthConnection } from '@/queries/health';
import { useUser } from '@/queries/profile';
import { useIsOffline } from '@/session/hooks';

import { useHealthStoreName } from '../../use-health-store-name';

/** Shows whenever the account is connected, whatever this phone's permissions are. */
export function HealthDisconnectButton(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'health' });
    const store = useHealthStoreName();
    const { disconnect } = useHealthConnection();
    const isConnected = useUser().data?.healthConnected;
    const isOffline = useIsOffline();
    const [isConfirming, setIsConfirming] = useState(false);

    function openConfirmation(): void {
        disconnect.reset();
        setIsConfirming(true);
    }

    function closeConfirmation(): void {
        setIsConfirming(false);
    }

    return (
        <>
            {isConnected && (
                <Button
                    label={t('disconnect')}
                    variant="secondary"
                    size="small"
                    isDisabled={isOffline}
                    onPress={openConfirmation}
                />
            )}
            <ConfirmationSheet
                isOpen={isConfirming}
                title={t('disconnectTitle', { store })}
                message={t('disconnectMessage', { store })}
                confirmLabel={t('disconnectConfirm')}
                isPending={disconnect.isPending}
                error={disconnect.error}
                onConfirm={() => disconnect.mutate(undefined, { onSuccess: closeConfirmation })}
                onClose={closeConfirmation}
            />
        </>
    );
}
