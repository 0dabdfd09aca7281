import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { useNavigateBack } from '@/hooks/use-navigate-back';
import type { ImportUpload } from '@/sync/import-uploader';

import { getUploadProgress } from '../progress';
import { ProgressLayout } from './progress-layout';

interface RunningUploadProps {
    upload: ImportUpload;
    abortUpload(): void;
}

/** An import whose file is still on its way to the server. */
export function RunningUpload({ upload, abortUpload }: RunningUploadProps): ReactNode {
    const { t } = useTranslation('capture');
    const navigateBack = useNavigateBack();
    const [isConfirming, setIsConfirming] = useState(false);
    const { input, progress, startedAtMs } = upload;

    function cancelImport(): void {
        navigateBack();
        abortUpload();
    }

    return (
        <>
            <ProgressLayout
                source="import"
                getProgress={(timeMs) =>
                    getUploadProgress(progress, timeMs - startedAtMs, input.file.sizeBytes)
                }
                weightKg={input.weightKg}
                onCancel={() => setIsConfirming(true)}
            />
            <ConfirmationSheet
                isOpen={isConfirming}
                title={t('sources.import.cancelTitle')}
                message={t('sources.import.cancelMessage')}
                confirmLabel={t('cancellation.confirm')}
                cancelLabel={t('cancellation.dismiss')}
                onConfirm={cancelImport}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
