import { readReleaseSettings } from './settings';

function setEnvironment(apiUrl: string, supportEmail: string) {
    Object.assign(process.env, {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_SUPPORT_EMAIL: supportEmail,
    });
}

test('reads the API address and the support address', () => {
    setEnvironment('https://api.example.com', 'support@example.com');

    expect(readReleaseSettings()).toEqual({
        apiUrl: 'https://api.example.com',
        supportEmail: 'support@example.com',
    });
});

test.each(['', 'http://api.example.com'])('rejects the API address "%s"', (apiUrl) => {
    setEnvironment(apiUrl, 'support@example.com');

    expect(readReleaseSettings).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
