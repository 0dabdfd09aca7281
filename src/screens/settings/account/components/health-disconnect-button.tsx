import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { Text } from '@/components/primitives/text';
import { useHealthStoreName } from '@/hooks/use-health-store-name';
import { useHealthConnection } from '@/queries/health';
import { useUser } from '@/queries/profile';
import { useIsOffline } from '@/session/hooks';

import { useConfirmedMutation } from '../../use-confirmed-mutation';

/** Shows whenever the account is connected, whatever this phone's permissions are. */
export function HealthDisconnectButton(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'health' });
    const storeName = useHealthStoreName();
    const { status, disconnect } = useHealthConnection();
    const isConnected = useUser().data?.healthConnected;
    const isOffline = useIsOffline();
    const { openSheet, sheetProps } = useConfirmedMutation(disconnect);

    return (
        <>
            {isConnected && status === 'unavailable' && (
                <Text variant="caption" color="secondaryText">
                    {t('connectedElsewhere')}
                </Text>
            )}
            {isConnected && (
                <Button
                    label={t('disconnect')}
                    variant="secondary"
                    size="small"
                    isDisabled={isOffline}
                    onPress={openSheet}
                />
            )}
            <ConfirmationSheet
                title={t('disconnectTitle', { storeName })}
                message={t('disconnectMessage', { storeName })}
                confirmLabel={t('disconnectConfirm')}
                {...sheetProps}
            />
        </>
    );
}
