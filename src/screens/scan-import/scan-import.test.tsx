import { screen } from '@testing-library/react-native';

import { fillField, getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { renderScanProgress } from '@test/render-scan';
import type { TestAppOptions } from '@test/test-app';

async function renderForm(options: TestAppOptions = {}) {
    const app = await renderApp({ now: '2026-06-12T12:00:00Z', ...options });
    await pressButton('Import a scan');
    return app;
}

async function submitImport(weightText: string, options: TestAppOptions = {}) {
    const app = await renderForm(options);
    await pressButton(/Choose a file/);
    await fillField('Weight', weightText);
    await pressButton('Import scan');
    const [scanId = ''] = app.account.scans.keys();
    return { ...app, scanId };
}

describe('form', () => {
    test('asks for the file and the weight', async () => {
        await renderForm();

        await pressButton('Import scan');

        expect(screen.getByText('Choose a file to import.')).toBeOnTheScreen();
        expect(screen.getByText('Enter a weight in kilograms, from 25 to 300.')).toBeOnTheScreen();
    });

    test.each([
        ['scan.usdz', 1000, /Choose a PLY, OBJ, STL or GLB file/],
        ['scan.obj', 100_000_001, /over 100 MB/],
    ])('refuses %s of %i bytes when it is picked', async (name, sizeBytes, expectedMessage) => {
        const app = await renderForm();
        app.services.fileExchange.pickedFile = { uri: 'file:///picked', name, sizeBytes };

        await pressButton(/Choose a file/);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    test('keeps the file when the picker is cancelled', async () => {
        const app = await renderForm();
        await pressButton(/Choose a file/);
        app.services.fileExchange.pickedFile = null;

        await pressButton(/gym-scan.obj/);

        expect(screen.getByText('gym-scan.obj')).toBeOnTheScreen();
    });

    test('reports a file that the picker cannot copy', async () => {
        const app = await renderForm();
        jest.spyOn(app.services.fileExchange, 'pickFile').mockRejectedValue(
            new Error('copy failed'),
        );

        await pressButton(/Choose a file/);

        expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
    });

    test('asks before typed values are discarded', async () => {
        await renderForm();
        await fillField('Weight', '72');

        await pressButton('Back');

        expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
    });

    test('cannot be submitted offline', async () => {
        const app = await renderForm();

        await app.setOffline(true);

        expect(getButton('Import scan')).toBeDisabled();
    });
});

test('sends a weight typed in pounds as kilograms', async () => {
    const app = await submitImport('175.4', { user: { units: 'imperial' } });

    expect(app.api.getScan(app.scanId).weightKg).toBe(79.56);
});

test('ends on Scan detail', async () => {
    const app = await submitImport('72,5');

    app.api.completeScan(app.scanId);
    await app.advanceTime(3000);

    expect(screen.getByLabelText('Weight, 72.5 kg, Baseline')).toBeOnTheScreen();
});

describe('running upload', () => {
    function startUpload() {
        return submitImport('72', {
            prepareApp: ({ api }) => api.holdResponses('POST /scans/import'),
        });
    }

    test('shows its progress and an estimate', async () => {
        await startUpload();

        expect(screen.getByLabelText('Uploading, in progress, 50%')).toBeOnTheScreen();
        expect(screen.getByText('Your results in about 15 seconds')).toBeOnTheScreen();
    });

    test('shows on the Scans tab when minimized', async () => {
        await startUpload();

        await pressButton('Minimize');

        expect(getButton(/Uploading · 50%/)).toBeOnTheScreen();
    });

    test('is offered again after a force-quit, with the typed values', async () => {
        const app = await submitImport('72,5', {
            prepareApp: ({ api }) => api.holdResponses('GET /me'),
        });
        await app.relaunchApp();

        await pressButton(/Import didn’t finish/);

        expect(screen.getByRole('alert')).toHaveTextContent(/Choose the file again/);
        expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72,5');
    });

    test('can be cancelled', async () => {
        const app = await startUpload();

        await pressButton('Cancel import');
        await pressButton('Stop and discard');

        expect(app.getPathname()).toBe('/');
        expect(app.account.scans.size).toBe(0);
    });

    test('can be cancelled offline', async () => {
        const app = await startUpload();
        await app.setOffline(true);

        await pressButton('Cancel import');
        await pressButton('Stop and discard');

        expect(screen.getByText('No scans yet')).toBeOnTheScreen();
    });

    test('says offline that a file already sent still becomes a scan', async () => {
        const app = await startUpload();
        await app.setOffline(true);

        await pressButton('Cancel import');

        expect(screen.getByText(/the scan appears once you’re back online/)).toBeOnTheScreen();
    });
});

describe('failed upload', () => {
    test('returns to the form with the cause and the typed values', async () => {
        await submitImport('72,5', {
            prepareApp: ({ api }) =>
                api.failRequests('POST /scans/import', { status: 413, code: 'file_too_large' }),
        });

        expect(screen.getByRole('alert')).toHaveTextContent(/100 MB/);
        expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72,5');
        expect(screen.getByText('gym-scan.obj')).toBeOnTheScreen();
    });

    test('can be sent again', async () => {
        await submitImport('72', {
            prepareApp: ({ api }) =>
                api.failRequests('POST /scans/import', {
                    status: 429,
                    code: 'rate_limited',
                    count: 1,
                }),
        });

        await pressButton('Import scan');

        expect(screen.getByRole('heading', { name: 'Building your model' })).toBeOnTheScreen();
    });
});

describe('refused mesh', () => {
    async function returnToForm() {
        const app = await submitImport('72,5');
        app.api.failScan(app.scanId, 'point_cloud');
        await app.advanceTime(3000);
        await pressButton('Import again');
        return app;
    }

    test('returns to the form with the cause and the typed values', async () => {
        await returnToForm();

        expect(screen.getByRole('alert')).toHaveTextContent(/point cloud/);
        expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72,5');
    });

    test('converts the typed weight after a change of units', async () => {
        const app = await submitImport('170', { user: { units: 'imperial' } });
        app.api.failScan(app.scanId, 'point_cloud');
        app.account.user.units = 'metric';
        await app.advanceTime(60_000);
        await app.enterForeground();

        await pressButton('Import again');

        expect(screen.getByLabelText('Weight')).toHaveDisplayValue('77.1');
    });

    test('is replaced by the next import', async () => {
        const app = await returnToForm();

        await pressButton('Import scan');

        expect([...app.account.scans.values()].map((scan) => scan.state)).toEqual(['processing']);
    });

    test('from an earlier launch refills the weight and the date', async () => {
        await renderScanProgress({
            state: 'failed',
            failureReason: 'not_a_body',
            scannerId: null,
            weightKg: 72.5,
            localDate: '2026-03-01',
        });

        await pressButton('Import again');

        expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72.5');
        expect(screen.getByText('March 1, 2026')).toBeOnTheScreen();
    });
});
