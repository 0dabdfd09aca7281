import { buildScan, buildScanner, buildUnfinishedScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useIsRecomputing, useUpdateProfile } from './profile';
import {
    useCorrectImport,
    useDeleteScan,
    useRetryScan,
    useSetBaseline,
    useStartScan,
} from './scan-actions';
import { useBaselineScan, useScans } from './scans';

const SCANS = [
    buildScan({ id: 'march', localDate: '2026-03-05', scannerId: null }),
    buildScan({ id: 'february', localDate: '2026-02-05' }),
    buildScan({ id: 'january', localDate: '2026-01-05' }),
];

function useSubject() {
    const { data: scans, refetch } = useScans();
    return {
        scans,
        scanIds: scans?.map((scan) => scan.id),
        refetch,
        baselineId: useBaselineScan()?.id,
        isRecomputing: useIsRecomputing(),
        startScan: useStartScan().mutate,
        retryScan: useRetryScan().mutate,
        deleteScan: useDeleteScan().mutate,
        setBaseline: useSetBaseline().mutate,
        correctImport: useCorrectImport().mutate,
        updateProfile: useUpdateProfile().mutate,
    };
}

function renderSubject(scans = SCANS) {
    return renderSessionHook(useSubject, { scans, scanner: buildScanner() });
}

test('starting again after a lost response makes one scan', async () => {
    const { result, api, account, runAction } = await renderSubject([]);
    api.loseNextResponse('POST /scans');
    await runAction(() => result.current.startScan());

    await runAction(() => result.current.startScan());

    expect(account.scans.size).toBe(1);
    expect(result.current.scans).toMatchObject([{ state: 'capturing' }]);
});

test('a scan whose start response was lost appears on reconnect', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject([]);
    api.loseNextResponse('POST /scans');
    await runAction(() => result.current.startScan());

    await advanceTime(5000);

    expect(result.current.scans).toMatchObject([{ state: 'capturing' }]);
});

test('a retried scan is followed until it is ready', async () => {
    const failedScan = buildUnfinishedScan({ id: 'scan-1', state: 'failed' });
    const { result, api, runAction, advanceTime } = await renderSubject([failedScan]);
    await runAction(() => result.current.retryScan('scan-1'));

    api.completeScan('scan-1');
    await advanceTime(3000);

    expect(result.current.scans).toMatchObject([{ state: 'ready', attemptNumber: 2 }]);
});

test('deleting the baseline moves it to the oldest remaining scan', async () => {
    const { result, runAction } = await renderSubject();

    await runAction(() => result.current.deleteScan('january'));

    expect(result.current.baselineId).toBe('february');
});

test('the baseline moves even if the connection drops right after the deletion', async () => {
    const { result, api, runAction } = await renderSubject();
    api.loseNextResponse('GET /me');

    await runAction(() => result.current.deleteScan('january'));

    expect(result.current.baselineId).toBe('february');
});

test('a new scan disappears on reconnect when the response to its deletion was lost', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    await runAction(() => result.current.startScan());
    const [scanId] = result.current.scanIds;
    api.completeScan(scanId);
    await advanceTime(3000);
    api.loseNextResponse('DELETE /scans/:id');
    await runAction(() => result.current.deleteScan(scanId));

    await advanceTime(5000);

    expect(result.current.scanIds).toEqual(['march', 'february', 'january']);
});

describe('the cached files of a scan are removed', () => {
    function listCachedModels({ services }) {
        return [...services.fileCache.files.keys()].filter((name) => name.endsWith('.glb')).sort();
    }

    test('when it is deleted on this phone', async () => {
        const app = await renderSubject();

        await app.runAction(() => app.result.current.deleteScan('march'));

        expect(listCachedModels(app)).toEqual(['february_1_model.glb', 'january_1_model.glb']);
    });

    test('when it was deleted on another phone', async () => {
        const app = await renderSubject();
        app.account.scans.delete('march');

        await app.relaunchApp();

        expect(listCachedModels(app)).toEqual(['february_1_model.glb', 'january_1_model.glb']);
    });
});

test('a deleted scan is absent after an offline relaunch', async () => {
    const { result, runAction, setOffline, relaunchApp } = await renderSubject();
    await runAction(() => result.current.deleteScan('march'));
    await setOffline(true);

    await relaunchApp();

    expect(result.current.scanIds).toEqual(['february', 'january']);
});

test('deleting a scan that is already deleted succeeds', async () => {
    const { result, account, runAction } = await renderSubject();
    account.scans.delete('march');

    await runAction(() => result.current.deleteScan('march'));

    expect(result.current.scanIds).toEqual(['february', 'january']);
});

describe('a list response that predates a change', () => {
    async function runDuringRefetch(action) {
        const { result, api, runAction } = await renderSubject();
        api.updateScan('march', { note: 'Changes the revision' });
        const releaseResponses = api.holdResponses('GET /scans');
        await runAction(() => result.current.refetch());
        await runAction(() => action(result.current));
        await runAction(releaseResponses);
        return result.current;
    }

    test('does not restore a deleted scan', async () => {
        const { scanIds } = await runDuringRefetch(({ deleteScan }) => deleteScan('march'));

        expect(scanIds).toEqual(['february', 'january']);
    });

    test('does not remove a started scan', async () => {
        const { scanIds } = await runDuringRefetch(({ startScan }) => startScan());

        expect(scanIds).toHaveLength(4);
    });
});

test('a stale user response does not undo a new baseline', async () => {
    const { result, api, runAction, relaunchApp } = await renderSubject();
    const releaseResponses = api.holdResponses('GET /me');
    await relaunchApp();
    await runAction(() => result.current.setBaseline('march'));

    await runAction(releaseResponses);

    expect(result.current.baselineId).toBe('march');
});

test('a back-dated import sorts by its date and leaves the baseline', async () => {
    const { result, runAction } = await renderSubject();

    await runAction(() =>
        result.current.correctImport({ scanId: 'march', localDate: '2025-12-01' }),
    );

    expect(result.current).toMatchObject({
        scanIds: ['february', 'january', 'march'],
        baselineId: 'january',
    });
});

test('recomputed scans appear by themselves after a height correction', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    await runAction(() => result.current.updateProfile({ heightCm: 172 }));
    expect(result.current.isRecomputing).toBe(true);

    SCANS.forEach(({ id }) => api.completeScan(id, { bodyFatPct: 28 }));
    await advanceTime(3000);

    expect(result.current.isRecomputing).toBe(false);
    expect(result.current.scans.map((scan) => scan.bodyFatPct)).toEqual([28, 28, 28]);
});

test('choosing a baseline that another phone deleted removes it from the list', async () => {
    const { result, account, runAction } = await renderSubject();
    account.scans.delete('february');

    await runAction(() => result.current.setBaseline('february'));

    expect(result.current.scanIds).toEqual(['march', 'january']);
});
