import { BleManager, type Device } from 'react-native-ble-plx';

import {
    type NearbyScanner,
    type ScannerLink,
    ScannerLinkError,
    type ScannerLinkStatus,
} from '../../scanner-link';
import { discoverScanners } from './discovery';
import { convertError } from './errors';
import { decodeStatus, IMPROV_UUIDS } from './improv';
import { requestBluetoothPermission } from './permission';
import { provisionWifi, readValue } from './provisioning';

/** An MTU of 185 fits the longest result in one notification. iOS negotiates it by itself. */
const CONNECTION_OPTIONS = { requestMTU: 185, timeout: 15_000 };

/** BleManager is a singleton. Its first use shows the iOS permission dialog, so it is lazy. */
function getManager(): BleManager {
    return new BleManager();
}

export class BluetoothScannerLink implements ScannerLink {
    /** The latest connection attempt. It resolves with null when the attempt fails. */
    private connection: Promise<Device | null> = Promise.resolve(null);
    private connectingDeviceId: string | null = null;

    async scanDevices(
        onScanner: (scanner: NearbyScanner) => void,
        signal: AbortSignal,
    ): Promise<void> {
        try {
            await requestBluetoothPermission();
            // A connected scanner does not advertise.
            await this.disconnectDevice();
            await discoverScanners(getManager(), onScanner, signal);
        } catch (error) {
            throw convertError(error, 'connectionFailed');
        }
    }

    async connectDevice(deviceId: string): Promise<void> {
        const attempt = this.disconnectDevice().then(() => this.openConnection(deviceId));
        this.connection = attempt.catch(() => null);
        try {
            const device = await attempt;
            await device.discoverAllServicesAndCharacteristics();
        } catch (error) {
            throw convertError(error, 'connectionFailed');
        }
    }

    async disconnectDevice(): Promise<void> {
        try {
            const [device] = await Promise.all([this.getConnectedDevice(), this.cancelAttempt()]);
            await device?.cancelConnection();
        } catch (error) {
            throw convertError(error, 'connectionLost');
        }
    }

    async getStatus(): Promise<ScannerLinkStatus> {
        try {
            const device = await this.getConnectedDevice();
            return device
                ? decodeStatus(await readValue(device, IMPROV_UUIDS.state))
                : 'disconnected';
        } catch (error) {
            throw convertError(error, 'connectionLost');
        }
    }

    async sendWifi(ssid: string, password: string): Promise<string> {
        try {
            const device = await this.getConnectedDevice();
            if (!device) {
                throw new ScannerLinkError('connectionLost', 'no device is connected');
            }
            return await provisionWifi(device, ssid, password);
        } catch (error) {
            throw convertError(error, 'connectionLost');
        }
    }

    private async openConnection(deviceId: string): Promise<Device> {
        this.connectingDeviceId = deviceId;
        try {
            return await getManager().connectToDevice(deviceId, CONNECTION_OPTIONS);
        } finally {
            this.connectingDeviceId = null;
        }
    }

    private async cancelAttempt(): Promise<void> {
        if (this.connectingDeviceId !== null) {
            // On iOS, this call rejects when it succeeds. this.connection holds the outcome.
            await Promise.allSettled([
                getManager().cancelDeviceConnection(this.connectingDeviceId),
            ]);
        }
    }

    private async getConnectedDevice(): Promise<Device | null> {
        const device = await this.connection;
        return (await device?.isConnected()) ? device : null;
    }
}
