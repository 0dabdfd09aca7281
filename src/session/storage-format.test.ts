import { buildScan, buildUser } from '@test/factories';
import version1Records from '@test/fixtures/storage-version-1.json';
import { renderSessionHook } from '@test/render-session';

import { useUser } from '@/queries/profile';
import { useScan } from '@/queries/scans';

import { useSessionMode } from './hooks';
import { usePreferences } from './preferences';

// After a release, a failure here calls for a migration. The fixture must not change.
test.each([
    ['scan', version1Records['v1/cache/scans/user-1/scan-1'], buildScan()],
    ['user', version1Records['v1/cache/query/user/user-1'].data, buildUser()],
])('a %s in format version 1 has the current fields', (_name, storedRecord, currentRecord) => {
    expect(Object.keys(storedRecord).sort()).toEqual(Object.keys(currentRecord).sort());
});

function useSubject() {
    return {
        mode: useSessionMode(),
        preferences: usePreferences(),
        user: useUser().data,
        scan: useScan('scan-1').data,
    };
}

function renderVersion1Storage({ isReachable }) {
    return renderSessionHook(useSubject, {
        prepareApp({ api, services: { storage } }) {
            api.isReachable = isReachable;
            storage.keyValueStore.items.clear();
            for (const [key, record] of Object.entries(version1Records)) {
                storage.keyValueStore.setItem(key, JSON.stringify(record));
            }
        },
    });
}

test('storage in format version 1 opens without the network', async () => {
    const { result } = await renderVersion1Storage({ isReachable: false });

    expect(result.current).toMatchObject({
        mode: 'account',
        preferences: { appearance: 'light', isSpeechMuted: true },
        user: { name: 'Alex Rivera' },
        scan: { weightKg: 79.5, note: 'Unsent' },
    });
});

test('a scan in format version 1 disappears when the server no longer has it', async () => {
    const { result } = await renderVersion1Storage({ isReachable: true });

    expect(result.current).toMatchObject({ mode: 'account', scan: null });
});
