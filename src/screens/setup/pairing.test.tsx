import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getButton, pressButton } from '@test/interactions';
import { renderSetup } from '@test/render-setup';

const PAIR_URL = '/setup?step=pair';
const SCANNER_NAME = /Statura 0001/;

function emitAppState(state: string) {
    const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
    return act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test.each([
    [-60, 'Strong signal'],
    [-75, 'Fair signal'],
    [-76, 'Weak signal. Move closer'],
])('lists a scanner at %d dBm with "%s"', async (rssiDbm, expectedText) => {
    await renderSetup(PAIR_URL, { nearbyScanners: [{ id: 'a', name: 'Statura 0001', rssiDbm }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a later advertisement updates the signal and keeps the name', async () => {
    await renderSetup(PAIR_URL, {
        nearbyScanners: [
            { id: 'a', name: 'Statura 0001', rssiDbm: -90 },
            { id: 'a', name: null, rssiDbm: -40 },
        ],
    });

    expect(getButton(/signal/)).toHaveTextContent('Statura 0001Strong signal');
});

test('denied permission links to Settings', async () => {
    const app = await renderSetup(PAIR_URL, { errorCodes: { scanDevices: 'permissionDenied' } });

    await pressButton('Open Settings');

    expect(app.services.device.openSettingsCount).toBe(1);
});

test('returning from Settings restarts the search', async () => {
    const app = await renderSetup(PAIR_URL, { errorCodes: { scanDevices: 'permissionDenied' } });
    app.scannerLink.errorCodes = {};

    await emitAppState('background');
    await emitAppState('active');

    expect(screen.getByText(SCANNER_NAME)).toBeOnTheScreen();
});

test.each([
    ['bluetoothOff', /Bluetooth is off/],
    ['bluetoothUnsupported', /doesn’t support Bluetooth/],
    ['locationOff', /needs Location turned on/],
] as const)('explains the search error %s', async (errorCode, expectedText) => {
    await renderSetup(PAIR_URL, { errorCodes: { scanDevices: errorCode } });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('Try again finds the scanner once Bluetooth is on', async () => {
    const app = await renderSetup(PAIR_URL, { errorCodes: { scanDevices: 'bluetoothOff' } });
    app.scannerLink.errorCodes = {};

    await pressButton('Try again');

    expect(screen.getByText(SCANNER_NAME)).toBeOnTheScreen();
});

test('reports that nothing was found after 15 seconds', async () => {
    const app = await renderSetup(PAIR_URL, { nearbyScanners: [] });
    expect(screen.getByText('Looking for scanners…')).toBeOnTheScreen();

    await app.advanceTime(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/No scanner found/);
});

test('a failed connection returns to the list with its cause', async () => {
    await renderSetup(PAIR_URL, { errorCodes: { connectDevice: 'connectionFailed' } });

    await pressButton(SCANNER_NAME);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t connect/);
    expect(getButton(SCANNER_NAME)).toBeEnabled();
});

test('waits for the scanner’s button before the Wi-Fi step', async () => {
    const app = await renderSetup(PAIR_URL, { isButtonPressed: false });
    await pressButton(SCANNER_NAME);
    expect(screen.getByText(/confirm it’s yours/)).toBeOnTheScreen();

    app.scannerLink.isButtonPressed = true;
    await app.advanceTime(500);

    expect(screen.getByRole('heading', { name: 'Connect it to Wi-Fi' })).toBeOnTheScreen();
});

test('reports a connection that drops before the button is pressed', async () => {
    const app = await renderSetup(PAIR_URL, { isButtonPressed: false });
    await pressButton(SCANNER_NAME);

    app.scannerLink.connectedDeviceId = null;
    await app.advanceTime(500);

    expect(screen.getByRole('alert')).toHaveTextContent(/connection to the scanner dropped/);
});

test('selecting a scanner stops the search', async () => {
    const app = await renderSetup(PAIR_URL);

    await pressButton(SCANNER_NAME);

    expect(app.scannerLink).toMatchObject({ isScanning: false, connectedDeviceId: 'ble-1' });
});

test('leaving setup disconnects the scanner', async () => {
    const app = await renderSetup(PAIR_URL);
    await pressButton(SCANNER_NAME);

    await pressButton('Close');

    expect(app.scannerLink.connectedDeviceId).toBeNull();
});
