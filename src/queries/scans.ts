import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import type { ListedScan, ReadyScan, Scan } from '@/api/types';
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

function areEqualExceptNotes(firstScans: Scan[], secondScans: Scan[]): boolean {
    return (
        firstScans.length === secondScans.length &&
        firstScans.every(
            (scan, index) =>
                scan === secondScans[index] ||
                shallow({ ...secondScans[index], note: scan.note }, scan),
        )
    );
}

/**
 * Keeps its selection while only notes change. A note is saved at each pause in typing, which
 * would otherwise render every mounted screen.
 */
function useSelectionIgnoringNotes<Selection>(
    select: (list: ScanList) => Selection,
): UseQueryResult<Selection> {
    const listRef = useRef<ScanList>(null);
    return useScanSelection(
        useCallback(
            (list) => {
                if (!listRef.current || !areEqualExceptNotes(listRef.current.items, list.items)) {
                    listRef.current = list;
                }
                return select(listRef.current);
            },
            [select],
        ),
    );
}

/** Every scan, newest first, with pending tag edits. */
export function useScans(): UseQueryResult<ListedScan[]> {
    const edits = usePendingEdits((edit) => edit.field === 'tags');
    return useSelectionIgnoringNotes(
        useCallback((list) => list.items.map((scan) => applyEdits(scan, edits)), [edits]),
    );
}

export function useReadyScans(): UseQueryResult<ReadyScan[]> {
    return useSelectionIgnoringNotes(selectReadyScans);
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
    return useSelectionIgnoringNotes(selectBaseline).data;
}
