import { buildScan, buildUser, TEST_EMAIL, TEST_PASSWORD } from '@test/factories';
import { renderSessionHook } from '@test/render-session';

import { useHealthConnection } from '@/queries/health';
import { useLogIn, useLogOut } from '@/session/hooks';

const GUEST = buildUser({ id: 'user-2', email: 'sam@example.com', healthConnected: true });

function useSubject() {
    return { ...useHealthConnection(), logIn: useLogIn().mutate, logOut: useLogOut().mutate };
}

/** The first account connects the health store and logs out. Then email logs in. */
async function logInAfterOwner(email) {
    const app = await renderSessionHook(useSubject);
    const { api, result, runAction } = app;
    api.addAccount({ user: GUEST, password: TEST_PASSWORD, scanner: null }, [
        buildScan({ id: 'guest-scan' }),
    ]);
    await runAction(() => result.current.connect.mutate());
    await runAction(() => result.current.logOut());
    await runAction(() => result.current.logIn({ email, password: TEST_PASSWORD }));
    return app;
}

test('an account that is connected on another phone writes nothing to this one', async () => {
    const { result, services } = await logInAfterOwner(GUEST.email);

    expect(services.healthStore.writeCount).toBe(0);
    expect(result.current.status).toBe('revoked');
});

test('that account writes its scans after it reconnects on this phone', async () => {
    const { result, services, runAction } = await logInAfterOwner(GUEST.email);

    await runAction(() => result.current.connect.mutate());

    expect(services.healthStore.samples.has('guest-scan:weight')).toBe(true);
});

test('the account that connected is still connected after its next log-in', async () => {
    const { result } = await logInAfterOwner(TEST_EMAIL);

    expect(result.current.status).toBe('connected');
});
