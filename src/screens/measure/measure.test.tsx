import { screen, within } from '@testing-library/react-native';
import { Polygon } from 'react-native-svg';

import { buildDailyScans } from '@test/daily-scans';
import { buildScan, buildUnfinishedScan } from '@test/factories';
import { getButton, pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/render-app';

const FILE_ROUTE = 'GET /scans/:id/files/:name';
const NOT_FOUND = { status: 404, code: 'not_found' };
const SCANS = [
    buildScan({ localDate: '2026-01-05', circumferencesCm: { waist: 100, hips: 104 } }),
    buildScan({ localDate: '2026-03-02', circumferencesCm: { waist: 84.5, hips: 102.5 } }),
    buildScan({ localDate: '2026-06-12', circumferencesCm: { waist: 80, hips: 100 } }),
];

function renderMeasure(options = {}) {
    return renderApp({ url: '/measure', now: '2026-06-15T12:00:00Z', scans: SCANS, ...options });
}

const getHistory = (metricLabel) => screen.getByLabelText(`${metricLabel} history`);
const getCrossSection = () => screen.getByRole('img', { name: /^Waist cross-section/ });

describe('cards', () => {
    test('there is one for each ratio and each of the twelve circumferences', async () => {
        await renderMeasure();

        expect(screen.getAllByRole('button', { name: /since baseline$/ })).toHaveLength(14);
    });

    test('a card has the latest value and its change since the baseline', async () => {
        await renderMeasure();

        expect(getButton('Hips, 100.0 cm, −4.0 since baseline')).toHaveTextContent(
            'Hips100.0 cm−4.0',
        );
    });

    test('the waist-to-hip card names its range', async () => {
        await renderMeasure();

        expect(getButton('Waist-to-hip, 0.80, Healthy, −0.16 since baseline')).toHaveTextContent(
            /Healthy/,
        );
    });

    test('changes follow the baseline that the user chose', async () => {
        await renderMeasure({ user: { baselineScanId: SCANS[1].id } });

        expect(getButton('Waist, 80.0 cm, −4.5 since baseline')).toBeOnTheScreen();
    });

    test('imperial values are in inches', async () => {
        await renderMeasure({ user: { units: 'imperial' } });

        expect(getButton('Waist, 31.5 in, −7.9 since baseline')).toBeOnTheScreen();
        expect(getHistory('Waist')).toHaveTextContent(/Baseline39\.4/);
    });

    test('a newer failed scan is ignored', async () => {
        const failedScan = buildUnfinishedScan({ state: 'failed', localDate: '2026-06-14' });
        await renderMeasure({ scans: [...SCANS, failedScan] });

        expect(screen.getByText(/^Latest scan · Fri, Jun 12/)).toBeOnTheScreen();
    });

    test('a card expands to its history', async () => {
        await renderMeasure();

        await pressButton(/^Hips,/);

        expect(getButton(/^Hips,/)).toBeExpanded();
        expect(getHistory('Hips')).toHaveTextContent(
            ['Jun 12', '100.0', 'Mar 2', '102.5', 'Baseline', '104.0'].join(''),
        );
    });

    test('an expanded card collapses', async () => {
        await renderMeasure();

        await pressButton(/^Waist,/);

        expect(screen.queryByLabelText('Waist history')).toBeNull();
    });

    test('an expanded card links to the graph of its metric', async () => {
        await renderMeasure();

        await pressButton('View graph');

        expect(screen).toHavePathnameWithParams('/graphs?metric=waist');
        expect(screen.getByRole('radio', { name: 'Waist' })).toBeChecked();
    });

    test('the info button opens the sheet of its metric', async () => {
        await renderMeasure();

        await pressButton('About Neck');

        expect(screen.getByText(/narrowest part of your neck/)).toBeOnTheScreen();
    });

    test('the info sheet can be closed', async () => {
        await renderMeasure();
        await pressButton('About Neck');

        await pressButton('Close');

        expect(screen.queryByText(/narrowest part of your neck/)).toBeNull();
    });
});

describe('cross-section', () => {
    test('the latest and the baseline contour share one scale', async () => {
        await renderMeasure();

        const [baselineWidth, latestWidth] = within(getCrossSection())
            .UNSAFE_getAllByType(Polygon)
            .map(({ props }) => Math.max(...props.points) - Math.min(...props.points));
        expect(latestWidth / baselineWidth).toBeCloseTo(0.8);
    });

    test('the legend names both contours', async () => {
        await renderMeasure();

        expect(getCrossSection()).toHaveTextContent(/LatestBaseline/);
    });

    test('a skeleton shows while the contours load', async () => {
        await renderMeasure({ prepareApp: ({ api }) => api.holdResponses(FILE_ROUTE) });

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
        expect(getHistory('Waist')).toBeOnTheScreen();
    });

    test('a failed download can be retried', async () => {
        const app = await renderMeasure({
            prepareApp: ({ api }) => api.failRequests(FILE_ROUTE, NOT_FOUND),
        });
        expect(screen.getByText('The cross-section didn’t load.')).toBeOnTheScreen();

        app.api.clearFailures();
        await pressButton('Try again');

        expect(getCrossSection()).toBeOnTheScreen();
    });

    test('evicted contours load after a reconnection', async () => {
        const app = await renderMeasure({ url: '/graphs' });
        app.services.fileCache.files.clear();
        await app.setOffline(true);
        await pressTab('Measure');
        await app.advanceTime(0);
        expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();

        await app.setOffline(false);

        expect(getCrossSection()).toBeOnTheScreen();
    });
});

describe('states', () => {
    test('a skeleton shows while the scans load', async () => {
        await renderMeasure({ prepareApp: ({ api }) => api.holdResponses('GET /scans') });

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    test('a failed load can be retried', async () => {
        const app = await renderMeasure({
            prepareApp: ({ api }) => api.failRequests('GET /scans', NOT_FOUND),
        });

        app.api.clearFailures();
        await pressButton('Try again');

        expect(await screen.findByRole('button', { name: /^Hips,/ })).toBeOnTheScreen();
    });

    test('the empty state starts a first scan', async () => {
        await renderMeasure({ scans: [] });
        expect(screen.getByText('No measurements yet')).toBeOnTheScreen();

        await pressButton('Start first scan');

        expect(screen).toHavePathname('/scan/new');
    });

    test('offline, the empty state cannot start a scan', async () => {
        const app = await renderMeasure({ scans: [] });

        await app.setOffline(true);

        expect(getButton('Start first scan')).toBeDisabled();
    });

    test('a single scan shows no change', async () => {
        await renderMeasure({ scans: [SCANS[2]] });

        expect(getButton('Waist, 80.0 cm')).toBeOnTheScreen();
    });

    test('a single scan has one contour', async () => {
        await renderMeasure({ scans: [SCANS[2]] });

        expect(within(getCrossSection()).UNSAFE_getAllByType(Polygon)).toHaveLength(1);
    });

    test('an offline relaunch shows the cached values and cross-section', async () => {
        const app = await renderMeasure();
        await app.advanceTime(5000);
        await app.setOffline(true);

        await app.relaunchApp({ url: '/measure' });

        expect(getButton('Waist, 80.0 cm, −20.0 since baseline')).toBeOnTheScreen();
        expect(getCrossSection()).toBeOnTheScreen();
    });

    test('sample mode shows the sample’s values and cross-section', async () => {
        await renderMeasure({ mode: 'sample' });

        expect(getButton('Hips, 100.0 cm, −4.0 since baseline')).toBeOnTheScreen();
        expect(getCrossSection()).toBeOnTheScreen();
    });

    test('a history of 1,000 scans has five rows', async () => {
        await renderMeasure({ scans: buildDailyScans(1000, '2026-06-12') });

        expect(within(getHistory('Waist')).getAllByRole('listitem')).toHaveLength(5);
    });
});
