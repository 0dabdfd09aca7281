import { buildScan, buildUser } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useUser } from '@/queries/profile';
import { useScan } from '@/queries/scans';

import { useSessionMode } from './hooks';
import { usePreferences } from './preferences';

const VERSION_1_RECORDS = {
    'v1/session': { userId: 'user-1', sample: null, hasAccountData: true },
    'v1/preferences': { appearance: 'light', isSpeechMuted: true, setupStep: null, units: null },
    'v1/account/user-1/edits': {
        edits: [{ scanId: 'scan-1', field: 'note', value: 'Unsent' }],
        sequenceNumber: 1,
    },
    'v1/cache/query/user/user-1': { queryKey: ['user', 'user-1'], data: buildUser() },
    'v1/cache/scanList/user-1': { queryKey: ['scans', 'user-1'], revision: 'a1' },
    'v1/cache/scans/user-1/scan-1': buildScan({ id: 'scan-1', weightKg: 79.5 }),
};

test('storage in format version 1 opens without the network', async () => {
    const { result } = await renderSessionHook(
        () => ({
            mode: useSessionMode(),
            preferences: usePreferences(),
            user: useUser().data,
            scan: useScan('scan-1').data,
        }),
        {
            mode: 'signedOut',
            prepare({ api, services: { storage } }) {
                api.isReachable = false;
                storage.tokenStore.refreshToken = 'stored-token';
                for (const [key, record] of Object.entries(VERSION_1_RECORDS)) {
                    storage.keyValueStore.setItem(key, JSON.stringify(record));
                }
            },
        },
    );

    expect(result.current).toMatchObject({
        mode: 'account',
        preferences: { appearance: 'light', isSpeechMuted: true },
        user: { name: 'Alex Rivera' },
        scan: { weightKg: 79.5, note: 'Unsent' },
    });
});
