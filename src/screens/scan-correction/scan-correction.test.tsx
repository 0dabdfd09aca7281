import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { fillField, pressButton, selectDate } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { renderScanDetail, SCAN_ID } from '@test/render-scan';
import type { TestAppOptions } from '@test/test-app';

async function renderCorrection(options: TestAppOptions = {}) {
    const app = await renderScanDetail(
        { scannerId: null, weightKg: 72.46, bodyFatPct: 25 },
        options,
    );
    await pressButton('Correct weight or date');
    return app;
}

test('a corrected weight updates the derived values on Scan detail', async () => {
    await renderCorrection();

    await fillField('Weight', '80');
    await pressButton('Save changes');

    expect(screen.getByLabelText('Fat mass, 20.0 kg, Baseline')).toBeOnTheScreen();
});

test('correcting only the date does not round the stored weight', async () => {
    const app = await renderCorrection({ user: { units: 'imperial' } });

    await selectDate('Scan date', '2026-03-01');
    await pressButton('Save changes');

    expect(app.api.getScan(SCAN_ID)).toMatchObject({ localDate: '2026-03-01', weightKg: 72.46 });
});

test('a failed save keeps the typed weight', async () => {
    const app = await renderCorrection();
    app.api.failRequests('PATCH /scans/:id', { status: 429, code: 'rate_limited' });

    await fillField('Weight', '80');
    await pressButton('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
});

test('a capture has no form', async () => {
    await renderApp({ url: '/scan/a/correction', scans: [buildScan({ id: 'a' })] });

    expect(screen.getByRole('heading', { name: 'Scan not found' })).toBeOnTheScreen();
});
