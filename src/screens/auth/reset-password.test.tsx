import { screen } from '@testing-library/react-native';

import { buildScanner, RESET_CODE, TEST_EMAIL } from '@test/factories';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function requestCode() {
    const app = await renderApp({ mode: 'signedOut', url: '/log-in', scanner: buildScanner() });
    await fillField('Email', TEST_EMAIL);
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    return app;
}

async function submitCode(code: string) {
    await fillField('Code', code);
    await fillField('New password', 'a new password');
    await pressButton('Set password and log in');
}

test('the emailed code logs the user in', async () => {
    const app = await requestCode();

    await submitCode(RESET_CODE);

    expect(app.getPathname()).toBe('/');
});

test('a code pasted with spaces sets the new password', async () => {
    const app = await requestCode();

    await submitCode(` ${RESET_CODE.slice(0, 3)} ${RESET_CODE.slice(3)} `);

    expect(app.account.password).toBe('a new password');
});

test('a wrong code shows an inline error', async () => {
    await requestCode();

    await submitCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
});

test('asking for a new code keeps the email', async () => {
    await requestCode();

    await pressButton('Get a new code');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});
