import { buildUnfinishedScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useScanProgress } from './scan-progress';
import { useBaselineScan, useScans } from './scans';

function useSubject() {
    const { data: scans, refetch } = useScans();
    const baselineId = useBaselineScan()?.id;
    return { scans, refetch, baselineId, progress: useScanProgress('scan-1').data };
}

function renderSubject() {
    return renderSessionHook(useSubject, { scans: [buildUnfinishedScan({ id: 'scan-1' })] });
}

test('an unfinished scan is requested once every 3 seconds', async () => {
    const { api, advanceTime } = await renderSubject();
    api.requests.length = 0;

    await advanceTime(9000);

    expect(api.requests.map(({ path }) => path)).toEqual(Array(3).fill('/scans/scan-1'));
});

test('a socket event shows the new state at once', async () => {
    const { result, api, services, runAction } = await renderSubject();
    api.updateScan('scan-1', { capturePhase: 'rotating' });

    await runAction(() => services.serverEvents.emitEvent('scan_changed'));

    expect(result.current.progress.scan.capturePhase).toBe('rotating');
});

test('the first ready scan becomes the baseline', async () => {
    const { result, api, advanceTime } = await renderSubject();

    api.completeScan('scan-1');
    await advanceTime(3000);

    expect(result.current.baselineId).toBe('scan-1');
});

test('polling stops when the scan is finished', async () => {
    const { api, advanceTime } = await renderSubject();
    api.failScan('scan-1', 'capture_failed');
    await advanceTime(3000);
    api.requests.length = 0;

    await advanceTime(9000);

    expect(api.requests).toEqual([]);
});

test('the socket closes when the scan is finished', async () => {
    const { api, services, advanceTime } = await renderSubject();
    api.failScan('scan-1', 'capture_failed');

    await advanceTime(3000);

    expect(services.serverEvents.listeners.size).toBe(0);
});

test('a stale poll response does not undo a later state', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    const releaseResponses = api.holdResponses('GET /scans/:id');
    await advanceTime(3000);
    api.completeScan('scan-1');
    await runAction(() => result.current.refetch());
    const renderCount = result.values.length;

    await runAction(releaseResponses);

    const states = result.values.slice(renderCount - 1).map(({ scans }) => scans[0].state);
    expect(new Set(states)).toEqual(new Set(['ready']));
});

test('a scan that was deleted elsewhere disappears', async () => {
    const { result, account, advanceTime } = await renderSubject();

    account.scans.delete('scan-1');
    await advanceTime(3000);

    expect(result.current).toMatchObject({ progress: null, scans: [] });
});
