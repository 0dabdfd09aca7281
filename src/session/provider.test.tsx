import { createTestApp } from '@test/test-app';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '@/services/context';

import { SessionProvider } from './provider';

test('a failure to open storage can be retried', async () => {
    const { services } = await createTestApp({ mode: 'signedOut' });
    jest.spyOn(services, 'openStorage').mockRejectedValueOnce(new Error('keychain is locked'));
    jest.spyOn(console, 'error').mockReturnValueOnce(undefined);
    render(
        <ServicesContext value={services}>
            <SessionProvider
                renderError={(retry) => (
                    <Text role="button" onPress={retry}>
                        Retry
                    </Text>
                )}
            >
                <Text>Content</Text>
            </SessionProvider>
        </ServicesContext>,
    );

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Content')).toBeOnTheScreen();
});
