import type { ListedScan, ReadyScan } from './types';

/** The time from the end of a capture after which its result is reported as slow. */
export const SLOW_RESULT_MS = 5 * 60_000;

/** The server sets every metric in the transaction that makes a scan ready. */
export function isReadyScan<Item extends ListedScan>(scan: Item): scan is Item & ReadyScan {
    return scan.state === 'ready';
}

export function isUnfinishedScan(scan: ListedScan): boolean {
    return scan.state !== 'ready' && scan.state !== 'failed';
}

export function isImportedScan(scan: ListedScan): boolean {
    return scan.scannerId === null && !scan.isSample;
}
