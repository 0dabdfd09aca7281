import { createTestApp } from '@test/test-app';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { ServicesContext } from '@/services/context';

import { SessionProvider } from './provider';

test('a failure to open storage can be retried', async () => {
    const { services } = await createTestApp({ mode: 'signedOut' });
    jest.spyOn(services, 'openStorage').mockRejectedValueOnce(new Error('keychain is locked'));
    jest.spyOn(console, 'error').mockReturnValueOnce(undefined);
    render(
        <ServicesContext value={services}>
            <SessionProvider
                fallback={null}
                renderError={(retry) => <Button title="Retry" onPress={retry} />}
            >
                <Text>Content</Text>
            </SessionProvider>
        </ServicesContext>,
    );

    await userEvent.press(await screen.findByRole('button', { name: /retry/i }));

    expect(await screen.findByText('Content')).toBeOnTheScreen();
});
