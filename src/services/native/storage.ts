import { fromByteArray } from 'base64-js';
import { getRandomBytesAsync } from 'expo-crypto';
import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import type { DeviceStorage, TokenStore } from '../storage';

const MMKV_ID = 'statura';
const ENCRYPTION_KEY_SERVICE = 'statura.encryptionKey';
const REFRESH_TOKEN_SERVICE = 'statura.refreshToken';
/** Encodes to 32 base64 characters, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTES = 24;

async function readSecret(service: string): Promise<string | null> {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
    const result = await setGenericPassword(service, secret, {
        service,
        // A token refresh can finish after the user has locked the phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
        throw new Error(`keychain did not store service ${service}`);
    }
}

const tokenStore: TokenStore = {
    getRefreshToken: () => readSecret(REFRESH_TOKEN_SERVICE),
    setRefreshToken: (refreshToken) => writeSecret(REFRESH_TOKEN_SERVICE, refreshToken),
    async deleteRefreshToken() {
        await resetGenericPassword({ service: REFRESH_TOKEN_SERVICE });
    },
};

/** Erases the MMKV file and the keychain, and resolves with a new encryption key. */
async function resetStorage(): Promise<string> {
    deleteMMKV(MMKV_ID);
    await tokenStore.deleteRefreshToken();
    const encryptionKey = fromByteArray(await getRandomBytesAsync(ENCRYPTION_KEY_BYTES));
    await writeSecret(ENCRYPTION_KEY_SERVICE, encryptionKey);
    return encryptionKey;
}

/**
 * Opens both stores, and resets both when only one exists: the iOS keychain survives a reinstall,
 * and a file that was copied from another phone has no key.
 */
export async function openStorage(): Promise<DeviceStorage> {
    const storedKey = existsMMKV(MMKV_ID) ? await readSecret(ENCRYPTION_KEY_SERVICE) : null;
    const encryptionKey = storedKey ?? (await resetStorage());
    const mmkv = createMMKV({ id: MMKV_ID, encryptionKey, encryptionType: 'AES-256' });
    return {
        tokenStore,
        keyValueStore: {
            getAllKeys: () => mmkv.getAllKeys(),
            getItem: (key) => mmkv.getString(key) ?? null,
            setItem: (key, value) => mmkv.set(key, value),
            removeItem: (key) => void mmkv.remove(key),
        },
    };
}
