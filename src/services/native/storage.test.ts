import { openStorage } from './storage';

const mockKeychainItems = new Map();
const mockMmkvFiles = new Map();

jest.mock('expo-crypto', () => ({
    getRandomBytesAsync: async (count) => jest.requireActual('node:crypto').randomBytes(count),
}));

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => mockKeychainItems.get(service) ?? false,
    setGenericPassword: async (_username, password, options) =>
        mockKeychainItems.set(options.service, { password, ...options }),
    resetGenericPassword: async ({ service }) => mockKeychainItems.delete(service),
}));

jest.mock('react-native-mmkv', () => ({
    existsMMKV: (id) => mockMmkvFiles.has(id),
    deleteMMKV: (id) => mockMmkvFiles.delete(id),
    createMMKV({ id, encryptionKey }) {
        const file = mockMmkvFiles.get(id) ?? { encryptionKey, items: new Map() };
        mockMmkvFiles.set(id, file);
        if (file.encryptionKey !== encryptionKey) {
            throw new Error(`encryptionKey does not decrypt file ${id}`);
        }
        return {
            getString: (key) => file.items.get(key),
            set: (key, value) => file.items.set(key, value),
        };
    },
}));

async function readSession() {
    const { keyValueStore, tokenStore } = await openStorage();
    return { user: keyValueStore.getItem('user'), token: await tokenStore.getRefreshToken() };
}

beforeEach(async () => {
    mockKeychainItems.clear();
    mockMmkvFiles.clear();
    const { keyValueStore, tokenStore } = await openStorage();
    keyValueStore.setItem('user', 'Ada');
    await tokenStore.setRefreshToken('refresh-token');
});

test('a relaunch keeps both stores', async () => {
    expect(await readSession()).toEqual({ user: 'Ada', token: 'refresh-token' });
});

test('a reinstall, which keeps only the keychain, resets both stores', async () => {
    mockMmkvFiles.clear();

    expect(await readSession()).toEqual({ user: null, token: null });
});

test('a restored file with no key resets both stores', async () => {
    mockKeychainItems.clear();

    expect(await readSession()).toEqual({ user: null, token: null });
});

test('the encryption key has the 32 bytes of an AES-256 key', () => {
    expect(Buffer.byteLength(mockMmkvFiles.get('statura').encryptionKey)).toBe(32);
});

test('both secrets are restricted to this device', () => {
    expect([...mockKeychainItems.values()].map((item) => item.accessible)).toEqual([
        'AccessibleAfterFirstUnlockThisDeviceOnly',
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    ]);
});
