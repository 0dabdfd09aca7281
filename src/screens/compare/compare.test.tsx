import { buildDailyScans } from '@test/daily-scans';
import { buildScan, buildUnfinishedScan } from '@test/factories';
import { getButton, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { createViewerDriver } from '@test/viewer-page';
import { screen } from '@testing-library/react-native';

const SCANS = [
    buildScan({
        localDate: '2026-01-05',
        weightKg: 81.3,
        circumferencesCm: { waist: 90, hips: 100 },
    }),
    buildScan({ localDate: '2026-02-05', weightKg: 79.56 }),
    buildScan({
        localDate: '2026-03-05',
        weightKg: 69.7,
        circumferencesCm: { waist: 80, hips: 100 },
    }),
];

function renderCompare(options = {}) {
    return renderApp({ url: '/compare', scans: SCANS, ...options });
}

describe('states', () => {
    test('shows a skeleton while the scans load', async () => {
        await renderCompare({ prepareApp: ({ api }) => api.holdResponses('GET /scans') });

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    test('a failed load can be retried', async () => {
        const app = await renderCompare({
            prepareApp: ({ api }) =>
                api.failRequests('GET /scans', { status: 429, code: 'rate_limited' }),
        });

        app.api.clearFailures();
        await pressButton('Try again');

        expect(getButton(/^Scan A/)).toBeOnTheScreen();
    });

    test.each([
        ['no scans', [], 'Start first scan'],
        ['one ready scan', [SCANS[0], buildUnfinishedScan({ state: 'failed' })], 'New scan'],
    ])('with %s, asks for another scan', async (_, scans, expectedAction) => {
        await renderCompare({ scans });

        expect(screen.getByText('Take another scan to compare')).toBeOnTheScreen();
        expect(getButton(expectedAction)).toBeEnabled();
    });

    test('compares a sample’s scans', async () => {
        const app = await renderCompare({ mode: 'sample' });

        createViewerDriver(app).loadPage();

        expect(screen.getByRole('img', { name: /^3D models side by side/ })).not.toBeBusy();
    });
});

describe('table', () => {
    test('compares the baseline with the latest scan in all 18 metrics', async () => {
        await renderCompare();

        expect(screen.getAllByRole('button', { name: /: A .*, B .*, change/ })).toHaveLength(18);
        expect(getButton('Weight, kg: A 81.3, B 69.7, change −11.6')).toBeOnTheScreen();
    });

    test('converts to imperial units before it subtracts', async () => {
        await renderCompare({ scans: SCANS.slice(0, 2), user: { units: 'imperial' } });

        expect(getButton('Weight, lb: A 179.2, B 175.4, change −3.8')).toBeOnTheScreen();
    });

    test('the waist-to-hip row opens its panel', async () => {
        await renderCompare();

        await pressButton('Waist-to-hip: A 0.90, B 0.80, change −0.10');

        expect(screen.getByRole('heading', { name: 'Waist-to-hip ratio' })).toBeOnTheScreen();
    });
});

describe('pickers', () => {
    test.each([
        ['replaces A', /^Scan A/, /79.6 kg/, 'A 79.6, B 69.7, change −9.9'],
        ['replaces B', /^Scan B/, /79.6 kg/, 'A 81.3, B 79.6, change −1.7'],
        ['from the other slot swaps the two', /^Scan A/, /69.7 kg/, 'A 69.7, B 81.3, change +11.6'],
    ])('a picked scan %s', async (_, slotName, optionName, expectedValues) => {
        await renderCompare();

        await pressButton(slotName);
        await pressControl('radio', optionName);

        expect(getButton(`Weight, kg: ${expectedValues}`)).toBeOnTheScreen();
    });

    test('renders only the visible options of 1,000 scans', async () => {
        await renderCompare({ scans: buildDailyScans(1000, '2026-06-30') });

        await pressButton(/^Scan B/);

        expect(screen.getAllByRole('radio', { name: / kg/ }).length).toBeLessThan(50);
    });

    test('the previous pair stays covered until the picked pair is drawn', async () => {
        const app = await renderCompare();
        createViewerDriver(app).loadPage();

        await pressButton(/^Scan A/);
        await pressControl('radio', /79.6 kg/);

        expect(screen.getByRole('img', { name: /^3D models/ })).toBeBusy();
    });
});

describe('modes', () => {
    test('side by side draws both bodies in one page', async () => {
        const app = await renderCompare();
        const viewer = createViewerDriver(app);

        viewer.loadPage();

        expect(app.services.viewerPages).toHaveLength(1);
        expect(viewer.getLastMessage('setBodies').bodies).toHaveLength(2);
    });

    test('the overlay has four views', async () => {
        await renderCompare();

        await pressControl('radio', 'Overlay');

        expect(screen.getAllByRole('img', { name: /view, scan B over scan A$/ })).toHaveLength(4);
    });

    test('an enlarged view replaces the other three', async () => {
        await renderCompare();
        await pressControl('radio', 'Overlay');

        await pressButton('Left, enlarge');

        expect(screen.getByRole('img', { name: / view/ })).toHaveAccessibleName(/^Left view/);
    });

    test.each([
        ['metric', 20, 'Color scale from blue, −2.0 cm, to amber, +2.0 cm'],
        ['imperial', 20.32, 'Color scale from blue, −0.8 in, to amber, +0.8 in'],
    ])('the %s legend matches the map’s range', async (units, expectedRangeMm, expectedLabel) => {
        const app = await renderCompare({ user: { units } });
        const viewer = createViewerDriver(app);
        viewer.loadPage();

        await pressControl('radio', 'Change');
        viewer.drawScene();

        expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
        expect(viewer.getLastMessage('setBodies').bodies).toMatchObject([
            { changeMap: { rangeMm: expectedRangeMm } },
        ]);
    });

    test.each(['Side by side', 'Overlay', 'Change'])(
        'offline, %s says that an uncached scan is missing',
        async (mode) => {
            // The app prefetches the latest scans.
            const app = await renderCompare({
                scans: [...SCANS, ...buildDailyScans(3, '2026-06-30')],
            });
            await app.setOffline(true);
            await pressButton(/^Scan A/);
            await pressControl('radio', /79.6 kg/);

            await pressControl('radio', mode);

            expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
        },
    );
});
