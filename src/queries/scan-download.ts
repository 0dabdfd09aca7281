import type { AxiosInstance } from 'axios';
import { shallow } from 'zustand/shallow';

import type { Scan, ScanPage, ScanRevision } from '@/api/types';

import { getIdPrefix, indexScans, sortScans, type ScanList } from './scan-list';
import { UnmergedScanList } from './scan-merge';

/** The server's maximum. */
const PAGE_SIZE = 500;

export async function fetchAllPages(
    http: AxiosInstance,
    path: string,
    idPrefixes?: string[],
): Promise<Scan[]> {
    async function fetchPage(cursor?: string): Promise<ScanPage> {
        const params = { limit: PAGE_SIZE, cursor, idPrefixes: idPrefixes?.join(',') };
        return (await http.get<ScanPage>(path, { params })).data;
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

/** Returns every scan, in any order. Downloads only the id prefixes whose revision differs. */
async function fetchUpdatedScans(
    http: AxiosInstance,
    baseList: ScanList,
    revisions: ScanRevision['revisionsByIdPrefix'],
): Promise<Scan[]> {
    const isCurrent = (idPrefix: string): boolean =>
        idPrefix in revisions && revisions[idPrefix] === baseList.revisions[idPrefix];
    const currentScans = baseList.items.filter((scan) => isCurrent(getIdPrefix(scan.id)));
    const staleIdPrefixes = Object.keys(revisions).filter((idPrefix) => !isCurrent(idPrefix));
    return staleIdPrefixes.length === 0
        ? currentScans
        : [...currentScans, ...(await fetchAllPages(http, '/scans', staleIdPrefixes))];
}

/**
 * Fetches the account's scans. The revisions are read first, so a write during the download
 * leaves its revision out of date, and the next refetch downloads it.
 */
export async function fetchScanList(
    http: AxiosInstance,
    getCachedList: () => ScanList | undefined,
): Promise<ScanList> {
    const baseList = getCachedList();
    const revisions = (await http.get<ScanRevision>('/scans/revision')).data.revisionsByIdPrefix;
    if (!baseList) {
        return { items: await fetchAllPages(http, '/scans'), revisions };
    }
    const items = shallow(baseList.revisions, revisions)
        ? baseList.items
        : await fetchUpdatedScans(http, baseList, revisions);
    return new UnmergedScanList(items, revisions, baseList, getCachedList);
}
