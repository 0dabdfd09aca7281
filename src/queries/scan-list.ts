import { replaceEqualDeep } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { isReadyScan } from '@/api/scan-state';
import type { ReadyScan, Scan, ScanPage, ScanRevision } from '@/api/types';

/** The server's maximum. */
const PAGE_SIZE = 500;

export interface ScanList {
    /** Every scan of one owner, newest first. */
    items: Scan[];
    /** The server's revision of items, or null if items has changed since its download. */
    revision: string | null;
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

export async function fetchAllScans(http: AxiosInstance, path: string): Promise<Scan[]> {
    async function fetchPage(cursor?: string): Promise<ScanPage> {
        return (await http.get<ScanPage>(path, { params: { limit: PAGE_SIZE, cursor } })).data;
    }
    let page = await fetchPage();
    const scans = [...page.items];
    while (page.nextCursor !== null) {
        page = await fetchPage(page.nextCursor);
        scans.push(...page.items);
    }
    // A scan whose date is corrected between two requests can be on both pages.
    return sortScans(indexScans(scans).values());
}

/**
 * A three-way merge. A scan that differs between baseList and cachedList was added, changed or
 * deleted during the download, so fetchedList can be out of date for it. Equal scans keep their
 * identity, which avoids a render of their rows and a write of their records.
 */
function mergeScanLists(baseList: ScanList, cachedList: ScanList, fetchedList: ScanList): ScanList {
    const baseScans = indexScans(baseList.items);
    const cachedScans = indexScans(cachedList.items);
    const mergedScans = indexScans(
        fetchedList.items.map((scan) => replaceEqualDeep(cachedScans.get(scan.id), scan)),
    );
    const changedIds = [...new Set([...baseScans.keys(), ...cachedScans.keys()])].filter(
        (scanId) => baseScans.get(scanId) !== cachedScans.get(scanId),
    );
    for (const scanId of changedIds) {
        const cachedScan = cachedScans.get(scanId);
        const fetchedScan = mergedScans.get(scanId);
        if (!cachedScan) {
            mergedScans.delete(scanId);
        } else if (fetchedScan && fetchedScan.metricsVersion > cachedScan.metricsVersion) {
            mergedScans.set(scanId, keepAnnotations(fetchedScan, cachedScan));
        } else {
            mergedScans.set(scanId, cachedScan);
        }
    }
    return {
        items: sortScans(mergedScans.values()),
        revision: changedIds.length === 0 ? fetchedList.revision : null,
    };
}

export function hasRecomputingScan(list: ScanList): boolean {
    return list.items.some((scan) => scan.isRecomputing);
}

/**
 * Keeps the cached values until the server has recomputed every scan. A mix of earlier and
 * corrected values would show as a change in the body.
 */
function deferRecomputedScans(cachedList: ScanList, fetchedList: ScanList): ScanList {
    if (!hasRecomputingScan(fetchedList)) {
        return fetchedList;
    }
    const cachedScans = indexScans(selectReadyScans(cachedList));
    const items = fetchedList.items.map((scan) => {
        const cachedScan = cachedScans.get(scan.id);
        const isRecomputed = cachedScan && scan.metricsVersion > cachedScan.metricsVersion;
        return isRecomputed ? { ...cachedScan, isRecomputing: true } : scan;
    });
    return { items, revision: null };
}

/**
 * A query result whose merge is deferred to the moment it is stored. TanStack Query stores a
 * result several microtasks after queryFn returns, and another response can write in between.
 */
export class UnmergedScanList implements ScanList {
    constructor(
        readonly items: Scan[],
        readonly revision: string,
        private readonly baseList: ScanList,
        private readonly getCachedList: () => ScanList | undefined,
    ) {}

    mergeWithCache(): ScanList {
        const cachedList = this.getCachedList() ?? this.baseList;
        return this.revision === this.baseList.revision
            ? cachedList
            : mergeScanLists(this.baseList, cachedList, deferRecomputedScans(cachedList, this));
    }
}

/** Fetches the account's scans. An unchanged list costs one small request. */
export async function fetchScanList(
    http: AxiosInstance,
    getCachedList: () => ScanList | undefined,
): Promise<ScanList> {
    const baseList = getCachedList();
    const { revision } = (await http.get<ScanRevision>('/scans/revision')).data;
    const items =
        revision === baseList?.revision ? baseList.items : await fetchAllScans(http, '/scans');
    return baseList
        ? new UnmergedScanList(items, revision, baseList, getCachedList)
        : { items, revision };
}

export function selectReadyScans(list: ScanList): ReadyScan[] {
    return list.items.filter(isReadyScan);
}
