import { createStore } from 'zustand';

import { ApiError } from '@/api/errors';
import type { NetworkMonitor } from '@/services/services';

const PROBE_INTERVAL_MS = 5000;

/**
 * The app is offline while the phone has no network, and from a failed request until a probe
 * succeeds. Only a probe ends it, which bounds the retry rate of a route that keeps failing.
 */
export class Connectivity {
    readonly store = createStore(() => ({ isOffline: false }));
    private readonly stopWatching: () => void;
    private isConnected = true;
    private isClosed = false;
    private probeTimer: ReturnType<typeof setInterval> | undefined;

    constructor(
        networkMonitor: NetworkMonitor,
        private readonly sendProbe: () => Promise<unknown>,
    ) {
        this.stopWatching = networkMonitor.watchConnection((isConnected) => {
            this.isConnected = isConnected;
            if (!isConnected) {
                this.setOffline();
            } else if (this.isOffline()) {
                void this.probeServer();
            }
        });
    }

    isOffline(): boolean {
        return this.store.getState().isOffline;
    }

    setOffline(): void {
        if (!this.isOffline() && !this.isClosed) {
            this.probeTimer = setInterval(() => void this.probeServer(), PROBE_INTERVAL_MS);
            this.store.setState({ isOffline: true });
        }
    }

    /** Calls listener after each return to online, until the returned function is called. */
    watchReconnection(listener: () => void): () => void {
        return this.store.subscribe(({ isOffline }) => {
            if (!isOffline) {
                listener();
            }
        });
    }

    close(): void {
        this.isClosed = true;
        this.stopWatching();
        clearInterval(this.probeTimer);
    }

    private async probeServer(): Promise<void> {
        const isReachable = this.isConnected && (await this.isServerReachable());
        if (isReachable && this.isConnected && this.isOffline()) {
            clearInterval(this.probeTimer);
            this.store.setState({ isOffline: false });
        }
    }

    private async isServerReachable(): Promise<boolean> {
        try {
            await this.sendProbe();
            return true;
        } catch (error) {
            if (error instanceof ApiError) {
                return false;
            }
            throw error;
        }
    }
}
