import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@test/factories';
import { fillField, getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/settings/password';

async function submitPasswords(currentPassword: string, newPassword: string) {
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressButton('Save new password');
}

test('stores the new password untrimmed', async () => {
    const app = await renderApp({ url });

    await submitPasswords(TEST_PASSWORD, ' a new password ');

    expect(app.account.password).toBe(' a new password ');
});

test('confirms the change', async () => {
    await renderApp({ url });

    await submitPasswords(TEST_PASSWORD, 'a-new-password');

    expect(screen.getByRole('heading', { name: 'Password changed' })).toBeOnTheScreen();
});

test('Done returns to Account', async () => {
    const app = await renderApp({ url: '/settings/account' });
    await pressButton('Change password');
    await submitPasswords(TEST_PASSWORD, 'a-new-password');

    await pressButton('Done');

    expect(app.getPathname()).toBe('/settings/account');
});

test('an incorrect current password shows an error', async () => {
    await renderApp({ url });

    await submitPasswords('incorrect-password', 'a-new-password');

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
});

test('a new password of 7 characters is not sent', async () => {
    const app = await renderApp({ url });

    await submitPasswords(TEST_PASSWORD, '1234567');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
    expect(app.api.countRequests('PUT /me/password')).toBe(0);
});

test('saving is disabled offline', async () => {
    const app = await renderApp({ url });

    await app.setOffline(true);

    expect(getButton('Save new password')).toBeDisabled();
});
