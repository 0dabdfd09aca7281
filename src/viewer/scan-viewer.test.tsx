import { buildDailyScans } from '@test/daily-scans';
import { buildScan } from '@test/factories';
import { fireGesture, getButton, pressButton } from '@test/interactions';
import { renderWithSession } from '@test/render-session';
import { createViewerDriver } from '@test/viewer-page';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ScanViewer } from './scan-viewer';

const FILE_ROUTE = 'GET /scans/:id/files/:name';
const SCAN = buildScan({
    localDate: '2026-02-05',
    circumferencesCm: { waist: 80.2, leftCalf: 36 },
});
// The app prefetches the baseline and the latest scans, so SCAN is between them.
const SCANS = [buildScan({ localDate: '2026-01-05' }), SCAN, ...buildDailyScans(5, '2026-06-30')];

function SelectableViewer() {
    const [selectedSite, setSelectedSite] = useState(null);
    return <ScanViewer scan={SCAN} selectedSite={selectedSite} onSelectSite={setSelectedSite} />;
}

function getModel() {
    return screen.getByRole('img', { name: /^3D model of the scan from/ });
}

async function renderViewer(options = {}) {
    const app = await renderWithSession(<SelectableViewer />, { scans: SCANS, ...options });
    fireEvent(getModel(), 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
    return { app, viewer: createViewerDriver(app) };
}

async function renderDrawnViewer(options = {}) {
    const { app, viewer } = await renderViewer(options);
    viewer.loadPage();
    await app.advanceTime(0);
    return { app, viewer };
}

function fireAction(actionName) {
    fireEvent(getModel(), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('loading', () => {
    test('shows the front image until the first frame', async () => {
        const { viewer } = await renderViewer();
        expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('front.webp');

        viewer.loadPage();

        expect(screen.UNSAFE_queryByType(Image)).toBeNull();
        expect(getModel()).not.toBeBusy();
    });

    test('a failed download can be retried', async () => {
        const { app, viewer } = await renderViewer({
            prepareApp: ({ api }) =>
                api.failRequests(FILE_ROUTE, { status: 429, code: 'rate_limited' }),
        });
        expect(screen.getByText('This view didn’t download')).toBeOnTheScreen();

        app.api.clearFailures();
        await pressButton('Try again');
        viewer.loadPage();

        expect(screen.queryByText('This view didn’t download')).toBeNull();
        expect(getModel()).not.toBeBusy();
    });

    test('an uncached model says so offline and loads on reconnect', async () => {
        const { app, viewer } = await renderViewer({
            prepareApp: ({ api }) => (api.isReachable = false),
        });
        expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();

        await app.setOffline(false);
        await app.advanceTime(30_000);
        viewer.loadPage();

        expect(screen.queryByText('Not on this phone yet')).toBeNull();
        expect(getModel()).not.toBeBusy();
    });

    test('caches the change map data of the opened scan', async () => {
        const { app } = await renderViewer();

        expect([...app.services.fileCache.files.keys()]).toContainEqual(
            expect.stringMatching(new RegExp(`${SCAN.id}.*surface.json`)),
        );
    });
});

describe('gestures', () => {
    test('a drag rotates the model', async () => {
        const { viewer } = await renderDrawnViewer();

        fireGesture('viewer-pan', [
            { translationX: 0 },
            { translationX: 0 },
            { translationX: 100 },
        ]);

        expect(viewer.getLastMessage('setCamera').camera.yawRadians).toBeCloseTo(1.2);
    });

    test('a pinch zooms toward the point between the fingers', async () => {
        const { viewer } = await renderDrawnViewer();
        const allTouches = [50, 150].map((x) => ({ x, y: 300 }));

        getByGestureTestId('viewer-pinch').handlers.onTouchesMove({ allTouches });
        fireGesture('viewer-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

        expect(viewer.getLastMessage('setCamera').camera).toMatchObject({
            zoom: 2,
            origin: { x: 0.125, y: 0.375 },
        });
    });

    test('a double tap resets the view', async () => {
        const { app, viewer } = await renderDrawnViewer();
        fireAction('rotateRight');
        fireAction('zoomIn');

        fireGesture('viewer-double-tap');
        await app.advanceTime(500);

        expect(viewer.getLastMessage('setCamera').camera).toEqual({
            yawRadians: 0,
            zoom: 1,
            origin: { x: 0, y: 0 },
        });
    });

    test('a double tap plays a haptic', async () => {
        const { app } = await renderDrawnViewer();

        fireGesture('viewer-double-tap');

        expect(app.services.device.hapticCount).toBe(1);
    });

    test('a screen reader can zoom', async () => {
        const { viewer } = await renderDrawnViewer();

        fireAction('zoomIn');

        expect(viewer.getLastMessage('setCamera').camera.zoom).toBe(1.5);
    });

    test('zooming shows the reset button', async () => {
        await renderDrawnViewer();

        fireAction('zoomIn');

        expect(getButton('Reset view')).toBeOnTheScreen();
    });
});

describe('sites', () => {
    test('pressing a label highlights its contour without sending the model again', async () => {
        const { viewer } = await renderDrawnViewer();

        await pressButton('Waist, 80.2 cm');

        expect(viewer.getLastMessage('selectSite').site).toBe('waist');
        expect(viewer.getMessages('setBodies')).toHaveLength(1);
    });

    test('a tapped contour gets a label in the user’s units', async () => {
        const { viewer } = await renderDrawnViewer({ user: { units: 'imperial' } });

        viewer.emitMessage({ type: 'sitePicked', site: 'leftCalf' });

        expect(getButton('Left calf, 14.2 in')).toBeSelected();
    });
});

describe('recovery', () => {
    test.each([
        ['its process ends', (viewer) => viewer.endProcess()],
        ['its GL context is lost', (viewer) => viewer.emitMessage({ type: 'contextLost' })],
    ])('the page restarts with the same camera when %s', async (_, losePage) => {
        const { viewer } = await renderDrawnViewer();
        fireAction('zoomIn');

        losePage(viewer);
        viewer.loadPage();

        expect(viewer.getMessages('setCamera')).toMatchObject([{ camera: { zoom: 1.5 } }]);
        expect(getModel()).not.toBeBusy();
    });

    test('a page that keeps ending shows the error state', async () => {
        const { viewer } = await renderViewer();

        viewer.endProcess();
        viewer.endProcess();
        viewer.endProcess();

        expect(screen.getByText('The 3D view didn’t start')).toBeOnTheScreen();
    });

    test('a page failure can be retried', async () => {
        const { viewer } = await renderViewer();
        jest.spyOn(console, 'error').mockImplementationOnce(() => {});
        viewer.emitMessage({ type: 'failed', message: 'Error creating WebGL context' });

        await pressButton('Try again');
        viewer.loadPage();

        expect(getButton('Waist, 80.2 cm')).toBeOnTheScreen();
    });
});
