import { resetPeripheral } from '@test/fakes/ble-module';
import { type FakePeripheral, STATE_UUID } from '@test/fakes/ble-peripheral';
import { BleErrorCode } from 'react-native-ble-plx';

import { BluetoothScannerLink } from './scanner-link';

jest.mock('./permission');
jest.mock('react-native-ble-plx', () => {
    const { NativeModules } = jest.requireActual('react-native');
    NativeModules.BlePlx = jest.requireActual('@test/fakes/ble-module').bleModule;
    return jest.requireActual('react-native-ble-plx');
});

const CLAIM_URL = 'https://api.example.com/claim?token=Zk3-v9_Qw8LmN2pR';

let peripheral: FakePeripheral;
let link: BluetoothScannerLink;

beforeEach(() => {
    jest.useFakeTimers();
    peripheral = resetPeripheral();
    link = new BluetoothScannerLink();
});

describe('scanDevices', () => {
    let controller: AbortController;

    async function startScan() {
        controller = new AbortController();
        const onScanner = jest.fn();
        const outcome = link.scanDevices(onScanner, controller.signal).catch((error) => error);
        await jest.advanceTimersByTimeAsync(0);
        return { onScanner, outcome };
    }

    afterEach(() => controller.abort());

    test('reports a scanner with its signal strength', async () => {
        const { onScanner } = await startScan();

        peripheral.sendAdvertisement(-52);

        expect(onScanner.mock.calls).toEqual([
            [{ id: 'AA:BB:CC:00:00:01', name: 'Statura 0001', rssiDbm: -52 }],
        ]);
    });

    test('ignores an advertisement with no signal reading', async () => {
        const { onScanner } = await startScan();

        peripheral.sendAdvertisement(127);

        expect(onScanner).not.toHaveBeenCalled();
    });

    test('scans once, without an error, when the radio goes from Unknown to PoweredOn', async () => {
        peripheral.radioState = 'Unknown';
        const { outcome } = await startScan();
        expect(peripheral.scanCount).toBe(0);

        peripheral.setRadioState('PoweredOn');
        peripheral.setRadioState('PoweredOn');
        controller.abort();

        expect(await outcome).toBeUndefined();
        expect(peripheral.scanCount).toBe(1);
    });

    test('starts without waiting for a pending connection attempt', async () => {
        peripheral.isResponsive = false;
        void Promise.allSettled([link.connectDevice(peripheral.id)]);
        await jest.advanceTimersByTimeAsync(0);

        await startScan();

        expect(peripheral.isScanning).toBe(true);
    });

    test('disconnects first, so that the scanner advertises again', async () => {
        await link.connectDevice(peripheral.id);

        await startScan();

        expect(peripheral.isConnected).toBe(false);
    });

    test('stops the scan when the signal aborts', async () => {
        const { outcome } = await startScan();

        controller.abort();
        await outcome;

        expect(peripheral).toMatchObject({ scanCount: 1, isScanning: false });
    });

    test.each([
        ['PoweredOff', 'bluetoothOff'],
        ['Unauthorized', 'permissionDenied'],
        ['Unsupported', 'bluetoothUnsupported'],
    ])('rejects the radio state %s with %s', async (radioState, code) => {
        peripheral.radioState = radioState;

        const { outcome } = await startScan();

        expect(await outcome).toMatchObject({ code });
    });

    test('rejects when Bluetooth is turned off during the scan', async () => {
        const { outcome } = await startScan();

        peripheral.setRadioState('PoweredOff');

        expect(await outcome).toMatchObject({ code: 'bluetoothOff' });
    });

    test('rejects when location services are off', async () => {
        const { outcome } = await startScan();

        peripheral.failScan(BleErrorCode.LocationServicesDisabled);

        expect(await outcome).toMatchObject({ code: 'locationOff' });
    });
});

test('connectDevice rejects a scanner that is out of range', async () => {
    peripheral.isInRange = false;

    await expect(link.connectDevice(peripheral.id)).rejects.toMatchObject({
        code: 'connectionFailed',
    });
});

test('disconnectDevice closes a connection that is still opening', async () => {
    await Promise.allSettled([link.connectDevice(peripheral.id), link.disconnectDevice()]);

    expect(peripheral.isConnected).toBe(false);
});

test('disconnectDevice resolves after the scanner has disconnected', async () => {
    await link.connectDevice(peripheral.id);
    peripheral.dropConnection();

    await expect(link.disconnectDevice()).resolves.toBeUndefined();
});

test.each([
    [0x01, 'authorizationRequired'],
    [0x02, 'authorized'],
])('getStatus reads the Improv state %d as %s', async (state, expectedStatus) => {
    peripheral.values.set(STATE_UUID, Buffer.from([state]));
    await link.connectDevice(peripheral.id);

    expect(await link.getStatus()).toBe(expectedStatus);
});

test('getStatus is disconnected after the connection drops', async () => {
    await link.connectDevice(peripheral.id);
    peripheral.dropConnection();

    expect(await link.getStatus()).toBe('disconnected');
});

describe('sendWifi', () => {
    async function sendWifi(ssid = 'Home', password = 'secret-password') {
        await link.connectDevice(peripheral.id);
        const outcome = link.sendWifi(ssid, password).catch((error) => error);
        await jest.advanceTimersByTimeAsync(0);
        return { outcome };
    }

    test('delivers all 100 bytes of the longest credentials at MTU 23', async () => {
        peripheral.mtu = 23;

        await sendWifi('s'.repeat(32), 'p'.repeat(63));

        expect(peripheral.receivedCommand.toString('hex')).toBe(
            `016120${'73'.repeat(32)}3f${'70'.repeat(63)}b1`,
        );
    });

    test.each([23, 185])('resolves with the claim token at MTU %d', async (mtu) => {
        peripheral.mtu = mtu;
        const { outcome } = await sendWifi();

        peripheral.notifyError(0x00);
        peripheral.notifyResult(CLAIM_URL);

        expect(await outcome).toBe('Zk3-v9_Qw8LmN2pR');
    });

    test('resolves when the scanner disconnects after it is provisioned', async () => {
        const { outcome } = await sendWifi();

        peripheral.notifyResult(CLAIM_URL);
        peripheral.dropConnection();

        expect(await outcome).toBe('Zk3-v9_Qw8LmN2pR');
    });

    test('rejects when the scanner disconnects before it is provisioned', async () => {
        const { outcome } = await sendWifi();

        peripheral.dropConnection();

        expect(await outcome).toMatchObject({ code: 'connectionLost' });
    });

    test.each([
        [0x01, 'protocolError'],
        [0x03, 'wifiFailed'],
        [0x04, 'notAuthorized'],
        [0xff, 'protocolError'],
    ])('rejects the Improv error %d with %s', async (errorState, code) => {
        const { outcome } = await sendWifi();

        peripheral.notifyError(errorState);

        expect(await outcome).toMatchObject({ code });
    });

    test('rejects a result with no claim token', async () => {
        const { outcome } = await sendWifi();

        peripheral.notifyResult('http://192.168.1.20/');

        expect(await outcome).toMatchObject({ code: 'protocolError' });
    });

    test('rejects when no result arrives within 90 seconds', async () => {
        const { outcome } = await sendWifi();

        await jest.advanceTimersByTimeAsync(90_000);

        expect(await outcome).toMatchObject({ code: 'connectionLost' });
    });

    test('removes its monitors after an error', async () => {
        const { outcome } = await sendWifi();

        peripheral.notifyError(0x03);
        await outcome;

        expect(peripheral.monitors.size).toBe(0);
    });
});
