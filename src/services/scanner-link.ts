export interface NearbyScanner {
    /** Bluetooth id. It differs between phones, so the server identifies a scanner by serial. */
    id: string;
    /** Null until an advertisement carries the name. */
    name: string | null;
    rssiDbm: number;
}

/** The Improv Wi-Fi state of the connected scanner. */
export type ScannerLinkStatus =
    'disconnected' | 'authorizationRequired' | 'authorized' | 'provisioning' | 'provisioned';

export type ScannerLinkErrorCode =
    | 'permissionDenied'
    | 'bluetoothOff'
    | 'bluetoothUnsupported'
    | 'locationOff'
    | 'connectionFailed'
    | 'connectionLost'
    | 'notAuthorized'
    | 'wifiFailed'
    | 'protocolError';

export class ScannerLinkError extends Error {
    constructor(
        readonly code: ScannerLinkErrorCode,
        message: string,
    ) {
        super(message);
        this.name = 'ScannerLinkError';
    }
}

/** Bluetooth setup of a scanner. Every method rejects with a ScannerLinkError. */
export interface ScannerLink {
    /** Disconnects, calls onScanner for each advertisement, and resolves when signal aborts. */
    scanDevices(onScanner: (scanner: NearbyScanner) => void, signal: AbortSignal): Promise<void>;
    connectDevice(deviceId: string): Promise<void>;
    disconnectDevice(): Promise<void>;
    getStatus(): Promise<ScannerLinkStatus>;
    /** Resolves with the claim token once the scanner has joined the network. */
    sendWifi(ssid: string, password: string): Promise<string>;
}
