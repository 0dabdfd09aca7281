import { screen } from '@testing-library/react-native';

import { fillField, getButton, pressButton } from '@test/interactions';
import { renderSetup, submitWifi } from '@test/render-setup';

async function renderWifiStep() {
    const app = await renderSetup('/setup?step=pair');
    await pressButton(/Statura 0001/);
    return app;
}

test('the credentials go to the scanner and only the claim token to the server', async () => {
    const app = await renderWifiStep();

    await submitWifi('Café', 'wifi-password');

    expect(app.scannerLink.sentCredentials).toEqual([{ ssid: 'Café', password: 'wifi-password' }]);
    expect(app.api.getRequestBodies('PUT /scanner')).toEqual([
        { claimToken: 'claim-token', bleId: 'ble-1' },
    ]);
});

test('re-pairing ends without the tutorial', async () => {
    await renderWifiStep();
    await submitWifi();

    await pressButton('Done');

    expect(screen).toHavePathname('/');
});

test('an empty network name shows an inline error', async () => {
    await renderWifiStep();

    await submitWifi('');

    expect(screen.getByText('Enter your Wi-Fi name.')).toBeOnTheScreen();
});

test.each([
    ['wifiFailed', /Check the name and password/],
    ['notAuthorized', /Press the button at the top of the tower/],
    ['connectionLost', /connection to the scanner dropped/],
    ['protocolError', /didn’t answer like a compatible scanner/],
] as const)('explains the error %s and keeps the password', async (errorCode, expectedText) => {
    const app = await renderWifiStep();
    app.scannerLink.errorCodes = { sendWifi: errorCode };

    await submitWifi('Home', 'wifi-password');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('wifi-password');
});

test('a failed join names a trailing space as the likely cause', async () => {
    const app = await renderWifiStep();
    app.scannerLink.errorCodes = { sendWifi: 'wifiFailed' };

    await submitWifi('Home ');

    expect(screen.getByRole('alert')).toHaveTextContent(/starts or ends with a space/);
});

test('Connect reconnects after a dropped connection', async () => {
    const app = await renderWifiStep();
    app.scannerLink.connectedDeviceId = null;

    await submitWifi();

    expect(screen.getByRole('heading', { name: 'Your scanner is ready' })).toBeOnTheScreen();
});

test('a retry after an expired claim asks the scanner for a new token', async () => {
    const app = await renderWifiStep();
    app.api.failRequests('PUT /scanner', { status: 409, code: 'invalid_claim_token', count: 1 });
    await submitWifi();
    expect(screen.getByRole('alert')).toHaveTextContent(/Pairing took too long/);

    await pressButton('Connect');

    expect(app.scannerLink.sentCredentials).toHaveLength(2);
});

test('a retry after a network failure reuses the claim token', async () => {
    const app = await renderWifiStep();
    app.api.isReachable = false;
    await submitWifi();
    await app.setOffline(false);
    await app.advanceTime(30_000);

    await pressButton('Connect');

    expect(screen.getByRole('heading', { name: 'Your scanner is ready' })).toBeOnTheScreen();
    expect(app.scannerLink.sentCredentials).toHaveLength(1);
});

test('Connect is disabled offline', async () => {
    const app = await renderWifiStep();

    await app.setOffline(true);

    expect(getButton('Connect')).toBeDisabled();
});

test('going back to the list keeps what was typed', async () => {
    await renderWifiStep();
    await fillField('Wi-Fi name', 'Home');

    await pressButton('Back');
    await pressButton(/Statura 0001/);

    expect(screen.getByLabelText('Wi-Fi name')).toHaveDisplayValue('Home');
});

test('closing with typed text asks first', async () => {
    await renderWifiStep();
    await fillField('Wi-Fi name', 'Home');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
