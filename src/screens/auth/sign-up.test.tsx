import { screen } from '@testing-library/react-native';

import { TEST_EMAIL } from '@test/factories';
import { fillField, pressButton, pressControl, selectDate } from '@test/interactions';
import { renderApp } from '@test/render-app';

function renderSignUp(options = {}) {
    return renderApp({
        mode: 'signedOut',
        url: '/sign-up',
        now: '2026-06-20T12:00:00Z',
        ...options,
    });
}

async function fillForm({
    email = 'nora@example.com',
    password = 'long enough',
    birthDate = '1990-06-12',
    height = '168',
} = {}) {
    await fillField('Email', email);
    await fillField('Password', password);
    await fillField('Name', 'Nora');
    await pressControl('radio', 'Female');
    await selectDate('Birth date', birthDate);
    await fillField('Height', height);
}

test('a valid sign-up lands on Setup', async () => {
    const app = await renderSignUp();

    await fillForm();
    await pressButton('Create account');

    expect(app.getPathname()).toBe('/setup');
});

test('a height with a decimal comma is sent as centimeters', async () => {
    const app = await renderSignUp();

    await fillForm({ height: '172,5' });
    await pressButton('Create account');

    expect(app.api.getRequestBodies('POST /auth/signup')[0].heightCm).toBe(172.5);
});

test('a password keeps its surrounding spaces', async () => {
    const app = await renderSignUp();

    await fillForm({ password: ' long enough ' });
    await pressButton('Create account');

    expect(app.api.getRequestBodies('POST /auth/signup')[0].password).toBe(' long enough ');
});

test.each([
    [{ email: 'nora' }, 'Enter an email address like name@example.com.'],
    [{ email: TEST_EMAIL }, 'There’s already an account with this email. Log in instead.'],
    [{ password: '1234567' }, 'Use at least 8 characters.'],
    [{ birthDate: '2008-06-21' }, 'Statura is for adults. You need to be 18 or older.'],
    [{ height: '1.68' }, 'Enter your height in centimeters, from 120 to 230.'],
])('%j shows an inline error', async (values, expectedMessage) => {
    await renderSignUp();

    await fillForm(values);
    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('the chosen birth date reads as that day west of Greenwich', async () => {
    await renderSignUp();

    await fillForm({ birthDate: '1990-06-12' });

    expect(screen.getByText('June 12, 1990')).toBeOnTheScreen();
});

test('a second press during the request sends nothing', async () => {
    const app = await renderSignUp();
    app.api.holdResponses('POST /auth/signup');
    await fillForm();

    await pressButton('Create account');
    await pressButton('Create account');

    expect(app.api.countRequests('POST /auth/signup')).toBe(1);
});

test('a network failure keeps the typed values', async () => {
    const app = await renderSignUp();
    await fillForm();
    app.api.isReachable = false;

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Statura/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nora@example.com');
});

test('an imperial region asks for feet and inches', async () => {
    await renderSignUp({
        prepareApp: ({ services }) => {
            services.device.region = { ...services.device.region, units: 'imperial' };
        },
    });

    expect(screen.getByLabelText('Height, feet')).toBeOnTheScreen();
});

test('the toggle reveals the password', async () => {
    await renderSignUp();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('going back with typed values asks first', async () => {
    await renderSignUp({ url: '/welcome' });
    await pressButton('Sign up');
    await fillField('Name', 'Nora');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
