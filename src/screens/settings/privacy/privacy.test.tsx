import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

test('opens from sign-up while signed out', async () => {
    await renderApp({ url: '/sign-up', mode: 'signedOut' });

    await pressButton('How Statura handles your data');

    expect(screen.getByRole('heading', { name: 'How to delete it' })).toBeOnTheScreen();
});

test('names the phone’s own health store', async () => {
    await renderApp({ url: '/settings/privacy' });

    const expectedText =
        Platform.OS === 'ios' ? /Connecting Apple Health/ : /Connecting Health Connect/;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('leads to the contact form while signed out', async () => {
    await renderApp({ url: '/settings/privacy', mode: 'signedOut' });

    await pressButton('Ask us about your data');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
