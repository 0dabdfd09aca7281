import { QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

const STALE_TIME_MS = 60_000;

/** Requests fail at once while offline; the session refetches failed queries on reconnect. */
export function createQueryClient(): QueryClient {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
            mutations: { networkMode: 'always' },
        },
    });
    // The default compares by index, so one new scan would replace every scan object after it.
    queryClient.setQueryDefaults(['scans'], {
        structuralSharing: (previous, next) => (shallow(previous, next) ? previous : next),
    });
    return queryClient;
}
