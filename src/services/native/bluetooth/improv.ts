/** The Improv Wi-Fi protocol over Bluetooth LE: https://www.improv-wifi.com/ble/ */
import {
    ScannerLinkError,
    type ScannerLinkErrorCode,
    type ScannerLinkStatus,
} from '../../scanner-link';

export const IMPROV_UUIDS = {
    service: '00467768-6228-2272-4663-277478268000',
    state: '00467768-6228-2272-4663-277478268001',
    error: '00467768-6228-2272-4663-277478268002',
    command: '00467768-6228-2272-4663-277478268003',
    result: '00467768-6228-2272-4663-277478268004',
};

const WIFI_COMMAND = 0x01;
/** The command, data length and checksum bytes around a packet's data. */
const PACKET_OVERHEAD_BYTES = 3;
const NO_ERROR = 0x00;

const STATUSES: Record<number, ScannerLinkStatus> = {
    0x01: 'authorizationRequired',
    0x02: 'authorized',
    0x03: 'provisioning',
    0x04: 'provisioned',
};

const ERROR_CODES: Record<number, ScannerLinkErrorCode> = {
    0x03: 'wifiFailed',
    0x04: 'notAuthorized',
};

function computeChecksum(bytes: number[]): number {
    return bytes.reduce((sum, byte) => sum + byte, 0) % 256;
}

function encodeString(text: string): number[] {
    const bytes = new TextEncoder().encode(text);
    return [bytes.length, ...bytes];
}

export function encodeWifiCommand(ssid: string, password: string): Uint8Array {
    const data = [...encodeString(ssid), ...encodeString(password)];
    const body = [WIFI_COMMAND, data.length, ...data];
    return Uint8Array.from([...body, computeChecksum(body)]);
}

export function decodeStatus([state = 0]: Uint8Array): ScannerLinkStatus {
    const status = STATUSES[state];
    if (!status) {
        throw new ScannerLinkError('protocolError', `Improv state ${state} is not defined`);
    }
    return status;
}

/** Returns null for the "no error" value, which a scanner notifies at the start of a command. */
export function decodeError([errorState = NO_ERROR]: Uint8Array): ScannerLinkError | null {
    if (errorState === NO_ERROR) {
        return null;
    }
    const code = ERROR_CODES[errorState] ?? 'protocolError';
    return new ScannerLinkError(code, `Improv error state is ${errorState}`);
}

export function isCompletePacket(packet: Uint8Array): boolean {
    return packet.length - PACKET_OVERHEAD_BYTES === packet[1];
}

/** Reads the `token` query parameter of the URL that is the result packet's first string. */
export function decodeClaimToken(packet: Uint8Array): string {
    const body = [...packet.subarray(0, -1)];
    if (!isCompletePacket(packet) || computeChecksum(body) !== packet[body.length]) {
        throw new ScannerLinkError('protocolError', 'result packet has a bad length or checksum');
    }
    const [, , urlLength = 0, ...data] = body;
    const url = String.fromCharCode(...data.slice(0, urlLength));
    const claimToken = new URLSearchParams(url.split('?')[1]).get('token');
    if (!claimToken) {
        throw new ScannerLinkError('protocolError', 'result URL has no token parameter');
    }
    return claimToken;
}
