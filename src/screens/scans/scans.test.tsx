import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildDailyScans } from '@test/daily-scans';
import { buildScan, buildUnfinishedScan } from '@test/factories';
import { getButton, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';

function pullToRefresh() {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
}

function getRows() {
    return screen.getAllByRole('button', { name: /body fat/ });
}

test('shows a skeleton while the scans load', async () => {
    await renderApp({ prepareApp: ({ api }) => api.holdResponses('GET /scans') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('retries a failed load', async () => {
    const app = await renderApp({
        scans: [buildScan()],
        prepareApp: ({ api }) =>
            api.failRequests('GET /scans', { status: 429, code: 'rate_limited' }),
    });

    app.api.clearFailures();
    await pressButton('Try again');

    expect(getRows()).toHaveLength(1);
});

test('groups scans by month, newest first', async () => {
    const dates = ['2026-04-10', '2026-11-21', '2026-11-02'];
    await renderApp({ scans: dates.map((localDate) => buildScan({ localDate })) });

    const texts = screen.getAllByText(/Apr|Nov/).map((text) => text.props.children);
    expect(texts).toEqual([
        'November 2026',
        'Sat, Nov 21',
        'Mon, Nov 2',
        'April 2026',
        'Fri, Apr 10',
    ]);
});

test('a row shows the body fat and the first two tags', async () => {
    await renderApp({
        scans: [buildScan({ bodyFatPct: 38.7, tags: ['morning', 'fasted', 'gym'] })],
    });

    expect(getRows()[0]).toHaveTextContent(/morning.*fasted.*\+1.*38\.7 %/);
});

test('a row shows the local date of its capture', async () => {
    const scan = buildScan({
        capturedAt: '2026-06-13T03:30:00Z',
        timeZone: 'America/Los_Angeles',
        localDate: '2026-06-12',
    });
    await renderApp({ scans: [scan] });

    expect(getRows()[0]).toHaveTextContent(/Fri, Jun 12/);
});

test('only scans that share a date show their time', async () => {
    const instants = ['2026-06-11T06:15:00Z', '2026-06-12T07:30:00Z', '2026-06-12T19:45:00Z'];
    await renderApp({ scans: instants.map((capturedAt) => buildScan({ capturedAt })) });

    const times = screen.getAllByText(/\d:\d\d/).map((text) => text.props.children.slice(0, 4));
    expect(times).toEqual(['7:45', '7:30']);
});

test('a row reports a scan that has been processing for five minutes', async () => {
    await renderApp({
        scans: [buildUnfinishedScan({ state: 'processing', phaseElapsedMs: 300_000 })],
    });

    expect(await screen.findByText('Taking longer than usual')).toBeOnTheScreen();
});

test('only the baseline has the badge', async () => {
    await renderApp({ scans: buildDailyScans(2, '2026-06-12') });

    expect(getButton(/Baseline/)).toHaveTextContent(/Thu, Jun 11/);
});

test.each([
    { scan: buildScan({ id: 'a' }), rowName: /body fat/, expectedPathname: '/scan/a' },
    {
        scan: buildUnfinishedScan({ id: 'b', state: 'processing' }),
        rowName: /Processing…/,
        expectedPathname: '/scan/b/progress',
    },
    {
        scan: buildUnfinishedScan({ id: 'c', state: 'failed' }),
        rowName: /The scanner couldn’t finish/,
        expectedPathname: '/scan/c/progress',
    },
])(
    'the row of a $scan.state scan opens $expectedPathname',
    async ({ scan, rowName, expectedPathname }) => {
        const app = await renderApp({ scans: [scan] });

        await pressButton(rowName);

        expect(app.getPathname()).toBe(expectedPathname);
    },
);

test('pull to refresh loads a scan taken on another phone', async () => {
    const app = await renderApp({ scans: [buildScan()] });
    app.account.scans.set('scan-2', buildScan({ id: 'scan-2' }));

    await app.runAction(pullToRefresh);

    expect(getRows()).toHaveLength(2);
});

test('pull to refresh loads a baseline set on another phone', async () => {
    const scans = [buildScan({ localDate: '2026-01-05' }), buildScan({ id: 'scan-2' })];
    const app = await renderApp({ scans });
    app.account.user.baselineScanId = 'scan-2';

    await app.runAction(pullToRefresh);

    expect(getButton(/Baseline/)).toHaveTextContent(/Fri, Jun 12/);
});

test('the tag filter ignores case', async () => {
    await renderApp({ scans: ['gym', 'Gym', 'fasted'].map((tag) => buildScan({ tags: [tag] })) });

    await pressControl('radio', /gym/i);

    expect(getRows()).toHaveLength(2);
});

test('offline, the scans stay', async () => {
    const app = await renderApp({ scans: [buildScan()] });

    await app.setOffline(true);

    expect(getRows()).toHaveLength(1);
});

test('offline, New scan and Import are disabled', async () => {
    const app = await renderApp({ scans: [buildScan()] });

    await app.setOffline(true);

    expect(getButton('New scan')).toBeDisabled();
    expect(getButton('Import a scan')).toBeDisabled();
});

test('sample mode has no New scan or Import', async () => {
    await renderApp({ mode: 'sample' });

    expect(getRows()).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /New scan|Import/ })).toBeNull();
});

test('shows a notice while past scans are recomputed', async () => {
    await renderApp({ scans: [buildScan({ isRecomputing: true })] });

    expect(screen.getByText(/recalculating your past scans/)).toBeOnTheScreen();
});

test('renders only the visible rows and tags of 1,000 scans', async () => {
    const scans = buildDailyScans(1000, '2026-06-12');
    await renderApp({ scans: scans.map((scan, index) => ({ ...scan, tags: [`day ${index}`] })) });

    expect(getRows().length).toBeLessThan(40);
    expect(screen.getAllByRole('radio').length).toBeLessThan(40);
});
