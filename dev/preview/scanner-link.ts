import { type NearbyScanner, ScannerLinkError } from '@/services/scanner-link';

import { SimulatorLink } from '../simulator-link';

const ERROR_CODE_KEY = 'scannerLink.errorCode';
const RADIO_ERROR_CODES = ['permissionDenied', 'bluetoothOff', 'bluetoothUnsupported'] as const;

/** Adds the radio's errors to the simulator: set `scannerLink.errorCode` in localStorage. */
export class PreviewScannerLink extends SimulatorLink {
    override async scanDevices(
        onScanner: (scanner: NearbyScanner) => void,
        signal: AbortSignal,
    ): Promise<void> {
        const storedCode = localStorage.getItem(ERROR_CODE_KEY);
        const errorCode = RADIO_ERROR_CODES.find((code) => code === storedCode);
        if (errorCode) {
            throw new ScannerLinkError(errorCode, `${ERROR_CODE_KEY} is ${errorCode}`);
        }
        return super.scanDevices(onScanner, signal);
    }
}
