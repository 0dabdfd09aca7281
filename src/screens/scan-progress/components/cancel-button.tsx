import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ScanDeletionSheet } from '@/components/overlays/scan-deletion-sheet';
import type { ScanDeletion } from '@/hooks/use-scan-deletion';
import { useIsOffline } from '@/session/hooks';

import type { ScanSource } from './step-list';

interface CancelButtonProps {
    source: ScanSource;
    deletion: ScanDeletion;
}

export const CancelButton = memo(function CancelButton({
    source,
    deletion,
}: CancelButtonProps): ReactNode {
    const { t } = useTranslation('capture');
    const isOffline = useIsOffline();
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Button
                label={t(`sources.${source}.cancel`)}
                variant="text"
                size="small"
                isDisabled={isOffline}
                onPress={() => setIsConfirming(true)}
            />
            <ScanDeletionSheet
                deletion={deletion}
                isOpen={isConfirming}
                title={t(`sources.${source}.cancelTitle`)}
                message={t(`sources.${source}.cancelMessage`)}
                confirmLabel={t('cancellation.confirm')}
                cancelLabel={t('cancellation.dismiss')}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
});
