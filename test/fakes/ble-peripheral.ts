import { Buffer } from 'node:buffer';

import { DeviceEventEmitter } from 'react-native';

const UUID_PREFIX = '00467768-6228-2272-4663-27747826800';
export const SERVICE_UUID = `${UUID_PREFIX}0`;
export const STATE_UUID = `${UUID_PREFIX}1`;
export const COMMAND_UUID = `${UUID_PREFIX}3`;
const ERROR_UUID = `${UUID_PREFIX}2`;
const RESULT_UUID = `${UUID_PREFIX}4`;

const ATT_HEADER_BYTES = 3;

/** A scanner's Improv service and the phone's radio, scripted by a test. */
export class FakePeripheral {
    readonly id = 'AA:BB:CC:00:00:01';
    radioState = 'PoweredOn';
    isInRange = true;
    /** While false, a connection attempt stays pending until cancelAttempt is called. */
    isResponsive = true;
    cancelAttempt?: () => void;
    mtu = 185;

    scanCount = 0;
    isScanning = false;
    isConnected = false;
    receivedCommand = Buffer.alloc(0);
    readonly values = new Map<string, Buffer>([[STATE_UUID, Buffer.from([0x02])]]);
    /** The transaction id of each monitored characteristic, by UUID. */
    readonly monitors = new Map<string, string>();

    setRadioState(radioState: string): void {
        this.radioState = radioState;
        DeviceEventEmitter.emit('StateChangeEvent', radioState);
    }

    sendAdvertisement(rssi: number): void {
        if (this.isScanning) {
            const device = { id: this.id, name: null, localName: 'Statura 0001', rssi };
            DeviceEventEmitter.emit('ScanEvent', [null, device]);
        }
    }

    failScan(errorCode: number): void {
        DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);
    }

    receiveWrite(bytes: Buffer): void {
        this.receivedCommand = Buffer.concat([this.receivedCommand, this.truncateToMtu(bytes)]);
    }

    notifyError(errorState: number): void {
        this.notifyValue(ERROR_UUID, Buffer.from([errorState]));
    }

    notifyResult(url: string): void {
        const body = [0x01, url.length + 1, url.length, ...Buffer.from(url)];
        const sum = body.reduce((total, byte) => total + byte);
        this.notifyValue(STATE_UUID, Buffer.from([0x04]));
        this.notifyValue(RESULT_UUID, Buffer.from([...body, sum & 0xff]));
    }

    dropConnection(): void {
        this.isConnected = false;
        DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: this.id }]);
    }

    private notifyValue(uuid: string, bytes: Buffer): void {
        this.values.set(uuid, bytes);
        const value = this.truncateToMtu(bytes).toString('base64');
        DeviceEventEmitter.emit('ReadEvent', [null, { uuid, value }, this.monitors.get(uuid)]);
    }

    private truncateToMtu(bytes: Buffer): Buffer {
        return bytes.subarray(0, this.mtu - ATT_HEADER_BYTES);
    }
}
