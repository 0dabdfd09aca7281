import { replaceEqualDeep, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { getOptionalData } from '@/api/requests';
import { isReadyScan } from '@/api/scan-state';
import type { Scan, Scanner, User, UserPatch } from '@/api/types';

import { queryKeys } from './keys';
import { keepAnnotations, replaceItems, sortScans, type ScanList } from './scan-list';

export interface ScanProgress {
    scan: Scan;
    /** The phone's clock when scan.phaseElapsedMs was current. */
    receivedAtMs: number;
}

/** Reads and writes the cached server data of one account. */
export class AccountCache {
    constructor(
        private readonly queryClient: QueryClient,
        private readonly http: AxiosInstance,
        private readonly userId: string,
    ) {}

    getUser(): User | undefined {
        return this.queryClient.getQueryData<User>(queryKeys.user(this.userId));
    }

    getScans(): Scan[] | undefined {
        return this.queryClient.getQueryData<ScanList>(queryKeys.scans(this.userId))?.items;
    }

    getScan(scanId: string): Scan | undefined {
        return this.getScans()?.find((scan) => scan.id === scanId);
    }

    async invalidateQuery(name: 'user' | 'scans' | 'tags'): Promise<void> {
        await this.queryClient.invalidateQueries({ queryKey: queryKeys[name](this.userId) });
    }

    /** Sends patch to the server and stores the resulting user. */
    async patchUser(patch: UserPatch): Promise<User> {
        const { data: user } = await this.http.patch<User>('/me', patch);
        await this.saveUser(user);
        return user;
    }

    async saveUser(user: User): Promise<void> {
        await this.replaceData(queryKeys.user(this.userId), user);
    }

    async saveScanner(scanner: Scanner | null): Promise<void> {
        await this.replaceData(queryKeys.scanner(this.userId), scanner);
    }

    /** Stores the response to a request that created, retried or corrected scan. */
    saveScan(scan: Scan): void {
        this.replaceScan(scan.id, keepAnnotations(scan, this.getScan(scan.id)));
        const progress: ScanProgress = { scan, receivedAtMs: Date.now() };
        this.queryClient.setQueryData(queryKeys.scanProgress(scan.id), progress);
    }

    removeScan(scanId: string): void {
        this.replaceScan(scanId, null);
        this.queryClient.setQueryData(queryKeys.scanProgress(scanId), null);
    }

    /** updateScan returns its argument for a scan that stays as it is. */
    updateScans(updateScan: (scan: Scan) => Scan): void {
        if (this.getScans()) {
            this.setScans((scans) => scans.map(updateScan));
        } else {
            // The first download can predate the change and has no list to merge with: restart it.
            void this.queryClient.resetQueries({ queryKey: queryKeys.scans(this.userId) });
        }
    }

    /** Fetches one scan and stores it if it changed. Resolves with null if it is deleted. */
    async fetchScanProgress(scanId: string): Promise<ScanProgress | null> {
        const cachedScan = this.getScan(scanId);
        const scan = await getOptionalData(this.http.get<Scan>(`/scans/${scanId}`), 'not_found');
        const receivedAtMs = Date.now();
        if (scan && isReadyScan(scan) && this.getUser()?.baselineScanId === null) {
            // The first ready scan has become the baseline.
            await this.invalidateQuery('user');
        }
        if (cachedScan?.isRecomputing && !scan?.isRecomputing) {
            // The other scans were recomputed before this one.
            await this.invalidateQuery('scans');
        }
        if (this.getScan(scanId) !== cachedScan) {
            // The cached scan changed during the request, so the response can be the older one.
            return this.fetchScanProgress(scanId);
        }
        if (!scan || hasScanChanged(cachedScan, scan)) {
            this.replaceScan(scanId, scan);
        }
        return scan && { scan, receivedAtMs };
    }

    private replaceScan(scanId: string, scan: Scan | null): void {
        this.setScans((scans) => {
            const otherScans = scans.filter(({ id }) => id !== scanId);
            return scan ? sortScans([scan, ...otherScans]) : otherScans;
        });
    }

    private setScans(getItems: (scans: Scan[]) => Scan[]): void {
        this.queryClient.setQueryData<ScanList>(
            queryKeys.scans(this.userId),
            (list) => list && replaceItems(list, getItems(list.items)),
        );
    }

    /** Cancels a running fetch first, whose response can be older than data. */
    private async replaceData(queryKey: QueryKey, data: unknown): Promise<void> {
        await this.queryClient.cancelQueries({ queryKey });
        this.queryClient.setQueryData(queryKey, data);
    }
}

/** Ignores phaseElapsedMs, which differs in every response for an unfinished scan. */
function hasScanChanged(cachedScan: Scan | undefined, scan: Scan): boolean {
    const comparableScan = { ...scan, phaseElapsedMs: cachedScan?.phaseElapsedMs };
    return replaceEqualDeep(cachedScan, comparableScan) !== cachedScan;
}
