import { buildScan, buildScanner, buildUser, TEST_EMAIL, TEST_PASSWORD } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useExportCsv } from '@/queries/account';
import { useUser } from '@/queries/profile';
import { useScanEdits, useTagSuggestions } from '@/queries/scan-edits';
import { useScans } from '@/queries/scans';

import { useSession } from './context';
import { useDeleteAccount, useLogIn, useLogOut, useSessionMode } from './hooks';

/** Matches the first account's id, name, email, scan, note, tag and export. */
const FIRST_ACCOUNT_PATTERN = /user-1|alex|private|\.csv/i;

function useSubject() {
    return {
        mode: useSessionMode(),
        shownData: [useUser().data, useScans().data, useTagSuggestions()],
        queryClient: useSession().queryClient,
        logIn: useLogIn().mutate,
        logOut: useLogOut().mutate,
        deleteAccount: useDeleteAccount().mutate,
        exportCsv: useExportCsv().mutate,
        ...useScanEdits('private-scan'),
    };
}

function renderFirstAccount() {
    const scans = [buildScan({ id: 'private-scan', note: 'private note', tags: ['private tag'] })];
    return renderSessionHook(useSubject, { scans });
}

async function switchAccount({ api, result, runAction }) {
    const user = buildUser({ id: 'user-2', name: 'Sam', email: 'sam@example.com' });
    api.addAccount({ user, password: TEST_PASSWORD, scanner: null }, [buildScan({ id: 'sam-1' })]);
    await runAction(() => result.current.logOut());
    await runAction(() => result.current.logIn({ email: user.email, password: TEST_PASSWORD }));
}

/** Everything that is shown, held in the query cache, or stored on the phone. */
function serializeAppData({ result, services }) {
    return JSON.stringify([
        result.current.shownData,
        result.current.queryClient.getQueriesData({}).map(([, data]) => data),
        [...services.storage.keyValueStore.items],
        [...services.fileCache.files.keys()],
    ]);
}

/** Delays the next call of object[methodName] until the returned function is called. */
function holdNextCall(object, methodName) {
    const callMethod = object[methodName].bind(object);
    let releaseCall;
    const hold = new Promise((resolve) => (releaseCall = resolve));
    jest.spyOn(object, methodName).mockImplementationOnce((...values) =>
        hold.then(() => callMethod(...values)),
    );
    return releaseCall;
}

test('log-out erases the account’s data, exports and unsent edits, also offline', async () => {
    const app = await renderFirstAccount();
    await app.runAction(() => app.result.current.exportCsv());
    await app.setOffline(true);
    await app.runAction(() => app.result.current.setNote('private unsent note'));

    await app.runAction(() => app.result.current.logOut());

    expect(serializeAppData(app)).not.toMatch(FIRST_ACCOUNT_PATTERN);
    expect(app.services.storage.tokenStore.refreshToken).toBeNull();
});

test('log-out ends the session on the server', async () => {
    const { result, api, runAction } = await renderFirstAccount();

    await runAction(() => result.current.logOut());

    expect(api.sessions.size).toBe(0);
});

test('deleting the account erases its data', async () => {
    const app = await renderFirstAccount();

    await app.runAction(() => app.result.current.deleteAccount({ password: TEST_PASSWORD }));

    expect(app.api.accounts.size).toBe(0);
    expect(serializeAppData(app)).not.toMatch(FIRST_ACCOUNT_PATTERN);
});

test.each([
    'POST /auth/refresh',
    'GET /me',
    'GET /scans',
    'GET /tags',
    'GET /scans/:id/files/:name',
    'GET /export.csv',
    'PATCH /scans/:id',
])('a late response to %s leaves nothing for the next account', async (route) => {
    const app = await renderFirstAccount();
    app.api.completeScan('private-scan');
    const requestCount = app.api.countRequests(route);
    const releaseResponses = app.api.holdResponses(route);
    await app.relaunchApp();
    await app.runAction(() => app.result.current.exportCsv());
    await app.runAction(() => app.result.current.setTags(['private edit']));
    expect(app.api.countRequests(route)).toBeGreaterThan(requestCount);
    await switchAccount(app);

    await app.runAction(releaseResponses);

    expect(serializeAppData(app)).not.toMatch(FIRST_ACCOUNT_PATTERN);
    await app.relaunchApp();
    expect(app.result.current.shownData).toMatchObject([{ name: 'Sam' }, [{ id: 'sam-1' }], []]);
});

test('a file that is being written during log-out is erased', async () => {
    const app = await renderFirstAccount();
    const releaseWrite = holdNextCall(app.services.fileCache, 'writeFile');
    await app.runAction(() => app.result.current.exportCsv());
    await switchAccount(app);

    await app.runAction(releaseWrite);

    expect(serializeAppData(app)).not.toMatch(FIRST_ACCOUNT_PATTERN);
});

test('a token that is being written during log-out is not used by the next account', async () => {
    const app = await renderFirstAccount();
    const releaseWrite = holdNextCall(app.services.storage.tokenStore, 'setRefreshToken');
    await app.relaunchApp();
    await switchAccount(app);

    await app.runAction(releaseWrite);
    await app.relaunchApp();

    expect(app.result.current.shownData[0].name).toBe('Sam');
});

test('the next launch completes an interrupted log-out', async () => {
    const app = await renderFirstAccount();
    holdNextCall(app.services.fileCache, 'deleteAllFiles');
    await app.runAction(() => app.result.current.logOut());

    await app.relaunchApp();

    expect(serializeAppData(app)).not.toMatch(FIRST_ACCOUNT_PATTERN);
});

describe('when the session expires with an unsent edit', () => {
    async function expireSession() {
        const app = await renderFirstAccount();
        app.api.revokeSessions();
        await app.runAction(() => app.result.current.setTags(['unsent']));
        return app;
    }

    test('scans and files are erased', async () => {
        const app = await expireSession();

        expect(serializeAppData(app)).not.toMatch(/alex|private note|model\.glb/i);
    });

    test('the account’s next log-in sends the edit', async () => {
        const { result, api, runAction, relaunchApp } = await expireSession();
        await relaunchApp();

        await runAction(() => result.current.logIn({ email: TEST_EMAIL, password: TEST_PASSWORD }));

        expect(api.getScan('private-scan').tags).toEqual(['unsent']);
    });

    test.each([
        ['with', buildScanner()],
        ['without', null],
    ])('a download that predates the edit does not hide it, %s a scanner', async (_, scanner) => {
        const { result, api, account, runAction, advanceTime } = await expireSession();
        account.scanner = scanner;
        api.failRequests('PATCH /scans/:id', { status: 429, count: 1 });
        const releaseResponses = api.holdResponses('GET /scans');
        await runAction(() => result.current.logIn({ email: TEST_EMAIL, password: TEST_PASSWORD }));
        await advanceTime(10_000);

        await runAction(releaseResponses);

        expect(result.current.shownData[1]).toMatchObject([{ tags: ['unsent'] }]);
    });
});
