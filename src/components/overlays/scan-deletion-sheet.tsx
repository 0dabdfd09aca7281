import type { ReactNode } from 'react';

import type { ScanDeletion } from '@/hooks/use-scan-deletion';

import { ConfirmationSheet } from './confirmation-sheet';

interface ScanDeletionSheetProps {
    deletion: ScanDeletion;
    isOpen: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    onClose(): void;
}

export function ScanDeletionSheet({
    deletion,
    onClose,
    ...props
}: ScanDeletionSheetProps): ReactNode {
    function closeSheet(): void {
        deletion.clearError();
        onClose();
    }

    return (
        <ConfirmationSheet
            isPending={deletion.isDeleting}
            error={deletion.error}
            onConfirm={deletion.deleteScan}
            onClose={closeSheet}
            {...props}
        />
    );
}
