import { screen } from '@testing-library/react-native';

import { buildScan, buildScanner, TEST_EMAIL, TEST_PASSWORD } from '@test/factories';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function submitLogIn(password: string, options = {}) {
    const app = await renderApp({ mode: 'signedOut', url: '/log-in', ...options });
    await fillField('Email', TEST_EMAIL);
    await fillField('Password', password);
    await pressButton('Log in');
    return app;
}

test.each([
    ['a scanner', '/', { scanner: buildScanner() }],
    ['only imported scans', '/', { scans: [buildScan({ scannerId: null })] }],
    ['no scanner and no scans', '/setup', {}],
])('an account with %s lands on %s', async (_description, expectedPathname, options) => {
    const app = await submitLogIn(TEST_PASSWORD, options);

    expect(app.getPathname()).toBe(expectedPathname);
});

test('a wrong password shows an error', async () => {
    await submitLogIn('incorrect');

    expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
});

test('a paired account opens before its scans have downloaded', async () => {
    const app = await submitLogIn(TEST_PASSWORD, {
        scanner: buildScanner(),
        prepareApp: ({ api }) => api.holdResponses('GET /scans'),
    });

    expect(app.getPathname()).toBe('/');
});
