import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../services';

/** An unknown state counts as connected, so that a request decides. */
function isConnected(state: NetworkState): boolean {
    return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
    watchConnection(listener) {
        let isInitialStateCurrent = true;
        const subscription = addNetworkStateListener((state) => {
            isInitialStateCurrent = false;
            listener(isConnected(state));
        });
        void getNetworkStateAsync().then((state) => {
            if (isInitialStateCurrent) {
                listener(isConnected(state));
            }
        });
        return () => {
            isInitialStateCurrent = false;
            subscription.remove();
        };
    },
};
