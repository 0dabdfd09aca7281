import { buildScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useDeleteScan } from '@/queries/scan-actions';
import { useDroppedEdit, useScanEdits, useUnsentEditCount } from '@/queries/scan-edits';
import { useScan } from '@/queries/scans';

function useSubject() {
    const { data: scan, refetch } = useScan('scan-1');
    return {
        scan,
        refetch,
        unsentEditCount: useUnsentEditCount(),
        deleteScan: useDeleteScan().mutate,
        ...useScanEdits('scan-1'),
        ...useDroppedEdit(),
    };
}

function renderSubject() {
    const scans = [buildScan({ id: 'scan-1', note: 'Old' }), buildScan({ id: 'scan-2' })];
    return renderSessionHook(useSubject, { scans });
}

function getPatches(api) {
    return api.getRequestBodies('PATCH /scans/:id');
}

test('typing sends one request, with only the note', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();

    for (const note of ['N', 'Ne', 'New']) {
        await runAction(() => result.current.setNote(note));
    }
    await advanceTime(600);

    expect(getPatches(api)).toEqual([{ note: 'New', sequenceNumber: expect.any(Number) }]);
});

test('an offline edit shows as pending, also after a force-quit', async () => {
    const { result, setOffline, runAction, relaunchApp } = await renderSubject();
    await setOffline(true);
    await runAction(() => result.current.setNote('New'));

    await relaunchApp();

    expect(result.current).toMatchObject({ scan: { note: 'New' }, isNotePending: true });
});

test('offline edits replay in order on reconnect', async () => {
    const { result, api, setOffline, runAction } = await renderSubject();
    await setOffline(true);
    await runAction(() => result.current.setTags(['fasted']));
    await runAction(() => result.current.setNote('New'));

    await setOffline(false);

    expect(getPatches(api)).toMatchObject([{ tags: ['fasted'] }, { note: 'New' }]);
    expect(result.current.unsentEditCount).toBe(0);
});

test('the acknowledgement of an edit keeps text typed since', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    const releaseResponses = api.holdResponses('PATCH /scans/:id');
    await runAction(() => result.current.setNote('First'));
    await advanceTime(600);
    await runAction(() => result.current.setNote('First and second'));

    await runAction(releaseResponses);

    expect(result.current.scan.note).toBe('First and second');
});

test('a refetch keeps an unsent edit', async () => {
    const { result, api, runAction } = await renderSubject();
    await runAction(() => result.current.setNote('Unsent'));
    api.updateScan('scan-1', { note: 'From another phone', tags: ['remote'] });

    await runAction(() => result.current.refetch());

    expect(result.current.scan).toMatchObject({ note: 'Unsent', tags: ['remote'] });
});

test('a stale list response keeps an edit that was acknowledged meanwhile', async () => {
    const { result, api, runAction } = await renderSubject();
    api.updateScan('scan-1', { note: 'Changes the revision' });
    const releaseResponses = api.holdResponses('GET /scans');
    await runAction(() => result.current.refetch());
    await runAction(() => result.current.setTags(['fasted']));

    await runAction(releaseResponses);

    expect(result.current).toMatchObject({ scan: { tags: ['fasted'] }, areTagsPending: false });
});

test('a timed-out edit that arrives late does not overwrite a newer one', async () => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    api.delayNextRequest('PATCH /scans/:id');
    await runAction(() => result.current.setTags(['older']));
    await runAction(() => result.current.setTags(['newer']));
    await advanceTime(5000);

    api.deliverDelayedRequests();

    expect(api.getScan('scan-1').tags).toEqual(['newer']);
});

test('an edit is saved after the phone’s clock is set back', async () => {
    const { result, api, runAction, relaunchApp } = await renderSubject();
    await runAction(() => result.current.setTags(['older']));
    jest.setSystemTime(Date.now() - 3_600_000);
    await relaunchApp();

    await runAction(() => result.current.setTags(['newer']));

    expect(api.getScan('scan-1').tags).toEqual(['newer']);
});

test('an edit is saved after a power failure lost the last write to storage', async () => {
    const { result, api, services, runAction, relaunchApp } = await renderSubject();
    await runAction(() => result.current.setTags(['oldest']));
    await runAction(() => result.current.setTags(['older']));
    services.storage.keyValueStore.removeItem('v1/account/user-1/edits');
    await relaunchApp();

    await runAction(() => result.current.setTags(['newer']));

    expect(api.getScan('scan-1').tags).toEqual(['newer']);
});

test.each([401, 408, 429, 500])('a %i keeps the edit for a later attempt', async (status) => {
    const { result, api, runAction, advanceTime } = await renderSubject();
    api.failRequests('PATCH /scans/:id', { status });
    await runAction(() => result.current.setTags(['fasted']));

    api.clearFailures();
    await advanceTime(10_000);

    expect(api.getScan('scan-1').tags).toEqual(['fasted']);
});

test('any other 4xx drops the edit with a message, and the queue continues', async () => {
    const { result, runAction } = await renderSubject();
    await runAction(() => result.current.setNote('x'.repeat(2001)));

    await runAction(() => result.current.setTags(['fasted']));

    expect(result.current).toMatchObject({
        scan: { note: 'Old', tags: ['fasted'] },
        unsentEditCount: 0,
        message: 'Your note wasn’t saved. Your note is too long.',
    });
});

test('an edit of a scan that was deleted elsewhere names that cause', async () => {
    const { result, account, runAction } = await renderSubject();
    account.scans.delete('scan-1');

    await runAction(() => result.current.setTags(['fasted']));

    expect(result.current.message).toBe('Your tags weren’t saved. That scan has been deleted.');
});

test('deleting a scan discards its edits without a message', async () => {
    const { result, runAction, advanceTime } = await renderSubject();
    await runAction(() => result.current.setNote('New'));

    await runAction(() => result.current.deleteScan('scan-1'));
    await advanceTime(600);

    expect(result.current).toMatchObject({ unsentEditCount: 0, message: null });
});
