import { screen, userEvent, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildScan } from '@test/factories';
import { getButton, pressButton } from '@test/interactions';
import { renderScanDetail } from '@test/render-scan';

const otherScans = [buildScan({ localDate: '2026-02-01' }), buildScan({ localDate: '2026-03-01' })];

test('sets the scan as the baseline', async () => {
    const app = await renderScanDetail({}, { scans: otherScans });

    await pressButton('Set as baseline');

    expect(app.account.user.baselineScanId).toBe('scan-1');
    expect(screen.getByLabelText('Weight, 70.0 kg, Baseline')).toBeOnTheScreen();
});

test('shows why the baseline could not be set', async () => {
    const app = await renderScanDetail({}, { scans: otherScans });
    app.api.failRequests('POST /scans/:id/baseline', { status: 429, code: 'rate_limited' });

    await pressButton('Set as baseline');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many/);
});

test('disables the actions offline', async () => {
    const app = await renderScanDetail({ scannerId: null }, { scans: otherScans });

    await app.setOffline(true);

    expect(
        screen.getAllByRole('button', { name: /needs a connection/, disabled: true }),
    ).toHaveLength(3);
});

test('a capture has no correction', async () => {
    await renderScanDetail();

    expect(screen.queryByText('Correct weight or date')).toBeNull();
});

test('the header menu opens the correction of an import', async () => {
    const app = await renderScanDetail({ scannerId: null }, { now: '2026-07-01T12:00:00Z' });

    await pressButton('Scan options');
    await userEvent.press(
        within(screen.getByLabelText('Fri, Jun 12')).getByText('Correct weight or date'),
    );

    expect(app.getPathname()).toBe('/scan/scan-1/correction');
});

describe('deletion', () => {
    test('removes the scan and returns to the list', async () => {
        const app = await renderScanDetail();

        await pressButton('Delete scan');
        await pressButton('Delete');

        expect(app.account.scans.size).toBe(0);
        expect(app.getPathname()).toBe('/');
    });

    test('names the scan that becomes the baseline', async () => {
        await renderScanDetail({ localDate: '2026-01-01' }, { scans: otherScans });

        await pressButton('Delete scan');

        expect(screen.getByText(/from February 1, 2026, takes its place/)).toBeOnTheScreen();
    });

    test('says that shared health samples stay', async () => {
        await renderScanDetail({ healthSyncedAt: '2026-06-12T08:00:00Z' });

        await pressButton('Delete scan');

        const expectedText = Platform.select({
            ios: /shared with Apple Health stay there/,
            android: /shared with Health Connect stay there/,
        });
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('names no other consequence for an ordinary scan', async () => {
        await renderScanDetail({}, { scans: otherScans });

        await pressButton('Delete scan');

        expect(
            screen.getByText('Its model, measurements, note and tags are permanently deleted.'),
        ).toBeOnTheScreen();
    });

    test.each(['Cancel', 'Close'])('disables %s while it runs', async (buttonName) => {
        const app = await renderScanDetail();
        app.api.holdResponses('DELETE /scans/:id');

        await pressButton('Delete scan');
        await pressButton('Delete');

        expect(getButton(buttonName)).toBeDisabled();
    });

    test('shows a failure in the confirmation', async () => {
        const app = await renderScanDetail();
        app.api.failRequests('DELETE /scans/:id', { status: 429, code: 'rate_limited' });

        await pressButton('Delete scan');
        await pressButton('Delete');

        expect(
            within(screen.getByLabelText('Delete this scan?')).getByRole('alert'),
        ).toBeOnTheScreen();
    });
});
