import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { renderWithSession } from '@test/render-session';

import { MetricInfoSheet } from './metric-info-sheet';

function renderSheet(metric, scanOverrides = {}, options = {}) {
    const scan = buildScan(scanOverrides);
    return renderWithSession(
        <MetricInfoSheet scan={scan} metric={metric} onClose={jest.fn()} />,
        options,
    );
}

test('a female waist of 85.5 cm over hips of 100 cm reads 0.86 and high', async () => {
    await renderSheet('waistToHip', { circumferencesCm: { waist: 85.5, hips: 100 } });

    expect(screen.getByLabelText('Waist-to-hip ratio')).toHaveTextContent(/0\.86High/);
});

test('a male profile is judged by the ranges for men', async () => {
    await renderSheet('waistToHip', { waistToHip: 0.86 }, { user: { sex: 'male' } });

    expect(screen.getByLabelText('Waist-to-hip ratio')).toHaveTextContent(/0\.86Healthy/);
});

test('waist-to-hip lists the ranges of both sexes and marks the user’s', async () => {
    await renderSheet('waistToHip');

    expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
        'Healthy. Women (you): ≤ 0.80. Men: ≤ 0.90.',
        'Moderate. Women (you): 0.81–0.85. Men: 0.91–0.99.',
        'High. Women (you): ≥ 0.86. Men: ≥ 1.00.',
    ]);
});

test('sample mode marks the sample’s ranges by name', async () => {
    await renderSheet('waistToHip', {}, { mode: 'sample' });

    expect(screen.getByLabelText('Healthy. Women (Maya): ≤ 0.80. Men: ≤ 0.90.')).toBeOnTheScreen();
});

test('a circumference shows and describes its site', async () => {
    await renderSheet('leftCalf');

    expect(screen.getByRole('img', { name: /^Left calf, marked on a body/ })).toBeOnTheScreen();
    expect(screen.getByText('Around the fullest part of your left calf.')).toBeOnTheScreen();
});

test('body fat states its method and its error', async () => {
    await renderSheet('bodyFat');

    expect(screen.getByText(/with your weight, height, age and sex/)).toBeOnTheScreen();
    expect(screen.getByText(/^Usually within 5 points/)).toBeOnTheScreen();
});

test('waist-to-height is not judged', async () => {
    await renderSheet('waistToHeight', { waistToHeight: 0.62 });

    expect(screen.getByText('0.62')).toBeOnTheScreen();
    expect(screen.queryByText(/Healthy|Moderate|High/)).toBeNull();
});

test('the value is in the user’s units', async () => {
    await renderSheet('weight', { weightKg: 79.56 }, { user: { units: 'imperial' } });

    expect(screen.getByText('175.4 lb')).toBeOnTheScreen();
});
