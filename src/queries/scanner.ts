import {
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { hasErrorCode } from '@/api/errors';
import type { PairingRequest, Scanner } from '@/api/types';
import { useAccount, useSession } from '@/session/context';

import { fetchScanner, getScannerOptions } from './options';
import { useRefetchOnEvent } from './server-events';

/** The scanner's heartbeat interval while someone stands on it. */
const LIVE_POLL_INTERVAL_MS = 1000;

/** data is null when no scanner is paired. */
export function useScanner(): UseQueryResult<Scanner | null> {
    return useQuery({ ...getScannerOptions(useAccount()), staleTime: 0 });
}

/** Like useScanner, and follows the status and the platform's weight while mounted. */
export function useLiveScanner(): UseQueryResult<Scanner | null> {
    const options = getScannerOptions(useAccount());
    const query = useQuery({ ...options, staleTime: 0, refetchInterval: LIVE_POLL_INTERVAL_MS });
    useRefetchOnEvent('scanner_changed', options.queryKey, Boolean(query.data));
    return query;
}

/** A repeat after a lost response finds its claim token used, and the scanner already paired. */
async function pairScanner(http: AxiosInstance, request: PairingRequest): Promise<Scanner> {
    try {
        return (await http.put<Scanner>('/scanner', request)).data;
    } catch (error) {
        const scanner = hasErrorCode(error, 'invalid_claim_token')
            ? await fetchScanner(http)
            : null;
        if (scanner?.bleId !== request.bleId) {
            throw error;
        }
        return scanner;
    }
}

export function usePairScanner(): UseMutationResult<Scanner, Error, PairingRequest> {
    const session = useSession();
    return useMutation({
        mutationFn: async (request) => {
            const { http, cache } = session.getAccount();
            const scanner = await pairScanner(http, request);
            await cache.saveScanner(scanner);
            return scanner;
        },
    });
}

export function useForgetScanner(): UseMutationResult<void, Error, void> {
    const session = useSession();
    return useMutation({
        mutationFn: async () => {
            const { http, cache } = session.getAccount();
            await http.delete('/scanner');
            await cache.saveScanner(null);
        },
    });
}
