import { screen } from '@testing-library/react-native';

import { buildScan, buildUnfinishedScan } from '@test/factories';
import { pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { renderScanDetail } from '@test/render-scan';

const baseline = buildScan({
    localDate: '2026-01-05',
    weightKg: 80,
    bodyFatPct: 35,
    circumferencesCm: { waist: 90, hips: 100 },
});

test('shows a skeleton while the scan loads', async () => {
    await renderScanDetail({}, { prepareApp: ({ api }) => api.holdResponses('GET /scans') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a missing scan leads back to the list', async () => {
    const app = await renderApp({ url: '/scan/unknown' });

    await pressButton('Back to scans');

    expect(app.getPathname()).toBe('/');
});

test('an unfinished scan opens its progress', async () => {
    const app = await renderApp({ url: '/scan/a', scans: [buildUnfinishedScan({ id: 'a' })] });

    expect(app.getPathname()).toBe('/scan/a/progress');
});

test('the title is the local date and time of the capture', async () => {
    await renderScanDetail(
        {
            capturedAt: '2026-06-13T03:30:00Z',
            timeZone: 'America/Los_Angeles',
            localTime: '20:30',
            localDate: '2026-06-12',
        },
        { now: '2026-07-01T12:00:00Z' },
    );

    expect(screen.getByRole('heading', { name: 'Fri, Jun 12' })).toBeOnTheScreen();
    expect(screen.getByText(/^8:30\sPM$/)).toBeOnTheScreen();
});

test('the title has the year of a scan from an earlier year', async () => {
    await renderScanDetail({ localDate: '2025-06-12' }, { now: '2026-07-01T12:00:00Z' });

    expect(screen.getByRole('heading', { name: 'Jun 12, 2025' })).toBeOnTheScreen();
});

describe('stat cards', () => {
    test('show five values with their change since baseline', async () => {
        await renderScanDetail({ weightKg: 70, bodyFatPct: 20 }, { scans: [baseline] });

        const labels = screen
            .getAllByLabelText(/since baseline/)
            .map((card) => card.props.accessibilityLabel);
        expect(labels).toEqual([
            'Weight, 70.0 kg, −10.0 since baseline',
            'Body fat, 20.0 %, −15.0 since baseline',
            'Lean mass, 56.0 kg, +4.0 since baseline',
            'Fat mass, 14.0 kg, −14.0 since baseline',
            'Waist-to-hip, 0.80, −0.10 since baseline',
        ]);
    });

    test('show a change of −0.04 kg without a sign', async () => {
        await renderScanDetail({ weightKg: 79.96 }, { scans: [baseline] });

        expect(screen.getByLabelText('Weight, 80.0 kg, 0.0 since baseline')).toBeOnTheScreen();
    });

    test('show 79.56 kg as 175.4 lb', async () => {
        await renderScanDetail({ weightKg: 79.56 }, { user: { units: 'imperial' } });

        expect(screen.getByLabelText(/^Weight/)).toHaveTextContent(/175.4 lb/);
    });

    test('open the info sheet of their metric', async () => {
        await renderScanDetail();

        await pressButton(/^Waist-to-hip,/);

        expect(screen.getByRole('heading', { name: 'Waist-to-hip ratio' })).toBeOnTheScreen();
    });
});

describe('body', () => {
    test('has a chip with a value for each of the twelve sites', async () => {
        await renderScanDetail();

        expect(screen.getAllByRole('radio', { name: / · \d+\.\d cm$/ })).toHaveLength(12);
    });

    test('switches to four views', async () => {
        const app = await renderScanDetail();

        await pressControl('radio', 'Four views');
        await app.advanceTime(0);

        expect(screen.getAllByLabelText(/^(Front|Back|Left|Right) view/)).toHaveLength(4);
    });

    test('returns to the model when a site is chosen', async () => {
        await renderScanDetail();
        await pressControl('radio', 'Four views');

        await pressControl('radio', 'Left calf · 36.0 cm');

        expect(screen.getByRole('radio', { name: '3D' })).toBeChecked();
        expect(screen.getByRole('radio', { name: /Left calf/ })).toBeChecked();
    });
});

test('sample mode shows the note and tags', async () => {
    await renderScanDetail({ note: 'Slept well', tags: ['fasted'] }, { mode: 'sample' });

    expect(screen.getByText('Slept well')).toBeOnTheScreen();
    expect(screen.getByText('fasted')).toBeOnTheScreen();
});

test('sample mode has no editing control', async () => {
    await renderScanDetail({ note: 'Slept well', tags: ['fasted'] }, { mode: 'sample' });

    expect(screen.queryByLabelText(/Notes|tag|Scan options/)).toBeNull();
    expect(screen.queryByText('Delete scan')).toBeNull();
});
