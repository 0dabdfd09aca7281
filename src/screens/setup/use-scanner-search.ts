import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import type { NearbyScanner, ScannerLinkErrorCode } from '@/services/scanner-link';

import { getLinkErrorCode } from './link-errors';

const SEARCH_TIMEOUT_MS = 15_000;
const STRONG_SIGNAL_DBM = -60;
const FAIR_SIGNAL_DBM = -75;

export type SignalLevel = 'weak' | 'fair' | 'strong';

export interface ListedScanner extends Pick<NearbyScanner, 'id' | 'name'> {
    signalLevel: SignalLevel;
}

interface ScannerSearch {
    /** In order of discovery, so that a row does not move under the user's finger. */
    scanners: ListedScanner[];
    /** The search continues after the timeout. */
    hasTimedOut: boolean;
    errorCode: ScannerLinkErrorCode | null;
}

function getSignalLevel(rssiDbm: number): SignalLevel {
    if (rssiDbm >= STRONG_SIGNAL_DBM) {
        return 'strong';
    }
    return rssiDbm >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}

/** Returns the same array when no row changes: a scanner advertises many times a second. */
function mergeAdvertisement(
    scanners: ListedScanner[],
    { id, name, rssiDbm }: NearbyScanner,
): ListedScanner[] {
    const previous = scanners.find((scanner) => scanner.id === id);
    const updated = {
        id,
        name: name ?? previous?.name ?? null,
        signalLevel: getSignalLevel(rssiDbm),
    };
    if (!previous) {
        return [...scanners, updated];
    }
    if (previous.name === updated.name && previous.signalLevel === updated.signalLevel) {
        return scanners;
    }
    return scanners.map((scanner) => (scanner === previous ? updated : scanner));
}

/** Searches for scanners while mounted. */
export function useScannerSearch(): ScannerSearch {
    const { scannerLink } = useServices();
    const [scanners, setScanners] = useState<ListedScanner[]>([]);
    const [hasTimedOut, setHasTimedOut] = useState(false);
    const [errorCode, setErrorCode] = useState<ScannerLinkErrorCode | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        const timeoutId = setTimeout(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
        scannerLink
            .scanDevices(
                (scanner) => setScanners((current) => mergeAdvertisement(current, scanner)),
                controller.signal,
            )
            .catch((error: unknown) => setErrorCode(getLinkErrorCode(error)));
        return () => {
            clearTimeout(timeoutId);
            controller.abort();
        };
    }, [scannerLink]);

    return { scanners, hasTimedOut, errorCode };
}
