import { QueryClient } from '@tanstack/react-query';

import { RecordStore } from '@/stores/record-store';
import { buildScan } from '@test/factories';
import { FakeKeyValueStore } from '@test/fakes/storage';

import { CachePersister } from './cache-persister';

const QUERY_KEY = ['scans', 'user-1'];

function startPersister(store: FakeKeyValueStore) {
    const queryClient = new QueryClient();
    new CachePersister(queryClient, new RecordStore(store), jest.fn()).start();
    return queryClient;
}

test('a save that is interrupted after a scan clears the stored revisions', () => {
    const store = new FakeKeyValueStore();
    const queryClient = startPersister(store);
    const firstScan = buildScan({ id: '0a-1' });
    queryClient.setQueryData(QUERY_KEY, { items: [firstScan], revisions: { '0a': '1' } });
    const interruptedStore = new FakeKeyValueStore();
    jest.spyOn(store, 'setItem').mockImplementation((key, value) => {
        store.items.set(key, value);
        if (key.endsWith('0a-2')) {
            store.items.forEach((json, storedKey) => interruptedStore.setItem(storedKey, json));
        }
    });

    const items = [firstScan, buildScan({ id: '0a-2' })];
    queryClient.setQueryData(QUERY_KEY, { items, revisions: { '0a': '2' } });

    expect(startPersister(interruptedStore).getQueryData(QUERY_KEY)).toMatchObject({
        revisions: { '0a': null },
    });
});
