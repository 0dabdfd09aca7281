import type { NetworkMonitor, ServerEventName, ServerEvents } from '@/services/services';

export class FakeNetworkMonitor implements NetworkMonitor {
    private isConnected = true;
    private readonly listeners = new Set<(isConnected: boolean) => void>();

    watchConnection(listener: (isConnected: boolean) => void): () => void {
        this.listeners.add(listener);
        listener(this.isConnected);
        return () => void this.listeners.delete(listener);
    }

    setConnected(isConnected: boolean): void {
        this.isConnected = isConnected;
        this.listeners.forEach((listener) => listener(isConnected));
    }
}

export class FakeServerEvents implements ServerEvents {
    /** One listener for each open socket. */
    readonly listeners = new Set<(eventName: ServerEventName) => void>();

    watchEvents(
        _getAccessToken: () => Promise<string>,
        listener: (eventName: ServerEventName) => void,
    ): () => void {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    emitEvent(eventName: ServerEventName): void {
        this.listeners.forEach((listener) => listener(eventName));
    }
}
