import { ScannerLinkError, type ScannerLinkErrorCode } from '@/services/scanner-link';

/** Returns the code of a ScannerLink rejection, and rethrows any other error. */
export function getLinkErrorCode(error: unknown): ScannerLinkErrorCode {
    if (error instanceof ScannerLinkError) {
        return error.code;
    }
    throw error;
}
