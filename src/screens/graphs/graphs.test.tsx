import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { buildDailyScans } from '@test/daily-scans';
import { buildScan } from '@test/factories';
import { fireGesture, getButton, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';

const SCANS = [
    buildScan({ id: 'first', localDate: '2025-01-06', weightKg: 90, bodyFatPct: 34 }),
    buildScan({ id: 'second', localDate: '2025-09-01', weightKg: 91.5 }),
    buildScan({ id: 'third', localDate: '2026-04-01', weightKg: 84 }),
    buildScan({ id: 'fourth', localDate: '2026-05-15', weightKg: 79 }),
    buildScan({ id: 'fifth', localDate: '2026-06-12', weightKg: 79.56, bodyFatPct: 28.5 }),
];

const getChart = () => screen.getByRole('adjustable');
const selectOption = (name) => pressControl('radio', name);
const fireAction = (actionName) =>
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });

function fireChartGesture(testId, xPositions) {
    const events = xPositions.map((x) => ({ state: State.ACTIVE, x, y: 100 }));
    fireGesture(testId, events);
}

function renderGraphs(options = {}) {
    return renderApp({ url: '/graphs', now: '2026-06-15T12:00:00Z', scans: SCANS, ...options });
}

/** Also gives the chart a width, which Jest does not compute. */
async function renderChart(options = {}) {
    const app = await renderGraphs(options);
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 338 } } });
    await app.advanceTime(0);
}

describe('metrics', () => {
    test('the graph opens on weight, with its change', async () => {
        await renderGraphs();

        expect(screen.getByText('79.6 kg')).toBeOnTheScreen();
        expect(screen.getByText('−10.4 kg since Jan 6, 2025')).toBeOnTheScreen();
    });

    test('the statistics are the highest and the lowest value', async () => {
        await renderGraphs();

        expect(screen.getByLabelText('Highest, 91.5')).toBeOnTheScreen();
        expect(screen.getByLabelText('Lowest, 79.0')).toBeOnTheScreen();
    });

    test('a chip selects another metric', async () => {
        await renderGraphs();

        await selectOption('Body fat');

        expect(screen.getByText('−5.5 pts since Jan 6, 2025')).toBeOnTheScreen();
    });

    test.each([
        ['rightCalf', 'Right calf'],
        ['constructor', 'Weight'],
    ])('a link with metric=%s selects %s', async (metric, expectedLabel) => {
        await renderGraphs({ url: `/graphs?metric=${metric}` });

        expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
    });

    test('79.56 kg reads 175.4 lb in imperial units', async () => {
        await renderChart({ user: { units: 'imperial' } });

        fireChartGesture('chart-tap', [338]);

        expect(screen.getAllByText('175.4 lb')).toHaveLength(2);
    });

    test('the baseline legend is in imperial units', async () => {
        await renderChart({ user: { units: 'imperial' } });

        expect(screen.getByText('Baseline 198.4 lb · Jan 6, 2025')).toBeOnTheScreen();
    });
});

describe('ranges', () => {
    test.each([
        ['1M', 2],
        ['3M', 3],
        ['1Y', 4],
        ['All', 5],
    ])('%s has %d scans', async (range, expectedCount) => {
        await renderGraphs();

        await selectOption(range);

        expect(screen.getByLabelText(`Scans, ${expectedCount}`)).toBeOnTheScreen();
    });

    test.each([
        ['3M', 'Baseline 90.0 kg · Jan 6, 2025'],
        ['1M', 'Baseline 90.0 kg · Jan 6, 2025 · above the graph'],
    ])('%s marks a baseline that is older than the range', async (range, expectedLegend) => {
        await renderChart();

        await selectOption(range);

        expect(screen.getByText(expectedLegend)).toBeOnTheScreen();
    });

    test('a range with fewer than two scans offers all scans', async () => {
        await renderGraphs({ now: '2026-06-20T12:00:00Z' });
        await selectOption('1M');
        expect(screen.getByText('Too few scans')).toBeOnTheScreen();

        await pressButton('Show all scans');

        expect(screen.getByLabelText('Scans, 5')).toBeOnTheScreen();
    });

    test('a sample’s ranges end at its latest scan', async () => {
        await renderGraphs({ mode: 'sample', now: '2030-01-01T12:00:00Z' });

        await selectOption('1M');

        expect(screen.getByLabelText('Scans, 2')).toBeOnTheScreen();
    });
});

