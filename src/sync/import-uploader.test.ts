import { renderSessionHook } from '@test/render-session';

import { useScanImport } from '@/queries/scan-import';
import { useScans } from '@/queries/scans';

const INPUT = {
    file: { uri: 'file:///picked/gym.obj', name: 'gym.obj', sizeBytes: 1000 },
    weightKg: 72.5,
    weightText: '72,5',
    weightUnits: 'metric',
    localDate: '2026-03-01',
};

function renderSubject() {
    const useSubject = () => ({ ...useScanImport(), scans: useScans().data });
    return renderSessionHook(useSubject, { now: '2026-06-12T09:00:00Z' });
}

test('an upload reports its progress', async () => {
    const { result, api, runAction } = await renderSubject();
    api.holdResponses('POST /scans/import');

    await runAction(() => result.current.startImport(INPUT));

    expect(result.current.upload).toMatchObject({ status: 'uploading', progress: 0.5 });
});

test('a finished upload adds its scan', async () => {
    const { result, runAction } = await renderSubject();

    await runAction(() => result.current.startImport(INPUT));

    expect(result.current.scans).toMatchObject([
        { id: result.current.upload.scanId, state: 'processing', weightKg: 72.5 },
    ]);
});

test('a finished upload is not offered again after a relaunch', async () => {
    const { result, runAction, relaunchApp } = await renderSubject();
    await runAction(() => result.current.startImport(INPUT));

    await relaunchApp();

    expect(result.current.upload).toBeNull();
});

test('a refusal keeps the input and names the cause', async () => {
    const { result, api, runAction } = await renderSubject();
    api.failRequests('POST /scans/import', { status: 413, code: 'file_too_large' });

    await runAction(() => result.current.startImport(INPUT));

    expect(result.current.upload).toMatchObject({ status: 'failed', input: INPUT });
    expect(result.current.upload.error.code).toBe('file_too_large');
});

test('a repeat after a lost response makes one scan', async () => {
    const { result, api, account, runAction } = await renderSubject();
    api.loseNextResponse('POST /scans/import');
    await runAction(() => result.current.startImport(INPUT));

    await runAction(() => result.current.startImport(INPUT));

    expect(result.current.upload.status).toBe('uploaded');
    expect(account.scans.size).toBe(1);
});

test('a repeat gets a new id once the scan of a lost response has failed', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    api.loseNextResponse('POST /scans/import');
    await runAction(() => result.current.startImport(INPUT));
    api.failScan(result.current.upload.scanId, 'height_mismatch');
    await advanceTime(5000);

    await runAction(() => result.current.startImport(INPUT));

    expect(api.getScan(result.current.upload.scanId).state).toBe('processing');
});

test('the file is sent once when the access token has expired', async () => {
    const { result, api, runAction } = await renderSubject();
    api.expireAccessTokens();

    await runAction(() => result.current.startImport(INPUT));

    expect(api.countRequests('POST /scans/import')).toBe(1);
});

test('a cancelled upload reports no failure', async () => {
    const { result, api, runAction } = await renderSubject();
    const releaseResponses = api.holdResponses('POST /scans/import');
    await runAction(() => result.current.startImport(INPUT));

    await runAction(() => result.current.clearImport());
    await runAction(releaseResponses);

    expect(result.current.upload).toBeNull();
});

test.each([
    ['discarding the import', ({ result, runAction }) => runAction(result.current.clearImport)],
    ['a relaunch', ({ relaunchApp }) => relaunchApp()],
])('%s deletes the copy of the picked file', async (_name, runStep) => {
    const app = await renderSubject();
    await app.runAction(() => app.result.current.startImport(INPUT));
    app.services.fileExchange.deletePickedFilesCount = 0;

    await runStep(app);

    expect(app.services.fileExchange.deletePickedFilesCount).toBe(1);
});
