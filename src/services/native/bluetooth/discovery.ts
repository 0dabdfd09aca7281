import {
    type BleError,
    type BleManager,
    type Device,
    ScanMode,
    State,
    type Subscription,
} from 'react-native-ble-plx';

import {
    type NearbyScanner,
    ScannerLinkError,
    type ScannerLinkErrorCode,
} from '../../scanner-link';
import { IMPROV_UUIDS } from './improv';

/** Unknown and Resetting are absent: the radio leaves those states by itself. */
const RADIO_ERROR_CODES: Partial<Record<State, ScannerLinkErrorCode>> = {
    [State.PoweredOff]: 'bluetoothOff',
    [State.Unauthorized]: 'permissionDenied',
    [State.Unsupported]: 'bluetoothUnsupported',
};

/** iOS reports each device once, and so one signal strength, unless duplicates are allowed. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** Scans from the moment the radio is on until signal aborts or the radio fails. */
export async function discoverScanners(
    manager: BleManager,
    onScanner: (scanner: NearbyScanner) => void,
    signal: AbortSignal,
): Promise<void> {
    if (signal.aborted) {
        return;
    }
    let stateSubscription: Subscription | undefined;
    let isScanning = false;
    try {
        await new Promise<void>((resolve, reject) => {
            function handleAdvertisement(error: BleError | null, device: Device | null): void {
                if (error) {
                    reject(error);
                } else if (device?.rssi && device.rssi < 0) {
                    // iOS reports an RSSI of 127 when it has no reading.
                    const name = device.localName ?? device.name;
                    onScanner({ id: device.id, name, rssiDbm: device.rssi });
                }
            }

            function handleState(state: State): void {
                const errorCode = RADIO_ERROR_CODES[state];
                if (errorCode) {
                    reject(new ScannerLinkError(errorCode, `Bluetooth state is ${state}`));
                } else if (state === State.PoweredOn && !isScanning) {
                    isScanning = true;
                    manager
                        .startDeviceScan([IMPROV_UUIDS.service], SCAN_OPTIONS, handleAdvertisement)
                        .catch(reject);
                }
            }

            signal.addEventListener('abort', () => resolve());
            stateSubscription = manager.onStateChange(handleState, true);
        });
    } finally {
        stateSubscription?.remove();
        if (isScanning) {
            await manager.stopDeviceScan();
        }
    }
}
