import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { pressButton, pressControl, pressTab } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/settings/units';

test('saves the choice to the account', async () => {
    const app = await renderApp({ url });

    await pressControl('radio', 'Imperial');

    expect(app.account.user.units).toBe('imperial');
    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('the choice applies to other screens', async () => {
    await renderApp({ url, scans: [buildScan({ circumferencesCm: { waist: 80 } })] });

    await pressControl('radio', 'Imperial');
    await pressButton('Back');
    await pressTab('Measure');

    expect(screen.getByText('31.5 in')).toBeOnTheScreen();
});

test('the chosen option is busy until the server responds', async () => {
    const app = await renderApp({ url });
    app.api.holdResponses('PATCH /me');

    await pressControl('radio', 'Imperial');

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeBusy();
});

test('a failed save shows the error and keeps the previous units', async () => {
    const app = await renderApp({ url });
    app.api.failRequests('PATCH /me', { status: 429, code: 'rate_limited' });

    await pressControl('radio', 'Imperial');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('an account cannot change units offline', async () => {
    const app = await renderApp({ url });

    await app.setOffline(true);

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeDisabled();
    expect(screen.getByText(/changing them needs a connection/)).toBeOnTheScreen();
});

test('sample mode can change units offline', async () => {
    const app = await renderApp({ url, mode: 'sample' });
    await app.setOffline(true);

    await pressControl('radio', 'Imperial');

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});
