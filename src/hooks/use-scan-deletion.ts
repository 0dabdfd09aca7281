import { useDeleteScan } from '@/queries/scan-actions';

import { useNavigateBackOnSuccess } from './use-navigate-back';

export interface ScanDeletion {
    deleteScan(): void;
    /** Stays true after success, so that the closing screen does not report a missing scan. */
    isDeleting: boolean;
    error: unknown;
    clearError(): void;
}

/** Deletes a scan, then leaves its screen. The caller must stay mounted when the scan is gone. */
export function useScanDeletion(scanId: string): ScanDeletion {
    const { mutate, isPending, isSuccess, error, reset } = useDeleteScan();

    useNavigateBackOnSuccess(isSuccess);

    function clearError(): void {
        if (error) {
            reset();
        }
    }

    return {
        deleteScan: () => mutate(scanId),
        isDeleting: isPending || isSuccess,
        error,
        clearError,
    };
}
