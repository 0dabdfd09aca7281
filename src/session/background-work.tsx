import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import type { ReadyScan } from '@/api/types';
import { useGrantedMetrics } from '@/queries/health';
import { getAccountScansOptions } from '@/queries/options';
import { useUser } from '@/queries/profile';
import { usePrefetchScanFiles } from '@/queries/scan-files';
import { selectReadyScans } from '@/queries/scan-list';
import { useScanPolling } from '@/queries/scan-progress';

import type { Account } from './account';
import { useIsOffline } from './hooks';

/** The number of latest scans whose files are downloaded ahead, besides the baseline's. */
const PREFETCHED_SCAN_COUNT = 3;

interface AccountProps {
    account: Account;
}

function useAccountReadyScans(account: Account): ReadyScan[] | undefined {
    return useQuery({ ...getAccountScansOptions(account), select: selectReadyScans }).data;
}

/** Syncs when the scans change, on reconnect, and after each check of the permissions. */
function HealthSyncTrigger({ account }: AccountProps): ReactNode {
    const readyScans = useAccountReadyScans(account);
    const { data: grantedMetrics, dataUpdatedAt: checkedAtMs } = useGrantedMetrics();
    const isOffline = useIsOffline();
    useEffect(() => {
        if (grantedMetrics && !isOffline) {
            void account.healthSync.syncScans();
        }
    }, [account, readyScans, grantedMetrics, checkedAtMs, isOffline]);
    return null;
}

/** Runs the account's work that does not depend on which screen is open. Renders nothing. */
export function BackgroundWork({ account }: AccountProps): ReactNode {
    const { data: user } = useUser();
    const readyScans = useAccountReadyScans(account) ?? [];
    useScanPolling(account);
    usePrefetchScanFiles(
        readyScans.filter(
            (scan, index) => index < PREFETCHED_SCAN_COUNT || scan.id === user?.baselineScanId,
        ),
    );
    return user?.healthConnected ? <HealthSyncTrigger account={account} /> : null;
}
