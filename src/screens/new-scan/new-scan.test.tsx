import { screen } from '@testing-library/react-native';

import { buildScanner, buildUnfinishedScan } from '@test/factories';
import { getButton, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';
import type { TestAppOptions } from '@test/test-app';

function renderPreCheck(options: TestAppOptions = {}) {
    return renderApp({ url: '/scan/new', scanner: buildScanner(), ...options });
}

function getStartButton() {
    return getButton('Start scan');
}

test('shows the pose reminder while the scanner status loads', async () => {
    await renderPreCheck({ prepareApp: ({ api }) => api.holdResponses('GET /scanner') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByText('Tight clothes')).toBeOnTheScreen();
});

test('retries a failed status request', async () => {
    const app = await renderPreCheck({
        prepareApp: ({ api }) =>
            api.failRequests('GET /scanner', { status: 429, code: 'rate_limited' }),
    });

    app.api.clearFailures();
    await pressButton('Try again');

    expect(screen.getByText('Scanner online')).toBeOnTheScreen();
});

test('cannot start with an empty platform', async () => {
    await renderPreCheck({ scanner: buildScanner({ weightKg: null }) });

    expect(screen.getByText('Step onto the platform')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
});

test('says to put the phone down only once a scan can start', async () => {
    const app = await renderPreCheck({ scanner: buildScanner({ weightKg: null }) });
    expect(screen.queryByText(/Put the phone down/)).toBeNull();

    app.account.scanner = buildScanner();
    await app.advanceTime(1000);

    expect(screen.getByText(/Put the phone down/)).toBeOnTheScreen();
});

test('follows the live weight in the units of the user', async () => {
    const app = await renderPreCheck({
        scanner: buildScanner({ weightKg: null }),
        user: { units: 'imperial' },
    });

    app.account.scanner = buildScanner({ weightKg: 79.56 });
    await app.advanceTime(1000);

    expect(screen.getByText('175.4 lb')).toBeOnTheScreen();
    expect(getStartButton()).toBeEnabled();
});

test('offers troubleshooting for an offline scanner', async () => {
    await renderPreCheck({ scanner: buildScanner({ status: 'offline' }) });

    expect(screen.getByText('Check the power')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
});

test('shows no stale reading once the phone is offline', async () => {
    const app = await renderPreCheck();

    await app.setOffline(true);

    expect(screen.queryByText(/Scanner online|70.0 kg/)).toBeNull();
    expect(getStartButton()).toBeDisabled();
});

test.each([
    ['Set up scanner', '/setup'],
    ['Import a scan', '/scan/import'],
])('with no scanner, "%s" opens %s', async (buttonName, expectedPathname) => {
    const app = await renderPreCheck({ scanner: null });

    await pressButton(buttonName);

    expect(app.getPathname()).toBe(expectedPathname);
});

test('opens the progress of a capture that is already running', async () => {
    const app = await renderPreCheck({ scans: [buildUnfinishedScan({ id: 'scan-1' })] });

    expect(app.getPathname()).toBe('/scan/scan-1/progress');
});

test('starting opens the countdown', async () => {
    await renderPreCheck();

    await pressButton('Start scan');

    expect(screen.getByRole('heading', { name: 'Get into position' })).toBeOnTheScreen();
});

test('finds the running capture after the response to a start is lost', async () => {
    const app = await renderPreCheck();
    app.api.loseNextResponse('POST /scans');

    await pressButton('Start scan');

    expect(screen.getByRole('heading', { name: 'Get into position' })).toBeOnTheScreen();
});

test('names the cause of a refused start', async () => {
    const app = await renderPreCheck();
    app.api.failRequests('POST /scans', { status: 409, code: 'no_weight' });

    await pressButton('Start scan');

    expect(screen.getByRole('alert')).toHaveTextContent(/platform/);
});

test('voice guidance can be muted before the first cue', async () => {
    const app = await renderPreCheck();

    await pressControl('switch', 'Voice guidance');
    await pressButton('Start scan');

    expect(app.services.speech.spokenTexts).toEqual([]);
});
