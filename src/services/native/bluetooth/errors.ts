import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { ScannerLinkError, type ScannerLinkErrorCode } from '../../scanner-link';

const LINK_ERROR_CODES: Partial<Record<BleErrorCode, ScannerLinkErrorCode>> = {
    [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
    [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
    [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
    [BleErrorCode.LocationServicesDisabled]: 'locationOff',
    [BleErrorCode.ServiceNotFound]: 'protocolError',
    [BleErrorCode.CharacteristicNotFound]: 'protocolError',
};

/** Converts error to a ScannerLinkError, with defaultCode when its cause has no code. */
export function convertError(error: unknown, defaultCode: ScannerLinkErrorCode): ScannerLinkError {
    if (error instanceof ScannerLinkError) {
        return error;
    }
    const code = error instanceof BleError ? LINK_ERROR_CODES[error.errorCode] : undefined;
    return new ScannerLinkError(code ?? defaultCode, String(error));
}
