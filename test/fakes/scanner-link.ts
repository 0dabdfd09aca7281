import {
    type NearbyScanner,
    type ScannerLink,
    ScannerLinkError,
    type ScannerLinkErrorCode,
    type ScannerLinkStatus,
} from '@/services/scanner-link';

type FallibleMethod = 'scanDevices' | 'connectDevice' | 'getStatus' | 'sendWifi';

export class FakeScannerLink implements ScannerLink {
    nearbyScanners: NearbyScanner[] = [{ id: 'ble-1', name: 'Statura 0001', rssiDbm: -48 }];
    /** A method rejects with its code until the entry is deleted. */
    errorCodes: Partial<Record<FallibleMethod, ScannerLinkErrorCode>> = {};
    isButtonPressed = true;

    connectedDeviceId: string | null = null;
    isScanning = false;
    readonly sentCredentials: { ssid: string; password: string }[] = [];

    async scanDevices(
        onScanner: (scanner: NearbyScanner) => void,
        signal: AbortSignal,
    ): Promise<void> {
        this.throwScriptedError('scanDevices');
        this.isScanning = true;
        this.nearbyScanners.forEach((scanner) => onScanner(scanner));
        await new Promise<void>((resolve) =>
            signal.addEventListener('abort', () => {
                this.isScanning = false;
                resolve();
            }),
        );
    }

    async connectDevice(deviceId: string): Promise<void> {
        this.throwScriptedError('connectDevice');
        this.connectedDeviceId = deviceId;
    }

    async disconnectDevice(): Promise<void> {
        this.connectedDeviceId = null;
    }

    async getStatus(): Promise<ScannerLinkStatus> {
        this.throwScriptedError('getStatus');
        if (this.connectedDeviceId === null) {
            return 'disconnected';
        }
        return this.isButtonPressed ? 'authorized' : 'authorizationRequired';
    }

    async sendWifi(ssid: string, password: string): Promise<string> {
        if (this.connectedDeviceId === null) {
            throw new ScannerLinkError('connectionLost', 'sendWifi requires a connected device');
        }
        if (!this.isButtonPressed) {
            throw new ScannerLinkError('notAuthorized', 'isButtonPressed is false');
        }
        this.sentCredentials.push({ ssid, password });
        this.throwScriptedError('sendWifi');
        // A provisioned scanner stops its Improv service.
        this.connectedDeviceId = null;
        return 'claim-token';
    }

    private throwScriptedError(method: FallibleMethod): void {
        const code = this.errorCodes[method];
        if (code) {
            throw new ScannerLinkError(code, `errorCodes.${method} is ${code}`);
        }
    }
}
