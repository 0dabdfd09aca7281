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
    isDisabled: boolean;
}

export const CancelButton = memo(function CancelButton({
    source,
    deletion,
    isDisabled,
}: CancelButtonProps): ReactNode {
    const { t } = useTranslation('capture');
    const isOfflineUpload = useIsOffline() && source === 'import';
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Button
                label={t(`sources.${source}.cancel`)}
                variant="text"
                size="small"
                isDisabled={isDisabled}
                onPress={() => setIsConfirming(true)}
            />
            <ScanDeletionSheet
                deletion={deletion}
                isOpen={isConfirming}
                title={t(`sources.${source}.cancelTitle`)}
                message={t(
                    isOfflineUpload
                        ? 'cancellation.offlineUpload'
                        : `sources.${source}.cancelMessage`,
                )}
                confirmLabel={t('cancellation.confirm')}
                cancelLabel={t('cancellation.dismiss')}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
});
