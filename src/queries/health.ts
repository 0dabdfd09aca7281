import {
    skipToken,
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';

import { useServices } from '@/services/context';
import type { HealthMetric } from '@/services/health-store';
import { useAccount, useSession } from '@/session/context';
import type { HealthSyncState } from '@/sync/health-sync';

import { queryKeys } from './keys';
import { useUser } from './profile';

/**
 * - denied: the user has just refused every metric.
 * - revoked: the account is connected, but has no permission on this phone.
 * - partial: connected, with permission for only some metrics.
 */
export type HealthStatus =
    'checking' | 'unavailable' | 'disconnected' | 'denied' | 'partial' | 'revoked' | 'connected';

interface HealthConnection {
    status: HealthStatus;
    missingMetrics: HealthMetric[];
    isSyncing: boolean;
    hasSyncFailed: boolean;
    /** Resolves with false when the user grants nothing. */
    connect: UseMutationResult<boolean, Error, void>;
    disconnect: UseMutationResult<void, Error, void>;
}

const IDLE_SYNC_STORE = createStore<HealthSyncState>(() => ({ isSyncing: false, error: null }));

/**
 * data is null on a phone without a health store. It is read again on each return to the
 * foreground, because the user can change permissions in the system's settings.
 */
export function useGrantedMetrics(): UseQueryResult<HealthMetric[] | null> {
    const { healthStore } = useServices();
    const account = useAccount();
    return useQuery({
        queryKey: queryKeys.grantedMetrics(account?.userId),
        queryFn: account
            ? async () =>
                  (await healthStore.isAvailable()) ? account.healthSync.getGrantedMetrics() : null
            : skipToken,
        staleTime: 0,
    });
}

function useConnectHealth(): HealthConnection['connect'] {
    const session = useSession();
    return useMutation({
        mutationFn: async () => {
            const { cache, healthSync, userId } = session.getAccount();
            const grantedMetrics = await session.services.healthStore.requestPermission();
            session.queryClient.setQueryData(queryKeys.grantedMetrics(userId), grantedMetrics);
            if (grantedMetrics.length === 0) {
                return false;
            }
            healthSync.connectPhone();
            await cache.patchUser({ healthConnected: true });
            void healthSync.syncScans();
            return true;
        },
    });
}

function useDisconnectHealth(): HealthConnection['disconnect'] {
    const session = useSession();
    return useMutation({
        mutationFn: async () => {
            await session.getAccount().cache.patchUser({ healthConnected: false });
        },
    });
}

export function useHealthConnection(): HealthConnection {
    const { supportedMetrics } = useServices().healthStore;
    const { data: user } = useUser();
    const { data: grantedMetrics, isPending } = useGrantedMetrics();
    const { isSyncing, error } = useStore(useAccount()?.healthSync.store ?? IDLE_SYNC_STORE);
    const connect = useConnectHealth();
    const disconnect = useDisconnectHealth();
    const missingMetrics = supportedMetrics.filter((metric) => !grantedMetrics?.includes(metric));

    function getStatus(): HealthStatus {
        if (!grantedMetrics) {
            return isPending ? 'checking' : 'unavailable';
        }
        if (grantedMetrics.length === 0 && connect.data === false) {
            return 'denied';
        }
        if (!user?.healthConnected) {
            return 'disconnected';
        }
        if (grantedMetrics.length === 0) {
            return 'revoked';
        }
        return missingMetrics.length > 0 ? 'partial' : 'connected';
    }

    const status = getStatus();
    const hasSyncFailed = error !== null && (status === 'connected' || status === 'partial');
    return { status, missingMetrics, isSyncing, hasSyncFailed, connect, disconnect };
}
