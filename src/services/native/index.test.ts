import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createNativeServices } from '.';
import { AndroidDatePicker, IosDatePicker } from './date-picker';

// These libraries need their native module on import.
jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-ble-plx', () => ({
    ...jest.requireActual('react-native-ble-plx'),
    BleManager: jest.fn(),
}));

const SETTINGS = { apiUrl: 'https://api.example.com', supportEmail: 'help@example.com' };
const isIos = Platform.OS === 'ios';

test('requests go to apiUrl', () => {
    expect(createNativeServices(SETTINGS).httpDefaults.baseURL).toBe('https://api.example.com');
});

test('uses the platform’s health store', () => {
    const { healthStore } = createNativeServices(SETTINGS);

    expect(healthStore.provider).toBe(isIos ? 'appleHealth' : 'healthConnect');
});

test('uses the platform’s date picker', () => {
    const { DatePicker } = createNativeServices(SETTINGS);

    expect(DatePicker).toBe(isIos ? IosDatePicker : AndroidDatePicker);
});

test('creates no BleManager, which would ask for permission at launch', () => {
    createNativeServices(SETTINGS);

    expect(BleManager).not.toHaveBeenCalled();
});
