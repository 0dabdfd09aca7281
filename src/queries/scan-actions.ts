import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { hasErrorCode } from '@/api/errors';
import { getOptionalData } from '@/api/requests';
import type { CaptureRequest, Scan, ScanPatch, User } from '@/api/types';
import { getCaptureInstant } from '@/helpers/dates';
import { useSession } from '@/session/context';
import type { Session } from '@/session/session';

interface ImportCorrection {
    scanId: string;
    weightKg?: number;
    localDate?: string;
}

/** Returns an onError callback that refetches the list when another phone deleted the scan. */
function createNotFoundHandler(session: Session): (error: Error) => void {
    return (error) => {
        if (hasErrorCode(error, 'not_found')) {
            void session.getAccount().cache.invalidateQuery('scans');
        }
    };
}

export function useStartScan(): UseMutationResult<Scan, Error, void> {
    const session = useSession();
    // The id is kept until acknowledged, so a repeat after a lost response finds the same scan.
    const scanIdRef = useRef<string | null>(null);
    return useMutation({
        mutationFn: async () => {
            const { http, cache } = session.getAccount();
            const { device } = session.services;
            scanIdRef.current ??= device.createUuid();
            const request: CaptureRequest = {
                id: scanIdRef.current,
                timeZone: device.getRegion().timeZone,
            };
            const { data: scan } = await http.post<Scan>('/scans', request);
            scanIdRef.current = null;
            cache.saveScan(scan);
            return scan;
        },
    });
}

export function useRetryScan(): UseMutationResult<Scan, Error, string> {
    const session = useSession();
    return useMutation({
        mutationFn: async (scanId) => {
            const { http, cache } = session.getAccount();
            const { data: scan } = await http.post<Scan>(`/scans/${scanId}/retry`);
            cache.saveScan(scan);
            return scan;
        },
        onError: createNotFoundHandler(session),
    });
}

/** Deleting an unfinished scan cancels it. A scan that is already deleted counts as success. */
export function useDeleteScan(): UseMutationResult<void, Error, string> {
    const session = useSession();
    return useMutation({
        mutationFn: async (scanId) => {
            const { http, cache, editQueue } = session.getAccount();
            await getOptionalData(http.delete(`/scans/${scanId}`), 'not_found');
            editQueue.removeScanEdits(scanId);
            if (cache.getUser()?.baselineScanId === scanId) {
                await cache.invalidateQuery('user');
            }
            // Last, so that the scan's screen keeps its content until the mutation resolves.
            cache.removeScan(scanId);
            void cache.invalidateQuery('tags');
        },
    });
}

export function useSetBaseline(): UseMutationResult<void, Error, string> {
    const session = useSession();
    return useMutation({
        mutationFn: async (scanId) => {
            const { http, cache } = session.getAccount();
            const { data: user } = await http.post<User>(`/scans/${scanId}/baseline`);
            await cache.saveUser(user);
        },
        onError: createNotFoundHandler(session),
    });
}

export function useCorrectImport(): UseMutationResult<Scan, Error, ImportCorrection> {
    const session = useSession();
    return useMutation({
        mutationFn: async ({ scanId, weightKg, localDate }) => {
            const { http, cache } = session.getAccount();
            const patch: ScanPatch = { weightKg };
            if (localDate !== undefined) {
                patch.capturedAt = getCaptureInstant(localDate);
                patch.timeZone = session.services.device.getRegion().timeZone;
            }
            const { data: scan } = await http.patch<Scan>(`/scans/${scanId}`, patch);
            cache.saveScan(scan);
            return scan;
        },
        onError: createNotFoundHandler(session),
    });
}
