import { screen } from '@testing-library/react-native';

import { getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { renderScanProgress, SCAN_ID } from '@test/render-scan';

describe.each([
    ['capturing', null, 'Scanning', 'Starting', 'Ready'],
    ['capturing', 'countdown', 'Scanning', 'Get into position', 'Ready'],
    ['capturing', 'weighing', 'Scanning', 'Weighing you', 'Ready'],
    ['capturing', 'rotating', 'Scanning', 'Hold still', 'Capturing'],
    ['uploading', 'uploading', 'Preparing results', 'Sending your scan', 'Uploading'],
    ['processing', null, 'Preparing results', 'Building your model', 'Processing'],
] as const)(
    'state %s in phase %s',
    (state, capturePhase, expectedHeader, expectedTitle, expectedStep) => {
        test(`is headed "${expectedHeader}"`, async () => {
            await renderScanProgress({ state, capturePhase });

            expect(screen.getByRole('heading', { name: expectedHeader })).toBeOnTheScreen();
        });

        test(`shows "${expectedTitle}"`, async () => {
            await renderScanProgress({ state, capturePhase });

            expect(screen.getByRole('progressbar', { name: expectedTitle })).toBeOnTheScreen();
        });

        test(`marks the step "${expectedStep}"`, async () => {
            await renderScanProgress({ state, capturePhase });

            expect(screen.getByLabelText(/in progress/)).toHaveTextContent(expectedStep, {
                exact: false,
            });
        });

        test('estimates the time to the results', async () => {
            await renderScanProgress({ state, capturePhase });

            expect(screen.getByText(/^Your results in about \d+ seconds$/)).toBeOnTheScreen();
        });
    },
);

test('the seconds count down between polls', async () => {
    const app = await renderScanProgress({ capturePhase: 'rotating', phaseElapsedMs: 10_000 });

    await app.advanceTime(2500);

    expect(screen.getByRole('progressbar')).toHaveTextContent(/^8\s*seconds left$/);
});

test('a screen reader gets the remaining seconds', async () => {
    await renderScanProgress({ capturePhase: 'rotating', phaseElapsedMs: 12_000 });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '8 seconds left' });
});

test('says "Taking longer than usual" five minutes after the capture', async () => {
    const app = await renderScanProgress({ state: 'processing', phaseElapsedMs: 299_000 });
    expect(screen.queryByText('Taking longer than usual')).toBeNull();

    await app.advanceTime(1500);

    expect(screen.getByText('Taking longer than usual')).toBeOnTheScreen();
});

test('opens Scan detail when the scan is ready, however late', async () => {
    const app = await renderScanProgress({ state: 'processing', phaseElapsedMs: 400_000 });

    app.api.completeScan(SCAN_ID);
    await app.advanceTime(3000);

    expect(app.getPathname()).toBe('/scan/scan-1');
});

test('keeps the screen awake only while the scan runs', async () => {
    const app = await renderScanProgress();
    expect(app.services.device.wakeLockCount).toBe(1);

    await app.updateScan({ state: 'failed', failureReason: 'capture_failed' });

    expect(app.services.device.wakeLockCount).toBe(0);
});

test('a minimized scan finishes in the list', async () => {
    const app = await renderScanProgress();

    await pressButton('Minimize');
    app.api.completeScan(SCAN_ID, { bodyFatPct: 31.5 });
    await app.advanceTime(3000);

    expect(getButton(/31.5 %/)).toBeOnTheScreen();
});

test('a relaunch offline shows the last known stage', async () => {
    const app = await renderScanProgress({ state: 'processing' });
    await app.advanceTime(2000);
    await app.setOffline(true);

    await app.relaunchApp();
    await pressButton(/Processing…/);

    expect(screen.getByRole('heading', { name: 'Building your model' })).toBeOnTheScreen();
});

test('a lost connection replaces the estimate with a notice', async () => {
    const app = await renderScanProgress();

    await app.setOffline(true);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Connection lost/);
    expect(screen.queryByText(/Your results/)).toBeNull();
});

test('catches up after a reconnection', async () => {
    const app = await renderScanProgress();
    await app.setOffline(true);
    app.api.completeScan(SCAN_ID);

    await app.setOffline(false);
    await app.advanceTime(3000);

    expect(app.getPathname()).toBe('/scan/scan-1');
});

test('reports a scan that does not exist', async () => {
    await renderApp({ url: '/scan/unknown/progress' });

    expect(screen.getByRole('heading', { name: 'Scan not found' })).toBeOnTheScreen();
});

describe('cancel', () => {
    test('deletes the scan once confirmed', async () => {
        const app = await renderScanProgress();

        await pressButton('Cancel scan');
        await pressButton('Stop and discard');

        expect(app.account.scans.size).toBe(0);
        expect(app.getPathname()).toBe('/');
    });

    test('does not open a scan that becomes ready meanwhile', async () => {
        const app = await renderScanProgress({ state: 'processing' });
        const releaseDeletion = app.api.holdResponses('DELETE /scans/:id');
        const releasePoll = app.api.holdResponses('GET /scans/:id');
        app.api.completeScan(SCAN_ID);
        await app.advanceTime(3000);
        await pressButton('Cancel scan');
        await pressButton('Stop and discard');

        await app.runAction(releasePoll);
        await app.runAction(releaseDeletion);

        expect(app.getPathname()).toBe('/');
    });

    test('keeps the scan when declined', async () => {
        const app = await renderScanProgress();

        await pressButton('Cancel scan');
        await pressButton('Keep going');

        expect(app.account.scans.size).toBe(1);
    });
});