describe('selection', () => {
    test('VoiceOver’s double tap opens the latest scan', async () => {
        await renderChart();

        fireEvent(getChart(), 'accessibilityTap');

        expect(screen).toHavePathname('/scan/fifth');
    });

    test('a tap shows the value of the nearest scan', async () => {
        await renderChart();

        fireChartGesture('chart-tap', [160]);

        expect(getButton(/^Open scan/)).toHaveTextContent('91.5 kgSep 1');
    });

    test('the value at the end of a drag opens its scan', async () => {
        await renderChart();

        fireChartGesture('chart-pan', [30, 60, 160, 240]);
        await pressButton('Open scan: 84.0 kg on April 1, 2026');

        expect(screen).toHavePathname('/scan/third');
    });

    test('a selected scan outside a new range shows no value', async () => {
        await renderChart();
        fireChartGesture('chart-tap', [0]);

        await selectOption('1M');

        expect(screen.queryByRole('button', { name: /^Open scan/ })).toBeNull();
    });
});

describe('screen reader', () => {
    test('the chart has a text equivalent', async () => {
        await renderGraphs();

        expect(getChart()).toHaveAccessibleName(
            'Weight graph of 5 scans, from 90.0 kg on January 6, 2025 to 79.6 kg on June 12, 2026',
        );
    });

    test.each([
        [['decrement'], '79.0 kg on May 15, 2026'],
        [['decrement', 'increment', 'increment'], '79.6 kg on June 12, 2026'],
        [Array(5).fill('decrement'), '90.0 kg on January 6, 2025'],
    ])('the actions %j reach %s', async (actionNames, expectedText) => {
        await renderGraphs();

        actionNames.forEach(fireAction);

        expect(getChart()).toHaveAccessibilityValue({ text: expectedText });
    });

    test('activation opens the selected scan', async () => {
        await renderGraphs();

        fireAction('decrement');
        fireAction('activate');

        expect(screen).toHavePathname('/scan/fourth');
    });
});

describe('states', () => {
    test('a skeleton shows until the scans arrive', async () => {
        const app = await renderGraphs({ prepareApp: ({ api }) => (api.delayMs = 500) });
        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

        await app.advanceTime(3000);

        expect(getChart()).toBeOnTheScreen();
    });

    test('a failed load shows an error', async () => {
        await renderGraphs({ prepareApp: ({ api }) => (api.isReachable = false) });

        expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
    });

    test.each([
        [0, 'Nothing to graph yet', 'Start first scan'],
        [1, 'One more scan to go', 'New scan'],
    ])('with %d scans the placeholder leads to a new scan', async (scanCount, title, action) => {
        await renderGraphs({ scans: SCANS.slice(0, scanCount) });
        expect(screen.getByText(title)).toBeOnTheScreen();

        await pressButton(action);

        expect(screen).toHavePathname('/scan/new');
    });

    test('an offline relaunch graphs the cached scans', async () => {
        const app = await renderGraphs();
        await app.advanceTime(5000);
        await app.setOffline(true);

        await app.relaunchApp({ url: '/graphs' });

        expect(getChart()).toHaveAccessibleName(/^Weight graph of 5 scans/);
    });

    test('a graph of 1,000 scans is selectable', async () => {
        await renderChart({ scans: buildDailyScans(1000, '2026-06-12') });

        fireChartGesture('chart-tap', [0]);

        expect(getButton(/on September 17, 2023$/)).toBeOnTheScreen();
    });
});
