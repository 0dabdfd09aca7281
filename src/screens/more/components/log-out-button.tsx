import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { useUnsentEditCount } from '@/queries/scan-edits';
import { useLogOut } from '@/session/hooks';

export function LogOutButton(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'logOut' });
    const logOut = useLogOut();
    const unsentEditCount = useUnsentEditCount();
    const [isConfirming, setIsConfirming] = useState(false);
    const hasUnsentEdits = unsentEditCount > 0;
    return (
        <>
            <Button label={t('action')} variant="secondary" onPress={() => setIsConfirming(true)} />
            <ConfirmationSheet
                isOpen={isConfirming}
                title={t('title')}
                message={
                    hasUnsentEdits ? t('unsentMessage', { count: unsentEditCount }) : t('message')
                }
                confirmLabel={t(hasUnsentEdits ? 'unsentConfirm' : 'confirm')}
                confirmVariant={hasUnsentEdits ? 'destructive' : 'primary'}
                cancelLabel={t('cancel')}
                isPending={logOut.isPending}
                error={logOut.error}
                onConfirm={logOut.mutate}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
