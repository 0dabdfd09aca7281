import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

interface ConfirmedMutation {
    openSheet(): void;
    sheetProps: {
        isOpen: boolean;
        isPending: boolean;
        error: Error | null;
        onConfirm(): void;
        onClose(): void;
    };
}

/** Runs mutation from a ConfirmationSheet, which shows its error and closes on success. */
export function useConfirmedMutation(
    mutation: UseMutationResult<void, Error, void>,
): ConfirmedMutation {
    const [isOpen, setIsOpen] = useState(false);

    function openSheet(): void {
        mutation.reset();
        setIsOpen(true);
    }

    function closeSheet(): void {
        setIsOpen(false);
    }

    return {
        openSheet,
        sheetProps: {
            isOpen,
            isPending: mutation.isPending,
            error: mutation.error,
            onConfirm: () => mutation.mutate(undefined, { onSuccess: closeSheet }),
            onClose: closeSheet,
        },
    };
}
