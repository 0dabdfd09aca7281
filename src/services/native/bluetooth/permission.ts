import { PermissionsAndroid, Platform } from 'react-native';

import { ScannerLinkError } from '../../scanner-link';

/** Android 12 replaced the location permission with Bluetooth permissions. */
const ANDROID_12_API_LEVEL = 31;

/** Asks for Android's runtime permissions. iOS asks when the BleManager is created. */
export async function requestBluetoothPermission(): Promise<void> {
    if (Platform.OS !== 'android') {
        return;
    }
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    const permissions =
        Platform.Version >= ANDROID_12_API_LEVEL
            ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
            : [PERMISSIONS.ACCESS_FINE_LOCATION];
    const results = await PermissionsAndroid.requestMultiple(permissions);
    for (const permission of permissions) {
        if (results[permission] !== RESULTS.GRANTED) {
            const message = `permission ${permission} is ${results[permission]}`;
            throw new ScannerLinkError('permissionDenied', message);
        }
    }
}
