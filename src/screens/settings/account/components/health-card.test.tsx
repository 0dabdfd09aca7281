import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { FakeHealthStore } from '@test/fakes/health-store';
import { getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

type HealthOptions = Partial<FakeHealthStore> & { healthConnected?: boolean };

async function renderHealthCard({
    provider,
    healthConnected = false,
    ...fields
}: HealthOptions = {}) {
    const healthStore = Object.assign(new FakeHealthStore(provider), fields);
    const app = await renderApp({
        url: '/settings/account',
        user: { healthConnected },
        scans: [buildScan({ localDate: '2026-01-05' }), buildScan({ localDate: '2026-02-05' })],
        prepareApp: ({ services }) => Object.assign(services, { healthStore }),
    });
    return { ...app, healthStore };
}

test('connecting writes four samples for each scan', async () => {
    const { healthStore } = await renderHealthCard();

    await pressButton('Connect to Apple Health');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(healthStore.samples.size).toBe(8);
});

test('Health Connect is named, with its three metrics', async () => {
    await renderHealthCard({ provider: 'healthConnect' });

    expect(getButton('Connect to Health Connect')).toBeEnabled();
    expect(screen.getByText(/Adds three metrics/)).toBeOnTheScreen();
    expect(screen.queryByText('Waist')).toBeNull();
});

test('a denial leaves the account disconnected', async () => {
    const { account } = await renderHealthCard({ allowedMetrics: [] });

    await pressButton('Connect to Apple Health');

    expect(account.user.healthConnected).toBe(false);
});

test('a denial explains how to allow sharing', async () => {
    await renderHealthCard({ allowedMetrics: [] });

    await pressButton('Connect to Apple Health');

    expect(screen.getByRole('alert')).toHaveTextContent(/In the Health app, tap your picture/);
});

test('a denial offers the health store’s settings', async () => {
    const { healthStore } = await renderHealthCard({ allowedMetrics: [] });
    await pressButton('Connect to Apple Health');

    await pressButton('Open Apple Health');

    expect(healthStore.openSettingsCount).toBe(1);
});

test('a partial grant names the metrics that are not shared', async () => {
    await renderHealthCard({ allowedMetrics: ['weight', 'waist'] });

    await pressButton('Connect to Apple Health');

    expect(screen.getByText('Partly connected')).toBeOnTheScreen();
    expect(screen.getByText(/Not shared: Body fat, Lean mass\./)).toBeOnTheScreen();
});

test('a permission that is revoked in the background shows on return', async () => {
    const app = await renderHealthCard({ healthConnected: true, grantedMetrics: ['weight'] });

    app.healthStore.grantedMetrics = [];
    await app.enterForeground();

    expect(screen.getByText('Needs permission')).toBeOnTheScreen();
});

test('reconnecting on a phone without permission writes every scan', async () => {
    const { healthStore } = await renderHealthCard({ healthConnected: true });

    await pressButton('Reconnect to Apple Health');

    expect(healthStore.samples.size).toBe(8);
});

test('a device without Apple Health offers no action', async () => {
    await renderHealthCard({ isInstalled: false });

    expect(screen.getByText('This device doesn’t have Apple Health.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Apple Health/ })).toBeNull();
});

test('a phone without Health Connect offers its store page', async () => {
    const { healthStore } = await renderHealthCard({
        provider: 'healthConnect',
        isInstalled: false,
    });

    await pressButton('Get Health Connect');

    expect(healthStore.openSettingsCount).toBe(1);
});

test('shows a running sync', async () => {
    const { api } = await renderHealthCard();
    api.holdResponses('PATCH /scans/:id');

    await pressButton('Connect to Apple Health');

    expect(screen.getByText('Sharing your scans…')).toBeOnTheScreen();
});

test('a failed sync can be repeated', async () => {
    const { healthStore, advanceTime } = await renderHealthCard({ maximumWriteCount: 5 });
    await pressButton('Connect to Apple Health');
    await advanceTime(0);
    healthStore.maximumWriteCount = Infinity;

    await pressButton('Try sharing again');

    expect(healthStore.samples.size).toBe(8);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a connection that the server refused', async () => {
    const { api } = await renderHealthCard();
    api.failRequests('PATCH /me', { status: 429, code: 'rate_limited' });

    await pressButton('Connect to Apple Health');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
});

test('disconnects after confirmation', async () => {
    const { account } = await renderHealthCard({
        healthConnected: true,
        grantedMetrics: ['weight'],
    });

    await pressButton('Disconnect');
    await pressButton('Stop sharing');

    expect(account.user.healthConnected).toBe(false);
    expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('connecting is disabled offline', async () => {
    const { setOffline } = await renderHealthCard();

    await setOffline(true);

    expect(getButton('Connect to Apple Health')).toBeDisabled();
});
