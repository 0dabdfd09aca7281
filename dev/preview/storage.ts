import type { DeviceStorage } from '@/services/storage';

const KEY_PREFIX = 'storage.';
const REFRESH_TOKEN_KEY = 'keychain.refreshToken';

export async function openStorage(): Promise<DeviceStorage> {
    return {
        keyValueStore: {
            getAllKeys: () =>
                Object.keys(localStorage)
                    .filter((key) => key.startsWith(KEY_PREFIX))
                    .map((key) => key.slice(KEY_PREFIX.length)),
            getItem: (key) => localStorage.getItem(KEY_PREFIX + key),
            setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
            removeItem: (key) => localStorage.removeItem(KEY_PREFIX + key),
        },
        tokenStore: {
            getRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
            setRefreshToken: async (token) => localStorage.setItem(REFRESH_TOKEN_KEY, token),
            deleteRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
        },
    };
}
