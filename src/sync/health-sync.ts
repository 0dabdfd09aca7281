import { createStore, type StoreApi } from 'zustand';

import { getOptionalData } from '@/api/requests';
import { isReadyScan } from '@/api/scan-state';
import type { ReadyScan, Scan, ScanPatch } from '@/api/types';
import { getStoredValue } from '@/helpers/metrics';
import type { HealthMetric } from '@/services/health-store';

import type { AccountContext } from './account-context';
import { HealthOwner } from './health-owner';

export interface HealthSyncState {
    isSyncing: boolean;
    /** The failure of the last run, or null. */
    error: unknown;
}

interface HealthRecord {
    /** The metrics granted at the last complete run on this phone; null before the first. */
    writtenMetrics: HealthMetric[] | null;
}

/** Writes ready scans to the phone's health store and marks them as synced on the server. */
export class HealthSync {
    readonly store = createStore<HealthSyncState>(() => ({ isSyncing: false, error: null }));
    private readonly record: StoreApi<HealthRecord>;
    private readonly owner: HealthOwner;
    private isRunning = false;
    private isRunRequested = false;
    private isClosed = false;

    constructor(
        private readonly context: AccountContext,
        userId: string,
    ) {
        const { records, recordPrefix } = context;
        this.owner = new HealthOwner(records, userId);
        this.record = records.createPersistedStore<HealthRecord>(`${recordPrefix}health`, {
            writtenMetrics: null,
        });
    }

    /** Resolves with no metric while the phone's permission belongs to another account. */
    async getGrantedMetrics(): Promise<HealthMetric[]> {
        const { healthStore } = this.context.services;
        return this.owner.isAnotherAccount() ? [] : healthStore.getGrantedMetrics();
    }

    /** Takes over the phone's permission. Runs write every ready scan until one run completes. */
    connectPhone(): void {
        if (!this.isClosed) {
            this.owner.claimOwnership();
            this.record.setState({ writtenMetrics: [] });
        }
    }

    /** A call during a run causes one more run. A failure is reported through store. */
    async syncScans(): Promise<void> {
        this.isRunRequested = true;
        if (this.isRunning) {
            return;
        }
        this.isRunning = true;
        while (this.isRunRequested) {
            this.isRunRequested = false;
            try {
                await this.runSync();
                this.store.setState({ isSyncing: false, error: null });
            } catch (error) {
                this.store.setState({ isSyncing: false, error });
            }
        }
        this.isRunning = false;
    }

    close(): void {
        this.isClosed = true;
    }

    private isEnabled(): boolean {
        return !this.isClosed && this.context.cache.getUser()?.healthConnected === true;
    }

    private async runSync(): Promise<void> {
        const metrics = await this.getGrantedMetrics();
        const readyScans = this.context.cache.getScans()?.filter(isReadyScan);
        if (!readyScans) {
            return;
        }
        const writtenMetrics = this.record.getState().writtenMetrics ?? metrics;
        const hasNewMetric = metrics.some((metric) => !writtenMetrics.includes(metric));
        const scans = readyScans.filter((scan) => hasNewMetric || scan.healthSyncedAt === null);
        if (metrics.length > 0 && scans.length > 0) {
            this.store.setState({ isSyncing: true });
            await this.writeScans(scans, metrics);
        }
        if (this.isEnabled()) {
            this.record.setState({ writtenMetrics: metrics });
        }
    }

    private async writeScans(scans: (Scan & ReadyScan)[], metrics: HealthMetric[]): Promise<void> {
        const markedScans = new Map<string, Scan | null>();
        try {
            for (const scan of scans) {
                if (!this.isEnabled() || !this.context.cache.getScan(scan.id)) {
                    continue;
                }
                await this.writeSamples(scan, metrics);
                if (scan.healthSyncedAt === null) {
                    markedScans.set(scan.id, await this.markScanSynced(scan));
                }
            }
        } finally {
            // One cache update for the whole run, because each update renders the scan lists.
            if (markedScans.size > 0) {
                this.context.cache.updateScans((scan) =>
                    copySyncTime(scan, markedScans.get(scan.id)),
                );
            }
        }
    }

    private async writeSamples(scan: ReadyScan, metrics: HealthMetric[]): Promise<void> {
        for (const metric of metrics) {
            await this.context.services.healthStore.writeSample({
                id: `${scan.id}:${metric}`,
                version: scan.metricsVersion,
                metric,
                value: getStoredValue(scan, metric),
                capturedAt: new Date(scan.capturedAt),
            });
        }
    }

    private async markScanSynced({ id, metricsVersion }: Scan): Promise<Scan | null> {
        const patch: ScanPatch = { healthSyncedAt: new Date().toISOString(), metricsVersion };
        return getOptionalData(this.context.http.patch<Scan>(`/scans/${id}`, patch), 'not_found');
    }
}

/** A scan that was recomputed during the run stays unsynced. */
function copySyncTime(scan: Scan, markedScan: Scan | null | undefined): Scan {
    return markedScan?.healthSyncedAt && markedScan.metricsVersion === scan.metricsVersion
        ? { ...scan, healthSyncedAt: markedScan.healthSyncedAt }
        : scan;
}
