import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ReadyScan, Scan } from '@/api/types';
import { useAccount, useSession, useSessionState } from '@/session/context';
import { applyEdits } from '@/sync/edit-queue';

import { getAccountScansOptions, getSampleScansOptions } from './options';
import { useProfile } from './profile';
import { usePendingEdits } from './scan-edits';
import { selectReadyScans, type ScanList } from './scan-list';

/** Selects from the scans of the person shown. A shallowly equal selection causes no render. */
function useScanSelection<Selection>(
    select: (list: ScanList) => Selection,
): UseQueryResult<Selection> {
    const { publicHttp } = useSession();
    const account = useAccount();
    const sample = useSessionState((state) => state.sample);
    const options = sample
        ? getSampleScansOptions(publicHttp, sample.id)
        : getAccountScansOptions(account);
    return useQuery({ ...options, select });
}

/**
 * Every scan, newest first, with pending tag edits. A pending note is only in useScan, so that
 * a keystroke does not render the lists.
 */
export function useScans(): UseQueryResult<Scan[]> {
    const edits = usePendingEdits((edit) => edit.field === 'tags');
    return useScanSelection(
        useCallback((list) => list.items.map((scan) => applyEdits(scan, edits)), [edits]),
    );
}

export function useReadyScans(): UseQueryResult<ReadyScan[]> {
    return useScanSelection(selectReadyScans);
}

/** One scan with its pending edits. data is null if there is no such scan. */
export function useScan(scanId: string): UseQueryResult<Scan | null> {
    const edits = usePendingEdits((edit) => edit.scanId === scanId);
    const selectScan = useCallback(
        (list: ScanList) => {
            const scan = list.items.find(({ id }) => id === scanId);
            return scan ? applyEdits(scan, edits) : null;
        },
        [scanId, edits],
    );
    return useScanSelection(selectScan);
}

/** Until the user is refetched after a deletion, this applies the server's rule: the oldest scan. */
export function useBaselineScan(): ReadyScan | undefined {
    const baselineScanId = useProfile()?.baselineScanId;
    const selectBaseline = useCallback(
        (list: ScanList) => {
            const readyScans = selectReadyScans(list);
            return readyScans.find(({ id }) => id === baselineScanId) ?? readyScans.at(-1);
        },
        [baselineScanId],
    );
    return useScanSelection(selectBaseline).data;
}
