import { buildScan, buildScanner, TEST_EMAIL, TEST_PASSWORD } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useProfile, useSetUnits, useUnits, useUser } from '@/queries/profile';
import { useSamples } from '@/queries/samples';
import { useScans } from '@/queries/scans';

import {
    useIsSessionExpired,
    useLogIn,
    useSampleMode,
    useSessionMode,
    useSetupPrompt,
    useSignUp,
} from './hooks';
import { usePreferences } from './preferences';

const CREDENTIALS = { email: TEST_EMAIL, password: TEST_PASSWORD };

function useSubject() {
    return {
        mode: useSessionMode(),
        isSessionExpired: useIsSessionExpired(),
        signUp: useSignUp().mutate,
        logIn: useLogIn().mutate,
        name: useUser().data?.name,
        profile: useProfile(),
        scanIds: useScans().data?.map((scan) => scan.id),
        samples: useSamples().data,
        units: useUnits(),
        setUnits: useSetUnits().mutate,
        preferences: usePreferences(),
        ...useSetupPrompt(),
        ...useSampleMode(),
    };
}

test('setup is pending in the first render after sign-up', async () => {
    const { result, runAction } = await renderSessionHook(useSubject, { mode: 'signedOut' });

    await runAction(() => result.current.signUp({ ...CREDENTIALS, email: 'new@example.com' }));

    expect(result.values.find(({ mode }) => mode === 'account').isSetupPending).toBe(true);
});

test.each([
    ['no scanner and no scan', true, {}],
    ['a scanner', false, { scanner: buildScanner() }],
    ['an imported scan', false, { scans: [buildScan({ scannerId: null })] }],
])('after a log-in with %s, isSetupPending is %s', async (_name, expected, options) => {
    const app = await renderSessionHook(useSubject, { mode: 'signedOut', ...options });

    await app.runAction(() => app.result.current.logIn(CREDENTIALS));

    expect(app.result.values.find(({ mode }) => mode === 'account').isSetupPending).toBe(expected);
});

test('the session survives repeated relaunches', async () => {
    const { result, ...app } = await renderSessionHook(useSubject, { mode: 'signedOut' });
    await app.runAction(() => result.current.logIn(CREDENTIALS));
    await app.relaunchApp();
    app.account.user.name = 'Renamed on another phone';

    await app.relaunchApp();

    expect(result.current).toMatchObject({ mode: 'account', name: 'Renamed on another phone' });
});

test('a refused refresh signs out and reports the expiry', async () => {
    const { result, api, relaunchApp } = await renderSessionHook(useSubject);
    api.revokeSessions();

    await relaunchApp();

    expect(result.current).toMatchObject({ mode: 'signedOut', isSessionExpired: true });
});

test('a timed-out refresh that arrives after its retry logs nobody out', async () => {
    const { result, api, relaunchApp, advanceTime } = await renderSessionHook(useSubject);
    api.delayNextRequest('POST /auth/refresh');
    await relaunchApp();
    await advanceTime(5000);

    api.deliverDelayedRequests();
    await relaunchApp();

    expect(result.current.mode).toBe('account');
});

test.each([
    ['POST /auth/login', 'Sam'],
    ['GET /scanner', 'Alex Rivera'],
])(
    'a sign-up while a log-in waits for %s opens only the account of %s',
    async (route, expectedName) => {
        const { result, api, runAction } = await renderSessionHook(useSubject, {
            mode: 'signedOut',
        });
        const releaseResponses = api.holdResponses(route);
        await runAction(() => result.current.logIn(CREDENTIALS));
        await runAction(() =>
            result.current.signUp({ ...CREDENTIALS, email: 'sam@example.com', name: 'Sam' }),
        );

        await runAction(releaseResponses);

        const shownNames = result.values.map(({ name }) => name).filter(Boolean);
        expect([...new Set(shownNames)]).toEqual([expectedName]);
        expect(api.sessions.size).toBe(1);
    },
);

test('no token is written to the key-value store', async () => {
    const { services } = await renderSessionHook(useSubject);

    const storedText = [...services.storage.keyValueStore.items.values()].join();

    expect(storedText).not.toMatch(/access-|refresh-/);
});

describe.each(['account', 'signedOut'])('sample mode, entered from %s', (mode) => {
    async function enterSample() {
        const app = await renderSessionHook(useSubject, { mode, scans: [buildScan()] });
        await app.runAction(() => app.result.current.enterSample(app.result.current.samples[1]));
        return app;
    }

    test('shows the sample’s profile and scans', async () => {
        const { result } = await enterSample();

        expect(result.current).toMatchObject({
            mode: 'sample',
            profile: { id: 'jonas' },
            scanIds: ['jonas-2', 'jonas-1'],
        });
    });

    test('exits to the earlier mode', async () => {
        const { result, runAction } = await enterSample();

        await runAction(() => result.current.exitSample());

        expect(result.current.mode).toBe(mode);
    });
});

describe('units, in a region that uses imperial units', () => {
    function prepareApp({ services }) {
        services.device.region.units = 'imperial';
    }

    test.each([
        ['sample', 'imperial'],
        ['account', 'metric'],
    ])('in %s mode are %s', async (mode, expectedUnits) => {
        const user = { units: 'metric' };
        const { result } = await renderSessionHook(useSubject, { mode, user, prepareApp });

        expect(result.current.units).toBe(expectedUnits);
    });

    test('keep a choice made without an account', async () => {
        const app = await renderSessionHook(useSubject, { mode: 'sample', prepareApp });
        await app.runAction(() => app.result.current.setUnits('metric'));

        await app.relaunchApp();

        expect(app.result.current.units).toBe('metric');
    });
});

test('preferences survive a relaunch', async () => {
    const { result, runAction, relaunchApp } = await renderSessionHook(useSubject);
    await runAction(() => result.current.preferences.setAppearance('light'));

    await relaunchApp();

    expect(result.current.preferences.appearance).toBe('light');
});
