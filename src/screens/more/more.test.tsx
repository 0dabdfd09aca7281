import { screen } from '@testing-library/react-native';

import { buildScan, buildScanner } from '@test/factories';
import { fillField, getButton, pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/more';

test.each([
    ['Alex Rivera', '/settings/account'],
    ['Scanner', '/settings/scanner'],
    ['Units', '/settings/units'],
    ['Appearance', '/settings/appearance'],
    ['First-scan tutorial', '/tutorial'],
    ['Setup guide', '/setup-guide'],
    ['Contact us', '/settings/contact'],
    ['Privacy', '/settings/privacy'],
])('%s opens %s', async (buttonName, expectedPathname) => {
    const app = await renderApp({ url });

    await pressButton(buttonName);

    expect(app.getPathname()).toBe(expectedPathname);
});

test('shows the app version', async () => {
    await renderApp({ url });

    expect(screen.getByText('Statura 1.2.3')).toBeOnTheScreen();
});

test('the initial of a name is a whole code point', async () => {
    await renderApp({ url, user: { name: '𠮷田' } });

    expect(screen.getByText('𠮷', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('the scanner row', () => {
    function getScannerRow() {
        return getButton('Scanner');
    }

    test.each([
        [/Online/, buildScanner({ status: 'online' })],
        [/Offline/, buildScanner({ status: 'offline' })],
        [/Not paired/, null],
    ])('shows %s', async (expectedText, scanner) => {
        await renderApp({ url, scanner });

        expect(getScannerRow()).toHaveTextContent(expectedText);
    });

    test('refetches the status on a return to the tab', async () => {
        const app = await renderApp({ url, scanner: buildScanner({ status: 'online' }) });
        await pressTab('Graphs');
        app.account.scanner = buildScanner({ status: 'offline' });

        await pressTab('More');
        await app.advanceTime(0);

        expect(getScannerRow()).toHaveTextContent(/Offline/);
    });

    test('shows no status while the phone is offline', async () => {
        const app = await renderApp({ url, scanner: buildScanner({ status: 'online' }) });

        await app.setOffline(true);

        expect(getScannerRow()).toHaveTextContent('Scanner');
    });
});

describe('log out', () => {
    test('opens Welcome after confirmation', async () => {
        const app = await renderApp({ url });

        await pressButton('Log out');
        await pressButton('Log out of this phone');

        expect(app.getPathname()).toBe('/welcome');
    });

    test('can be cancelled', async () => {
        const app = await renderApp({ url });

        await pressButton('Log out');
        await pressButton('Stay logged in');

        expect(app.getPathname()).toBe('/more');
        expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
    });

    test('warns of unsent edits', async () => {
        const app = await renderApp({ url: '/scan/scan-1', scans: [buildScan({ id: 'scan-1' })] });
        await app.setOffline(true);
        await fillField('Notes', 'After the holidays');
        await app.relaunchApp({ url });

        await pressButton('Log out');

        expect(screen.getByText(/^1 change .* will be lost/)).toBeOnTheScreen();
        expect(getButton('Discard and log out')).toBeOnTheScreen();
    });
});

describe('in sample mode', () => {
    test('the account’s controls are hidden', async () => {
        await renderApp({ url, mode: 'sample' });

        expect(getButton('Units')).toBeOnTheScreen();
        expect(
            screen.queryByRole('button', { name: /Account|Scanner|Appearance|Log out/ }),
        ).toBeNull();
    });

    test('Exit opens Welcome', async () => {
        const app = await renderApp({ url, mode: 'sample' });

        await pressButton('Exit sample mode');

        expect(app.getPathname()).toBe('/welcome');
    });
});
