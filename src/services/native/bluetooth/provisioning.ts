import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic, Device, Subscription } from 'react-native-ble-plx';

import { ScannerLinkError } from '../../scanner-link';
import {
    decodeClaimToken,
    decodeError,
    encodeWifiCommand,
    IMPROV_UUIDS,
    isCompletePacket,
} from './improv';

/** The payload of one write at the minimum MTU, 23. */
const WRITE_SIZE_BYTES = 20;
/** Covers the system's pairing dialog, joining the network and fetching the claim token. */
const RESULT_TIMEOUT_MS = 90_000;

function getValue(characteristic: Characteristic): Uint8Array {
    return toByteArray(characteristic.value ?? '');
}

export async function readValue(device: Device, uuid: string): Promise<Uint8Array> {
    return getValue(await device.readCharacteristicForService(IMPROV_UUIDS.service, uuid));
}

async function writeCommand(device: Device, packet: Uint8Array): Promise<void> {
    for (let offset = 0; offset < packet.length; offset += WRITE_SIZE_BYTES) {
        await device.writeCharacteristicWithResponseForService(
            IMPROV_UUIDS.service,
            IMPROV_UUIDS.command,
            fromByteArray(packet.subarray(offset, offset + WRITE_SIZE_BYTES)),
        );
    }
}

/** Writes packet and resolves with the result notification. A later disconnect is ignored. */
async function executeCommand(device: Device, packet: Uint8Array): Promise<Uint8Array> {
    const subscriptions: Subscription[] = [];
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    try {
        return await new Promise<Uint8Array>((resolve, reject) => {
            function monitorValue(
                uuid: string,
                onValue: (value: Uint8Array) => void,
            ): Subscription {
                return device.monitorCharacteristicForService(
                    IMPROV_UUIDS.service,
                    uuid,
                    (error, characteristic) =>
                        characteristic ? onValue(getValue(characteristic)) : reject(error),
                );
            }

            function handleErrorState(value: Uint8Array): void {
                const error = decodeError(value);
                if (error) {
                    reject(error);
                }
            }

            function failConnection(message: string): void {
                reject(new ScannerLinkError('connectionLost', message));
            }

            subscriptions.push(
                monitorValue(IMPROV_UUIDS.result, resolve),
                monitorValue(IMPROV_UUIDS.error, handleErrorState),
                device.onDisconnected(() => failConnection(`device ${device.id} disconnected`)),
            );
            timeoutId = setTimeout(
                () => failConnection(`no result within ${RESULT_TIMEOUT_MS} ms`),
                RESULT_TIMEOUT_MS,
            );
            writeCommand(device, packet).catch(reject);
        });
    } finally {
        clearTimeout(timeoutId);
        subscriptions.forEach((subscription) => subscription.remove());
    }
}

/** Sends the Wi-Fi credentials and resolves with the claim token. */
export async function provisionWifi(
    device: Device,
    ssid: string,
    password: string,
): Promise<string> {
    const notification = await executeCommand(device, encodeWifiCommand(ssid, password));
    // The MTU truncates a notification; a read returns the whole value.
    const result = isCompletePacket(notification)
        ? notification
        : await readValue(device, IMPROV_UUIDS.result);
    return decodeClaimToken(result);
}
