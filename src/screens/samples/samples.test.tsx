import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function openSample(mode: 'signedOut' | 'account') {
    const app = await renderApp({ mode });
    await pressButton('Explore samples');
    await pressButton(/Maya/);
    return app;
}

test('choosing a sample opens the Scans tab under its banner', async () => {
    const app = await openSample('signedOut');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Maya · simulated sample')).toBeOnTheScreen();
});

test('exiting a sample with no account returns to Welcome', async () => {
    const app = await openSample('signedOut');

    await pressButton('Exit sample');

    expect(app.getPathname()).toBe('/welcome');
});

test('exiting a sample with an account returns to its own scans', async () => {
    await openSample('account');

    await pressButton('Exit sample');

    expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('exiting from a sample’s scan returns to the account’s own scans', async () => {
    const app = await openSample('account');
    await pressButton(/28\.0/);

    await pressButton('Exit sample');

    expect(app.getPathname()).toBe('/');
});

test('an account with scans opens a sample from More', async () => {
    const app = await renderApp({ url: '/more', scans: [buildScan()] });

    await pressButton('Explore samples');
    await pressButton(/Maya/);

    expect(app.getPathname()).toBe('/');
});

test('the picker shows a skeleton while loading', async () => {
    await renderApp({
        mode: 'signedOut',
        url: '/samples',
        prepareApp: ({ api }) => api.holdResponses('GET /samples'),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a retry after a failure lists the three samples', async () => {
    await renderApp({
        mode: 'signedOut',
        url: '/samples',
        prepareApp: ({ api }) =>
            api.failRequests('GET /samples', { status: 429, code: 'rate_limited', count: 1 }),
    });

    await pressButton('Try again');

    expect(screen.getAllByRole('button', { name: /Maya|Jonas|Victor/ })).toHaveLength(3);
});
