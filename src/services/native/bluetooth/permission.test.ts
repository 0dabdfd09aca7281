import { PermissionsAndroid, Platform } from 'react-native';

import { requestBluetoothPermission } from './permission';

function mockAndroid(apiLevel: number, result: string) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return jest
        .spyOn(PermissionsAndroid, 'requestMultiple')
        .mockImplementation(async (names) =>
            Object.fromEntries(names.map((name) => [name, result])),
        );
}

afterEach(() => jest.restoreAllMocks());

test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('Android API level %d requests %j', async (apiLevel, expectedPermissions) => {
    const requestMultiple = mockAndroid(apiLevel, 'granted');

    await requestBluetoothPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each(['denied', 'never_ask_again'])('rejects the result %s', async (result) => {
    mockAndroid(31, result);

    await expect(requestBluetoothPermission()).rejects.toMatchObject({ code: 'permissionDenied' });
});
