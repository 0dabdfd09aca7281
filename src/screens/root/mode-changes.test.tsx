import { fireEvent, screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { fillField, getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function expireSession(app) {
    app.api.revokeSessions();
    await app.advanceTime(60_000);
    await app.enterForeground();
}

describe('when the session expires', () => {
    test('a screen with unsaved changes and an open sheet yields to Welcome', async () => {
        const app = await renderApp({ scans: [buildScan()] });
        await pressButton(/30\.0/);
        await fillField('New tag', 'unsaved');
        await pressButton('Delete scan');

        await expireSession(app);

        expect(app.getPathname()).toBe('/welcome');
        expect(getButton('Log in')).toBeOnTheScreen();
    });

    test('a screen that needs no account yields to Welcome, which explains why', async () => {
        const app = await renderApp({ url: '/more' });
        await pressButton(/Appearance/);
        await expireSession(app);

        await pressButton('Back');

        expect(screen.getByRole('alert')).toHaveTextContent(/Your session has ended/);
    });

    test('the open sample picker still opens a sample', async () => {
        const app = await renderApp();
        await pressButton('Explore samples');
        await expireSession(app);

        await pressButton(/Maya/);

        expect(getButton(/28\.0/)).toBeOnTheScreen();
    });
});

test('a double tap opens a screen once', async () => {
    const app = await renderApp({ mode: 'signedOut' });
    const button = getButton('Log in');
    await app.runAction(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    await pressButton('Back');

    expect(app.getPathname()).toBe('/welcome');
});
