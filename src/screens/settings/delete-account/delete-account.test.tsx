import { screen } from '@testing-library/react-native';

import { buildScan, TEST_PASSWORD } from '@test/factories';
import { fillField, getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/settings/delete-account';

async function submitPassword(password: string) {
    await fillField('Password', password);
    await pressButton('Delete my account');
}

test('deletes the account after confirmation and opens Welcome', async () => {
    const app = await renderApp({ url });

    await submitPassword(TEST_PASSWORD);
    await pressButton('Delete permanently');

    expect(app.api.accounts.size).toBe(0);
    expect(app.getPathname()).toBe('/welcome');
});

test('Cancel sends no request', async () => {
    const app = await renderApp({ url });

    await submitPassword(TEST_PASSWORD);
    await pressButton('Cancel');

    expect(app.api.countRequests('DELETE /me')).toBe(0);
});

test('an empty password shows an error in place of the confirmation', async () => {
    await renderApp({ url });

    await submitPassword('');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your password.');
    expect(screen.queryByText('Delete your account?')).toBeNull();
});

test('an incorrect password shows an error', async () => {
    await renderApp({ url });

    await submitPassword('incorrect-password');
    await pressButton('Delete permanently');

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
});

test('scans can be exported first', async () => {
    const app = await renderApp({ url, scans: [buildScan()] });

    await pressButton('Export all scan data as CSV');

    expect(app.services.fileExchange.sharedFiles).toHaveLength(1);
});

test('deletion is disabled offline', async () => {
    const app = await renderApp({ url });

    await app.setOffline(true);

    expect(getButton('Delete my account')).toBeDisabled();
});
