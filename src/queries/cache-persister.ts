import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Scan } from '@/api/types';
import type { RecordStore } from '@/stores/record-store';

import { indexScans, replaceItems, sortScans, type ScanList } from './scan-list';

const CACHE_PREFIX = 'cache/';
const QUERY_PREFIX = `${CACHE_PREFIX}query/`;
const SCAN_LIST_PREFIX = `${CACHE_PREFIX}scanList/`;

/** First key elements of the queries that are stored as one record each. */
const SINGLE_RECORD_QUERIES: unknown[] = ['user', 'tags', 'samples'];
const SCAN_LIST_QUERY = 'scans';
const EMPTY_LIST: ScanList = { items: [], revisions: {} };

interface QueryRecord {
    queryKey: QueryKey;
    data: unknown;
}

interface ScanListRecord {
    queryKey: QueryKey;
    /** Absent during a save, so that an interrupted one has all scans downloaded again. */
    revisions?: ScanList['revisions'];
}

function getScanPrefix(queryKey: QueryKey): string {
    return `${CACHE_PREFIX}${queryKey.join('/')}/`;
}

/**
 * Writes query data to storage as it changes, with no expiry. Each scan is a record of its own,
 * so a change to one scan does not rewrite the list.
 */
export class CachePersister {
    private readonly savedLists = new Map<string, ScanList>();

    constructor(
        private readonly queryClient: QueryClient,
        private readonly records: RecordStore,
        /** Called for scans that leave a list, whichever phone deleted them. */
        private readonly onScansRemoved: (scanIds: string[]) => void,
    ) {}

    /** Fills the query cache from storage, marked as stale, and then follows its changes. */
    start(): void {
        for (const name of [...SINGLE_RECORD_QUERIES, SCAN_LIST_QUERY]) {
            this.queryClient.setQueryDefaults([name], {
                ...this.queryClient.getQueryDefaults([name]),
                gcTime: Infinity,
            });
        }
        this.restoreQueries();
        this.queryClient.getQueryCache().subscribe((event) => {
            if (event.type === 'updated' && event.action.type === 'success') {
                this.saveQuery(event.query.queryKey);
            }
        });
    }

    eraseCache(): void {
        this.queryClient.clear();
        this.savedLists.clear();
        this.records.deleteRecords(CACHE_PREFIX);
    }

    private restoreQueries(): void {
        for (const { queryKey, data } of this.records.readRecords<QueryRecord>(QUERY_PREFIX)) {
            this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
        }
        const listRecords = this.records.readRecords<ScanListRecord>(SCAN_LIST_PREFIX);
        for (const { queryKey, revisions } of listRecords) {
            const scanPrefix = getScanPrefix(queryKey);
            const items = sortScans(this.records.readRecords<Scan>(scanPrefix));
            const list = revisions ? { items, revisions } : replaceItems(EMPTY_LIST, items);
            this.savedLists.set(scanPrefix, list);
            this.queryClient.setQueryData(queryKey, list, { updatedAt: 0 });
        }
    }

    private saveQuery(queryKey: QueryKey): void {
        if (queryKey[0] === SCAN_LIST_QUERY) {
            this.saveScanList(queryKey);
        } else if (SINGLE_RECORD_QUERIES.includes(queryKey[0])) {
            const record: QueryRecord = { queryKey, data: this.queryClient.getQueryData(queryKey) };
            this.records.writeRecord(QUERY_PREFIX + queryKey.join('/'), record);
        }
    }

    private saveScanList(queryKey: QueryKey): void {
        const scanPrefix = getScanPrefix(queryKey);
        const list = this.queryClient.getQueryData<ScanList>(queryKey);
        const savedList = this.savedLists.get(scanPrefix);
        if (!list || list === savedList) {
            return;
        }
        const listKey = `${SCAN_LIST_PREFIX}${queryKey[1]}`;
        this.records.writeRecord(listKey, { queryKey } satisfies ScanListRecord);
        const remainingScans = indexScans(savedList?.items);
        for (const scan of list.items) {
            if (remainingScans.get(scan.id) !== scan) {
                this.records.writeRecord(scanPrefix + scan.id, scan);
            }
            remainingScans.delete(scan.id);
        }
        remainingScans.forEach((scan) => this.records.deleteRecord(scanPrefix + scan.id));
        if (remainingScans.size > 0) {
            this.onScansRemoved([...remainingScans.keys()]);
        }
        const record: ScanListRecord = { queryKey, revisions: list.revisions };
        this.records.writeRecord(listKey, record);
        this.savedLists.set(scanPrefix, list);
    }
}
