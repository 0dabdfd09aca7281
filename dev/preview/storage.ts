import type { DeviceStorage } from '@/services/storage';

const REFRESH_TOKEN_KEY = 'keychain.refreshToken';

export async function openStorage(): Promise<DeviceStorage> {
    return {
        keyValueStore: {
            getItem: (key) => localStorage.getItem(key),
            setItem: (key, value) => localStorage.setItem(key, value),
            removeItem: (key) => localStorage.removeItem(key),
        },
        tokenStore: {
            getRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
            setRefreshToken: async (token) => localStorage.setItem(REFRESH_TOKEN_KEY, token),
            deleteRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
        },
    };
}
