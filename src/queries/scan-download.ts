import type { AxiosInstance } from 'axios';
import { shallow } from 'zustand/shallow';

import type { Scan, ScanPage, ScanRevision } from '@/api/types';

import { getIdPrefix, indexScans, sortScans, type ScanList } from './scan-list';
import { UnmergedScanList } from './scan-merge';

/** The server's maximum. */
const PAGE_SIZE = 500;

type Revisions = ScanRevision['revisionsByIdPrefix'];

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
    revisions: Revisions,
): Promise<Scan[]> {
    const isCurrent = (idPrefix: string): boolean =>
        idPrefix in revisions && revisions[idPrefix] === baseList.revisions[idPrefix];
    const currentScans = baseList.items.filter((scan) => isCurrent(getIdPrefix(scan.id)));
    const staleIdPrefixes = Object.keys(revisions).filter((idPrefix) => !isCurrent(idPrefix));
    return staleIdPrefixes.length === 0
        ? currentScans
        : [...currentScans, ...(await fetchAllPages(http, '/scans', staleIdPrefixes))];
}

async function fetchRevisions(http: AxiosInstance): Promise<Revisions> {
    return (await http.get<ScanRevision>('/scans/revision')).data.revisionsByIdPrefix;
}

/** Clears each revision that changed during a download, whose scans can match neither value. */
function confirmRevisions(earlier: Revisions, later: Revisions): ScanList['revisions'] {
    return Object.fromEntries(
        Object.keys({ ...earlier, ...later }).map((idPrefix) => [
            idPrefix,
            earlier[idPrefix] === later[idPrefix] ? (later[idPrefix] ?? null) : null,
        ]),
    );
}

/** Fetches the account's scans. An unchanged list costs one small request. */
export async function fetchScanList(
    http: AxiosInstance,
    getCachedList: () => ScanList | undefined,
): Promise<ScanList> {
    const baseList = getCachedList();
    const initialRevisions = await fetchRevisions(http);
    if (baseList && shallow(baseList.revisions, initialRevisions)) {
        return new UnmergedScanList(baseList.items, initialRevisions, baseList, getCachedList);
    }
    const items = baseList
        ? await fetchUpdatedScans(http, baseList, initialRevisions)
        : await fetchAllPages(http, '/scans');
    const revisions = confirmRevisions(initialRevisions, await fetchRevisions(http));
    return baseList
        ? new UnmergedScanList(items, revisions, baseList, getCachedList)
        : { items, revisions };
}
