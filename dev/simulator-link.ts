import { type AxiosInstance, create as createClient, isAxiosError } from 'axios';

import {
    type NearbyScanner,
    type ScannerLink,
    ScannerLinkError,
    type ScannerLinkErrorCode,
    type ScannerLinkStatus,
} from '@/services/scanner-link';

interface SimulatedDevice {
    serial: string;
    name: string;
    rssi: number;
    isButtonPressed: boolean;
}

const ADVERTISING_INTERVAL_MS = 1000;

const ERROR_CODES: Partial<Record<string, ScannerLinkErrorCode>> = {
    not_authorized: 'notAuthorized',
    wifi_failed: 'wifiFailed',
};

function throwLinkError(error: unknown): never {
    const responseCode = isAxiosError<{ code?: string }>(error) && error.response?.data.code;
    const code = responseCode ? ERROR_CODES[responseCode] : undefined;
    throw new ScannerLinkError(code ?? 'connectionLost', `simulator request failed: ${error}`);
}

/** A ScannerLink that uses the simulator's control API in place of a radio. */
export class SimulatorLink implements ScannerLink {
    private readonly client: AxiosInstance;
    private connectedSerial: string | null = null;

    constructor(simulatorUrl: string) {
        this.client = createClient({ baseURL: simulatorUrl });
        this.client.interceptors.response.use(null, throwLinkError);
    }

    async scanDevices(
        onScanner: (scanner: NearbyScanner) => void,
        signal: AbortSignal,
    ): Promise<void> {
        while (!signal.aborted) {
            const devices = await this.fetchDevices();
            if (signal.aborted) {
                return;
            }
            for (const { serial, name, rssi } of devices) {
                onScanner({ id: serial, name, rssiDbm: rssi });
            }
            await new Promise((resolve) => setTimeout(resolve, ADVERTISING_INTERVAL_MS));
        }
    }

    async connectDevice(deviceId: string): Promise<void> {
        this.connectedSerial = deviceId;
    }

    async disconnectDevice(): Promise<void> {
        this.connectedSerial = null;
    }

    async getStatus(): Promise<ScannerLinkStatus> {
        const devices = await this.fetchDevices();
        const device = devices.find(({ serial }) => serial === this.connectedSerial);
        if (!device) {
            return 'disconnected';
        }
        return device.isButtonPressed ? 'authorized' : 'authorizationRequired';
    }

    async sendWifi(ssid: string, password: string): Promise<string> {
        const response = await this.client.post<{ claimToken: string }>(
            `/devices/${this.connectedSerial}/wifi`,
            { ssid, password },
        );
        this.connectedSerial = null;
        return response.data.claimToken;
    }

    private async fetchDevices(): Promise<SimulatedDevice[]> {
        const response = await this.client.get<SimulatedDevice[]>('/devices');
        return response.data;
    }
}
