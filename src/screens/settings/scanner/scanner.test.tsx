import { screen } from '@testing-library/react-native';

import { buildScanner } from '@test/factories';
import { getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/settings/scanner';

test.each([
    ['online', 'Ready for your next scan.'],
    ['offline', /Check that it’s plugged in/],
    ['paired', /Waiting to hear from your scanner/],
] as const)('explains the status %s', async (status, expectedText) => {
    await renderApp({ url, scanner: buildScanner({ status }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('follows a scanner that comes online', async () => {
    const app = await renderApp({ url, scanner: buildScanner({ status: 'offline' }) });

    app.account.scanner = buildScanner({ status: 'online' });
    await app.advanceTime(3000);

    expect(screen.getByText('Online')).toBeOnTheScreen();
});

test.each(['Change Wi-Fi', 'Pair again'])('%s opens the pair step', async (buttonName) => {
    await renderApp({ url, scanner: buildScanner() });

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name: 'Pair your scanner' })).toBeOnTheScreen();
});

test('forgets the scanner after confirmation', async () => {
    const app = await renderApp({ url, scanner: buildScanner() });

    await pressButton('Forget scanner');
    await pressButton('Forget');

    expect(await screen.findByText('No scanner paired')).toBeOnTheScreen();
    expect(app.account.scanner).toBeNull();
});

test('Cancel keeps the scanner', async () => {
    const app = await renderApp({ url, scanner: buildScanner() });

    await pressButton('Forget scanner');
    await pressButton('Cancel');
    await app.advanceTime(0);

    expect(app.account.scanner).not.toBeNull();
});

test('Forget scanner is disabled offline', async () => {
    const app = await renderApp({ url, scanner: buildScanner() });

    await app.setOffline(true);

    expect(getButton('Forget scanner')).toBeDisabled();
});

test('the status is unknown while the phone is offline', async () => {
    const app = await renderApp({ url, scanner: buildScanner({ status: 'online' }) });

    await app.setOffline(true);

    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test('offers setup when no scanner is paired', async () => {
    await renderApp({ url });

    await pressButton('Set up scanner');

    expect(await screen.findByRole('heading', { name: 'Unbox your scanner' })).toBeOnTheScreen();
});

test('shows a skeleton while the status loads', async () => {
    await renderApp({ url, prepareApp: ({ api }) => api.holdResponses('GET /scanner') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the status does not load', async () => {
    await renderApp({
        url,
        prepareApp: ({ api }) =>
            api.failRequests('GET /scanner', { status: 429, code: 'rate_limited' }),
    });

    expect(getButton('Try again')).toBeOnTheScreen();
});
