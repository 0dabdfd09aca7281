import { buildScan, buildScanner } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useUser } from '@/queries/profile';
import { useScanFileBase64 } from '@/queries/scan-files';
import { useScanner } from '@/queries/scanner';
import { useScans } from '@/queries/scans';

import { useIsOffline } from './hooks';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function useSubject() {
    const { data: scans } = useScans();
    return {
        isOffline: useIsOffline(),
        name: useUser().data?.name,
        weightKg: scans?.[0]?.weightKg,
        modelBase64: useScanFileBase64(scans?.[0], 'model.glb').data,
        scanner: useScanner().data,
    };
}

function renderSubject(prepareApp) {
    const scans = [buildScan({ id: 'scan-1', weightKg: 79.5 })];
    return renderSessionHook(useSubject, { scans, scanner: buildScanner(), prepareApp });
}

test('a cold start after a week offline shows the user, scans and model', async () => {
    const app = await renderSubject(({ api }) => api.setFile('model.glb', 'glTF'));
    await app.setOffline(true);
    await app.relaunchApp();

    jest.setSystemTime(Date.now() + WEEK_MS);
    await app.relaunchApp();

    expect(app.result.current).toMatchObject({
        isOffline: true,
        name: 'Alex Rivera',
        weightKg: 79.5,
        modelBase64: 'Z2xURg==',
    });
});

test('the first render of a launch has the cached scans', async () => {
    const { result, relaunchApp } = await renderSubject();
    const renderCount = result.values.length;

    await relaunchApp();

    expect(result.values[renderCount].weightKg).toBe(79.5);
});

test('the scanner’s status is not restored', async () => {
    const { result, setOffline, relaunchApp } = await renderSubject();
    await setOffline(true);

    await relaunchApp();

    expect(result.current.scanner).toBeUndefined();
});

test('a sample that was opened can be viewed offline', async () => {
    const app = await renderSessionHook(useSubject, { mode: 'sample' });
    await app.setOffline(true);

    await app.relaunchApp();

    expect(app.result.current.weightKg).toBe(70);
});

describe('after a 5xx response', () => {
    function renderAfterServerError() {
        return renderSubject(({ api }) => {
            api.failRequests('GET /scans', { status: 503 });
            api.failRequests('GET /health', { status: 503 });
        });
    }

    test('the app stays offline while the server fails', async () => {
        const { result, advanceTime } = await renderAfterServerError();

        await advanceTime(20_000);

        expect(result.current.isOffline).toBe(true);
    });

    test('the app returns online by itself and repeats the failed query', async () => {
        const { result, api, advanceTime } = await renderAfterServerError();

        api.clearFailures();
        await advanceTime(5000);

        expect(result.current).toMatchObject({ isOffline: false, weightKg: 79.5 });
    });
});

test('the offline state follows the phone’s network at once', async () => {
    const { result, setOffline } = await renderSubject();

    await setOffline(true);
    expect(result.current.isOffline).toBe(true);

    await setOffline(false);
    expect(result.current.isOffline).toBe(false);
});
