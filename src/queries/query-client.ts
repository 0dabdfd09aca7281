import { QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { UnmergedScanList } from './scan-merge';

const STALE_TIME_MS = 60_000;

/**
 * Structural sharing for a scan list and its selections. The library's default compares by
 * index, so one new scan would replace every scan object after it.
 */
function reconcileScanData(previous: unknown, next: unknown): unknown {
    if (next instanceof UnmergedScanList) {
        return next.mergeWithCache();
    }
    return shallow(previous, next) ? previous : next;
}

/** Requests fail at once while offline; refetchAfterOutage repeats them. */
export function createQueryClient(): QueryClient {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
            mutations: { networkMode: 'always' },
        },
    });
    queryClient.setQueryDefaults(['scans'], { structuralSharing: reconcileScanData });
    return queryClient;
}

/** Includes fresh queries, because a request whose response was lost can have changed them. */
export async function refetchAfterOutage(queryClient: QueryClient): Promise<void> {
    await queryClient.invalidateQueries({
        predicate: ({ queryKey, state }) => queryKey[0] !== 'scanFile' || state.status === 'error',
    });
}
