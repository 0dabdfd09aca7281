import { Platform } from 'react-native';

test('the other platform’s health store loads without its native module', () => {
    const modulePath = Platform.OS === 'ios' ? './health-connect' : './apple-health';

    expect(() => jest.requireActual(modulePath)).not.toThrow();
});
