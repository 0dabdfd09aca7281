import { replaceEqualDeep } from '@tanstack/react-query';

import type { Scan } from '@/api/types';

import {
    hasRecomputingScan,
    indexScans,
    keepAnnotations,
    listChangedIds,
    replaceItems,
    selectReadyScans,
    sortScans,
    type ScanList,
} from './scan-list';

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
    return replaceItems(fetchedList, items);
}

/**
 * A three-way merge. A scan that differs between baseList and cachedList was added, changed or
 * deleted during the download, so fetchedList can be out of date for it. Equal scans keep their
 * identity, which avoids a render of their rows and a write of their records.
 */
function mergeScanLists(baseList: ScanList, cachedList: ScanList, fetchedList: ScanList): ScanList {
    const cachedScans = indexScans(cachedList.items);
    const items = fetchedList.items.map((scan) => replaceEqualDeep(cachedScans.get(scan.id), scan));
    const mergedScans = indexScans(items);
    for (const scanId of listChangedIds(baseList.items, cachedList.items)) {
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
    const { revisions } = fetchedList;
    return replaceItems({ items, revisions }, sortScans(mergedScans.values()));
}

/**
 * A query result whose merge is deferred to the moment it is stored. TanStack Query stores a
 * result several microtasks after queryFn returns, and another response can write in between.
 */
export class UnmergedScanList implements ScanList {
    constructor(
        readonly items: Scan[],
        readonly revisions: ScanList['revisions'],
        private readonly baseList: ScanList,
        private readonly getCachedList: () => ScanList | undefined,
    ) {}

    mergeWithCache(): ScanList {
        const cachedList = this.getCachedList() ?? this.baseList;
        return this.items === this.baseList.items
            ? cachedList
            : mergeScanLists(this.baseList, cachedList, deferRecomputedScans(cachedList, this));
    }
}
