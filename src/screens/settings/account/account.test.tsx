import { screen } from '@testing-library/react-native';

import { buildScan, buildUnfinishedScan, TEST_EMAIL } from '@test/factories';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/settings/account';

test('summarizes the profile', async () => {
    await renderApp({ url });

    for (const expectedText of ['Alex Rivera', TEST_EMAIL, 'Female', 'Jun 12, 1990', '168 cm']) {
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
});

test('shows 182.5 cm as 6 ft 0 in', async () => {
    await renderApp({ url, user: { heightCm: 182.5, units: 'imperial' } });

    expect(screen.getByText('6 ft 0 in')).toBeOnTheScreen();
});

test('reports a recomputation until it ends', async () => {
    const app = await renderApp({ url, scans: [buildScan({ id: 'scan-1', isRecomputing: true })] });
    expect(screen.getByText(/Recalculating your past scans/)).toBeOnTheScreen();

    app.api.completeScan('scan-1');
    await app.advanceTime(5000);

    expect(screen.queryByText(/Recalculating your past scans/)).toBeNull();
});

test.each([
    ['Edit profile', '/settings/profile'],
    ['Change password', '/settings/password'],
    ['Delete account', '/settings/delete-account'],
])('%s opens %s', async (buttonName, expectedPathname) => {
    const app = await renderApp({ url });

    await pressButton(buttonName);

    expect(app.getPathname()).toBe(expectedPathname);
});

describe('export', () => {
    const name = 'Export all scan data as CSV';

    test('offers a dated file to the share sheet', async () => {
        const app = await renderApp({ url, scans: [buildScan()], now: '2026-06-20T18:00:00Z' });

        await pressButton(name);

        expect(app.services.fileExchange.sharedFiles).toMatchObject([
            { name: 'statura-scans-2026-06-20.csv' },
        ]);
    });

    test('names the number of ready scans and the units', async () => {
        const scans = [buildScan(), buildUnfinishedScan({ state: 'failed' })];
        await renderApp({ url, scans, user: { units: 'imperial' } });

        expect(screen.getByText('1 scan, in imperial units')).toBeOnTheScreen();
    });

    test('is disabled without a ready scan', async () => {
        await renderApp({ url, scans: [buildUnfinishedScan({ state: 'failed' })] });

        expect(screen.getByRole('button', { name, disabled: true })).toHaveTextContent(
            /No scans to export/,
        );
    });

    test('is disabled offline', async () => {
        const app = await renderApp({ url, scans: [buildScan()] });

        await app.setOffline(true);

        expect(screen.getByRole('button', { name, disabled: true })).toHaveTextContent(
            /needs a connection/,
        );
    });

    test('ignores a second press while it runs', async () => {
        const app = await renderApp({ url, scans: [buildScan()] });
        app.api.holdResponses('GET /export.csv');

        await pressButton(name);
        await pressButton('Preparing your file…');

        expect(app.api.countRequests('GET /export.csv')).toBe(1);
    });

    test('shows a failure', async () => {
        const app = await renderApp({ url, scans: [buildScan()] });
        app.api.loseNextResponse('GET /export.csv');

        await pressButton(name);

        expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Statura/);
    });
});
