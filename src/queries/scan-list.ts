import { isReadyScan } from '@/api/scan-state';
import type { ReadyScan, Scan } from '@/api/types';

/** The length of the keys of the server's revisionsByIdPrefix. */
const ID_PREFIX_LENGTH = 2;

export interface ScanList {
    /** Every scan of one owner, newest first. */
    items: Scan[];
    /** The server's revision of items by id prefix; null where items differs from the download. */
    revisions: Record<string, string | null>;
}

export function getIdPrefix(scanId: string): string {
    return scanId.slice(0, ID_PREFIX_LENGTH);
}

function compareNewestFirst(first: Scan, second: Scan): number {
    if (first.capturedAt === second.capturedAt) {
        return first.id < second.id ? 1 : -1;
    }
    return first.capturedAt < second.capturedAt ? 1 : -1;
}

export function sortScans(scans: Iterable<Scan>): Scan[] {
    return [...scans].sort(compareNewestFirst);
}

export function indexScans(scans: Scan[] = []): Map<string, Scan> {
    return new Map(scans.map((scan) => [scan.id, scan]));
}

/** Takes the annotations from cachedScan, because scan can predate an acknowledged edit. */
export function keepAnnotations(scan: Scan, cachedScan: Scan | undefined): Scan {
    return cachedScan ? { ...scan, note: cachedScan.note, tags: cachedScan.tags } : scan;
}

/** Returns the ids of the scans that were added, removed or replaced by another object. */
export function listChangedIds(earlierScans: Scan[], laterScans: Scan[]): string[] {
    const earlierScansById = indexScans(earlierScans);
    const laterScansById = indexScans(laterScans);
    return [...new Set([...earlierScansById.keys(), ...laterScansById.keys()])].filter(
        (scanId) => earlierScansById.get(scanId) !== laterScansById.get(scanId),
    );
}

/**
 * Clears the revisions of the changed scans, so that the next refetch downloads them. The server's
 * revision alone would not always cause that: adding and then deleting a scan restores its value.
 */
export function replaceItems(list: ScanList, items: Scan[]): ScanList {
    const revisions = { ...list.revisions };
    for (const scanId of listChangedIds(list.items, items)) {
        revisions[getIdPrefix(scanId)] = null;
    }
    return { items, revisions };
}

export function hasRecomputingScan(list: ScanList): boolean {
    return list.items.some((scan) => scan.isRecomputing);
}

export function selectReadyScans(list: ScanList): (Scan & ReadyScan)[] {
    return list.items.filter(isReadyScan);
}
