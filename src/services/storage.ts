/** Synchronous storage that is encrypted at rest and survives a relaunch. */
export interface KeyValueStore {
    getAllKeys(): string[];
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
}

/** Holds the refresh token in the keychain, on this device only. */
export interface TokenStore {
    getRefreshToken(): Promise<string | null>;
    setRefreshToken(refreshToken: string): Promise<void>;
    deleteRefreshToken(): Promise<void>;
}

export interface DeviceStorage {
    keyValueStore: KeyValueStore;
    tokenStore: TokenStore;
}
