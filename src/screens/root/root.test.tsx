import { screen } from '@testing-library/react-native';

import { buildDailyScans } from '@test/daily-scans';
import { pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/render-app';

test.each([
    ['signedOut', '/', '/welcome'],
    ['signedOut', '/measure', '/welcome'],
    ['account', '/log-in', '/'],
    ['sample', '/scan/import', '/'],
])('in mode %s, %s opens %s', async (mode, url, expectedPathname) => {
    const app = await renderApp({ mode, url });

    expect(app.getPathname()).toBe(expectedPathname);
});

test('an unknown link offers the way home', async () => {
    const app = await renderApp({ url: '/no-such-screen' });

    await pressButton('Go home');

    expect(app.getPathname()).toBe('/');
});

test('Welcome explains a session that the server ended', async () => {
    const app = await renderApp();
    app.api.revokeSessions();

    await app.relaunchApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your session has ended/);
});

test('a retry opens the app after storage failed to open', async () => {
    const app = await renderApp();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(app.services, 'openStorage').mockRejectedValueOnce(new Error('keychain is locked'));
    await app.relaunchApp();

    await pressButton('Try again');

    expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('going offline is announced once, however many screens are mounted', async () => {
    const app = await renderApp();
    await pressTab('More');

    await app.setOffline(true);

    expect(app.services.screenReader.announcements).toEqual(['You’re offline.']);
});

describe('shortly after launch', () => {
    async function renderPreloadedApp() {
        const app = await renderApp({ scans: buildDailyScans(2, '2026-06-12') });
        await app.advanceTime(1000);
        return app;
    }

    test('the other tabs are mounted', async () => {
        await renderPreloadedApp();

        expect(screen.getByText('Torso', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    test('Compare has no 3D viewer yet', async () => {
        const app = await renderPreloadedApp();

        expect(app.services.viewerPages).toHaveLength(0);
    });
});
