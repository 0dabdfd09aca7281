import { buildScan, buildUnfinishedScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useScanEdits } from './scan-edits';
import { useReadyScans, useScans } from './scans';

const READY_SCANS = Array.from({ length: 1000 }, (_, index) =>
    buildScan({
        id: `scan-${index}`,
        capturedAt: new Date(Date.UTC(2023, 0, 1 + index)).toISOString(),
    }),
);

function useSubject() {
    const { data: scans, refetch } = useScans();
    return { scans, refetch, readyScans: useReadyScans().data, ...useScanEdits('scan-500') };
}

async function renderSubject(otherScans = []) {
    const app = await renderSessionHook(useSubject, { scans: [...READY_SCANS, ...otherScans] });
    const setItem = jest.spyOn(app.services.storage.keyValueStore, 'setItem');
    const getWrittenKeys = () => [...new Set(setItem.mock.calls.map(([key]) => key))];
    return { ...app, getWrittenKeys, initial: app.result.current };
}

test('every page is loaded, newest first', async () => {
    const { initial } = await renderSubject();

    expect(initial.scans).toHaveLength(1000);
    expect([initial.scans[0].id, initial.scans[999].id]).toEqual(['scan-999', 'scan-0']);
});

test('the files of the baseline and of the three latest scans are fetched ahead', async () => {
    const { services } = await renderSubject();

    const names = [...services.fileCache.files.keys()].filter((name) => name.endsWith('.glb'));

    expect(names.sort()).toEqual([
        'scan-0_1_model.glb',
        'scan-997_1_model.glb',
        'scan-998_1_model.glb',
        'scan-999_1_model.glb',
    ]);
});

test('a poll without a change of state writes nothing and keeps the list', async () => {
    const { result, api, ...app } = await renderSubject([buildUnfinishedScan({ id: 'new' })]);

    api.updateScan('new', { phaseElapsedMs: 3000 });
    await app.advanceTime(3000);

    expect(app.getWrittenKeys()).toEqual([]);
    expect(result.current.scans).toBe(app.initial.scans);
});

test('a change of state keeps the list of ready scans', async () => {
    const { result, api, ...app } = await renderSubject([buildUnfinishedScan({ id: 'new' })]);

    api.updateScan('new', { state: 'processing' });
    await app.advanceTime(3000);

    expect(result.current.scans[0].state).toBe('processing');
    expect(result.current.readyScans).toBe(app.initial.readyScans);
});

test('a keystroke writes only the queue and keeps the list', async () => {
    const { result, ...app } = await renderSubject();

    await app.runAction(() => result.current.setNote('N'));

    expect(app.getWrittenKeys()).toEqual(['v1/account/user-1/edits']);
    expect(result.current.scans).toBe(app.initial.scans);
});

test('an acknowledged note keeps both lists', async () => {
    const { result, api, ...app } = await renderSubject();

    await app.runAction(() => result.current.setNote('N'));
    await app.advanceTime(1000);

    expect(api.getScan('scan-500').note).toBe('N');
    expect(result.current.scans).toBe(app.initial.scans);
    expect(result.current.readyScans).toBe(app.initial.readyScans);
});

test('an acknowledged edit writes one scan', async () => {
    const { result, ...app } = await renderSubject();

    await app.runAction(() => result.current.setTags(['fasted']));

    expect(app.getWrittenKeys()).toEqual([
        'v1/account/user-1/edits',
        'v1/cache/scanList/user-1',
        'v1/cache/scans/user-1/scan-500',
    ]);
});

test('a download with one new scan keeps the other scan objects', async () => {
    const { result, account, ...app } = await renderSubject();
    account.scans.set('new', buildScan({ id: 'new' }));

    await app.runAction(() => result.current.refetch());

    const initialScans = new Set(app.initial.scans);
    const newScans = result.current.scans.filter((scan) => !initialScans.has(scan));
    expect(newScans.map((scan) => scan.id)).toEqual(['new']);
});

test('a return to the foreground downloads no unchanged scan', async () => {
    const { api, advanceTime, enterForeground } = await renderSubject();
    await advanceTime(3_600_000);
    api.requests.length = 0;

    await enterForeground();

    expect(api.requests.map(({ path }) => path).sort()).toEqual(['/me', '/scans/revision']);
});
