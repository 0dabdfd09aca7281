import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { renderApp } from '@test/render-app';

const baseline = buildScan({
    localDate: '2025-04-10',
    weightKg: 81.3,
    bodyFatPct: 42,
    circumferencesCm: { waist: 93.3 },
});

test('shows the latest scan minus the baseline', async () => {
    const latest = buildScan({
        weightKg: 69.7,
        bodyFatPct: 38.7,
        circumferencesCm: { waist: 80.2 },
    });
    await renderApp({ scans: [baseline, latest] });

    expect(screen.getByText('−3.3 pts')).toBeOnTheScreen();
    expect(screen.getByText('−13.1 cm')).toBeOnTheScreen();
    expect(screen.getByText('−11.6 kg')).toBeOnTheScreen();
});

test('shows the values of a baseline that is the latest scan', async () => {
    await renderApp({ scans: [baseline], user: { units: 'imperial' } });

    expect(screen.getByText('36.7 in')).toBeOnTheScreen();
    expect(screen.getByText('179.2 lb')).toBeOnTheScreen();
});

test.each([
    ['2025-04-10', 'same day'],
    ['2025-04-11', '1 day'],
    ['2026-01-08', '39 weeks'],
    ['2026-10-10', '18 months'],
])('a latest scan on %s reads "%s"', async (date, expectedSpan) => {
    await renderApp({ scans: [baseline, buildScan({ capturedAt: `${date}T18:00:00Z` })] });

    expect(screen.getByText(`Since baseline · ${expectedSpan}`)).toBeOnTheScreen();
});
