import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { networkMonitor } from './network-monitor';

jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
}));

test('reports the initial state', async () => {
    const listener = jest.fn();

    networkMonitor.watchConnection(listener);
    await getNetworkStateAsync();

    expect(listener.mock.calls).toEqual([[false]]);
});

test('drops an initial state that arrives after a change', async () => {
    const listener = jest.fn();

    networkMonitor.watchConnection(listener);
    const [emitChange] = jest.mocked(addNetworkStateListener).mock.lastCall;
    emitChange({ isConnected: true });
    await getNetworkStateAsync();

    expect(listener.mock.calls).toEqual([[true]]);
});
