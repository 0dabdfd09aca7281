import {
    skipToken,
    useQueries,
    useQuery,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';

import { isUnfinishedScan } from '@/api/scan-state';
import type { Scan } from '@/api/types';
import type { Account } from '@/session/account';
import { useAccount } from '@/session/context';

import type { ScanProgress } from './account-cache';
import { queryKeys } from './keys';
import { getAccountScansOptions } from './options';
import type { ScanList } from './scan-list';
import { useRefetchOnEvent } from './server-events';

const POLL_INTERVAL_MS = 3000;

function isChanging(scan: Scan): boolean {
    return isUnfinishedScan(scan) || scan.isRecomputing;
}

function getProgressOptions(
    account: Account | null,
    scanId: string | null,
): UseQueryOptions<ScanProgress | null> {
    return {
        queryKey: queryKeys.scanProgress(scanId),
        queryFn: account && scanId ? () => account.cache.fetchScanProgress(scanId) : skipToken,
        staleTime: 0,
        refetchInterval: ({ state: { data } }) => {
            const isFinished = data === null || (data && !isChanging(data.scan));
            return isFinished ? false : POLL_INTERVAL_MS;
        },
    };
}

/** Polls scanId until it is ready or failed. data is null once the scan is deleted. */
export function useScanProgress(scanId: string | null): UseQueryResult<ScanProgress | null> {
    return useQuery(getProgressOptions(useAccount(), scanId));
}

/** The server recomputes newest first, so the oldest recomputing scan is the last to finish. */
function selectPolledScans({ items }: ScanList): Scan[] {
    const recomputingScans = items.filter((scan) => scan.isRecomputing);
    return [...items.filter(isUnfinishedScan), ...recomputingScans.slice(-1)];
}

/** Follows unfinished and recomputing scans, whichever screen is open. */
export function useScanPolling(account: Account): void {
    const options = getAccountScansOptions(account);
    const { data: scans = [] } = useQuery({ ...options, select: selectPolledScans });
    useQueries({
        queries: scans.map((scan) => ({
            ...getProgressOptions(account, scan.id),
            notifyOnChangeProps: [],
        })),
    });
    useRefetchOnEvent('scan_changed', queryKeys.allScanProgress(), scans.some(isUnfinishedScan));
}
