import { buildScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useScanEdits } from './scan-edits';
import { useScans } from './scans';

/** Newest first. The first two share an id prefix. */
const SCANS = [
    buildScan({ id: '0a-1', localDate: '2026-04-05' }),
    buildScan({ id: '0a-2', localDate: '2026-03-05' }),
    buildScan({ id: '1b-1', localDate: '2026-02-05' }),
    buildScan({ id: 'ff-1', localDate: '2026-01-05' }),
];

function useSubject() {
    const { data: scans, refetch } = useScans();
    return { scans, scanIds: scans?.map(({ id }) => id), refetch, ...useScanEdits('1b-1') };
}

async function renderSubject() {
    const app = await renderSessionHook(useSubject, { scans: SCANS });
    app.api.requests.length = 0;
    return {
        ...app,
        refetchScans: () => app.runAction(() => app.result.current.refetch()),
        getDownloadedIdPrefixes: () =>
            app.api.requests
                .filter(({ route }) => route === 'GET /scans')
                .map(({ query }) => query.idPrefixes),
    };
}

test('a relaunch downloads only the id prefixes that changed on another phone', async () => {
    const { api, account, relaunchApp, getDownloadedIdPrefixes } = await renderSubject();
    api.updateScan('0a-2', { tags: ['remote'] });
    account.scans.set('2c-1', buildScan({ id: '2c-1' }));

    await relaunchApp();

    expect(getDownloadedIdPrefixes()).toEqual(['0a,2c']);
});

test('an edit on this phone is downloaded once, without the other id prefixes', async () => {
    const { result, runAction, relaunchApp, getDownloadedIdPrefixes } = await renderSubject();
    await runAction(() => result.current.setTags(['fasted']));

    await relaunchApp();
    await relaunchApp();

    expect(getDownloadedIdPrefixes()).toEqual(['1b']);
});

test('a downloaded scan is sorted among the cached ones', async () => {
    const { result, account, refetchScans } = await renderSubject();
    account.scans.set('2c-1', buildScan({ id: '2c-1', localDate: '2026-02-20' }));

    await refetchScans();

    expect(result.current.scanIds).toEqual(['0a-1', '0a-2', '2c-1', '1b-1', 'ff-1']);
});

test.each([
    ['shares its id prefix', '0a-2', ['0a-1', '1b-1', 'ff-1']],
    ['is alone in its id prefix', '1b-1', ['0a-1', '0a-2', 'ff-1']],
])('a deleted scan that %s disappears', async (_name, scanId, expectedIds) => {
    const { result, account, refetchScans } = await renderSubject();
    account.scans.delete(scanId);

    await refetchScans();

    expect(result.current.scanIds).toEqual(expectedIds);
});

test.each(['GET /scans/revision', 'GET /scans'])(
    'a write after the server answered %s shows after the next refetch',
    async (route) => {
        const { result, api, runAction, refetchScans } = await renderSubject();
        api.updateScan('0a-1', { tags: ['first'] });
        const releaseResponses = api.holdResponses(route);
        await refetchScans();
        api.updateScan('0a-1', { tags: ['second'] });
        api.updateScan('ff-1', { tags: ['second'] });
        await runAction(releaseResponses);

        await refetchScans();

        const tags = result.current.scans.map((scan) => scan.tags);
        expect(tags).toEqual([['second'], [], [], ['second']]);
    },
);

describe('an acknowledged edit that a restore of the database undoes disappears', () => {
    test('when it followed the download', async () => {
        const { result, api, runAction, refetchScans } = await renderSubject();
        await runAction(() => result.current.setTags(['fasted']));
        api.updateScan('1b-1', { tags: [] });

        await refetchScans();

        expect(result.current.scans[2].tags).toEqual([]);
    });

    test('when it overlapped the download', async () => {
        const { result, api, runAction, refetchScans } = await renderSubject();
        api.updateScan('0a-1', { tags: ['remote'] });
        const releaseResponses = api.holdResponses('GET /scans');
        await refetchScans();
        await runAction(() => result.current.setTags(['fasted']));
        await runAction(releaseResponses);
        api.updateScan('1b-1', { tags: [] });

        await refetchScans();

        expect(result.current.scans[2].tags).toEqual([]);
    });
});

test('scans that are recomputed one after another show their new values together', async () => {
    const { result, api, refetchScans, advanceTime } = await renderSubject();
    api.updateScan('ff-1', { isRecomputing: true });
    api.completeScan('0a-1', { bodyFatPct: 28 });
    await refetchScans();

    api.completeScan('ff-1', { bodyFatPct: 27 });
    await advanceTime(3000);

    const shownValues = result.values.flatMap(({ scans }) =>
        scans ? scans.map((scan) => scan.bodyFatPct).join() : [],
    );
    expect([...new Set(shownValues)]).toEqual(['30,30,30,30', '28,30,30,27']);
});

test('a scan that was added during a download disappears once it is deleted', async () => {
    const { result, api, account, runAction, refetchScans } = await renderSubject();
    api.updateScan('0a-1', { tags: ['remote'] });
    const releaseResponses = api.holdResponses('GET /scans/revision');
    await refetchScans();
    account.scans.set('0a-3', buildScan({ id: '0a-3' }));
    await runAction(releaseResponses);
    account.scans.delete('0a-3');

    await refetchScans();

    expect(result.current.scanIds).toEqual(['0a-1', '0a-2', '1b-1', 'ff-1']);
});
