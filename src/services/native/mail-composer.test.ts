import { composeAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { createMailComposer } from './mail-composer';

jest.mock('expo-mail-composer', () => ({
    ...jest.requireActual('expo-mail-composer'),
    composeAsync: jest.fn(),
}));

function composeMail(status: string) {
    jest.mocked(composeAsync).mockResolvedValue({ status });
    return createMailComposer('help@example.com').composeSupportMail('Pairing', 'It fails.');
}

test('addresses the mail to support', async () => {
    await composeMail('sent');

    expect(composeAsync).toHaveBeenLastCalledWith({
        recipients: ['help@example.com'],
        subject: 'Pairing',
        body: 'It fails.',
    });
});

test('only iOS confirms that a mail was sent', async () => {
    expect(await composeMail('sent')).toBe(Platform.OS === 'ios' ? 'sent' : 'unknown');
});

test.each([
    ['cancelled', 'cancelled'],
    ['saved', 'unknown'],
])('status %s resolves with %s', async (status, expectedResult) => {
    expect(await composeMail(status)).toBe(expectedResult);
});
