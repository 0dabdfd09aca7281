import { Buffer } from 'node:buffer';

import { COMMAND_UUID, FakePeripheral, SERVICE_UUID } from './ble-peripheral';

const OPERATION_CANCELLED = 2;
const DEVICE_CONNECTION_FAILED = 200;
const DEVICE_NOT_CONNECTED = 205;
const SERVICE_NOT_FOUND = 302;

let peripheral = new FakePeripheral();

/** Replaces the peripheral behind bleModule and returns the new one. */
export function resetPeripheral(): FakePeripheral {
    peripheral = new FakePeripheral();
    return peripheral;
}

function assertCondition(condition: boolean, errorCode: number): void {
    if (!condition) {
        throw new Error(JSON.stringify({ errorCode }));
    }
}

function assertService(serviceUuid: string): void {
    assertCondition(peripheral.isConnected, DEVICE_NOT_CONNECTED);
    assertCondition(serviceUuid === SERVICE_UUID, SERVICE_NOT_FOUND);
}

/** A fake of react-native-ble-plx's native module, so that tests run the library's JavaScript. */
export const bleModule = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',

    createClient: () => undefined,
    addListener: () => undefined,
    removeListeners: () => undefined,
    state: async () => peripheral.radioState,
    isDeviceConnected: async () => peripheral.isConnected,
    discoverAllServicesAndCharacteristicsForDevice: async (id: string) => ({ id }),
    servicesForDevice: async () => [{ uuid: SERVICE_UUID }],

    async startDeviceScan(serviceUuids: string[]) {
        peripheral.scanCount += 1;
        peripheral.isScanning = serviceUuids.includes(SERVICE_UUID);
    },
    async stopDeviceScan() {
        peripheral.isScanning = false;
    },
    async connectToDevice(id: string) {
        if (!peripheral.isResponsive) {
            await new Promise<void>((resolve) => (peripheral.cancelAttempt = resolve));
            throw new Error(JSON.stringify({ errorCode: OPERATION_CANCELLED }));
        }
        assertCondition(peripheral.isInRange && id === peripheral.id, DEVICE_CONNECTION_FAILED);
        peripheral.isConnected = true;
        return { id };
    },
    async cancelDeviceConnection(id: string) {
        peripheral.cancelAttempt?.();
        assertCondition(peripheral.isConnected, DEVICE_NOT_CONNECTED);
        peripheral.dropConnection();
        return { id };
    },
    async readCharacteristicForDevice(_id: string, serviceUuid: string, uuid: string) {
        assertService(serviceUuid);
        return { uuid, value: peripheral.values.get(uuid)?.toString('base64') };
    },
    async writeCharacteristicForDevice(
        _id: string,
        serviceUuid: string,
        uuid: string,
        value: string,
    ) {
        assertService(serviceUuid);
        if (uuid === COMMAND_UUID) {
            peripheral.receiveWrite(Buffer.from(value, 'base64'));
        }
        return { uuid, value };
    },
    async monitorCharacteristicForDevice(
        _id: string,
        serviceUuid: string,
        uuid: string,
        transactionId: string,
    ) {
        assertService(serviceUuid);
        peripheral.monitors.set(uuid, transactionId);
        // The native promise stays pending while the monitor is active.
        await new Promise(() => undefined);
    },
    async cancelTransaction(cancelledId: string) {
        for (const [uuid, transactionId] of peripheral.monitors) {
            if (transactionId === cancelledId) {
                peripheral.monitors.delete(uuid);
            }
        }
    },
};
