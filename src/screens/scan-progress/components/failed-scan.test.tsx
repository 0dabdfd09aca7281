import { screen } from '@testing-library/react-native';

import { buildScanner } from '@test/factories';
import { pressButton } from '@test/interactions';
import { renderScanProgress } from '@test/render-scan';

test.each([
    ['scanner_offline', 'The scanner went offline', /power and Wi-Fi/],
    ['scanner_unpaired', 'The scanner was unpaired', /Set it up again/],
    ['unstable_weight', 'Your weight didn’t settle', /level floor/],
    ['capture_failed', 'The scanner couldn’t finish', /nothing blocks/],
    ['timed_out', 'This took too long', /15 minutes/],
    ['processing_error', 'We couldn’t build your model', /still have your scan/],
    ['not_a_body', 'We couldn’t find a body', /Clear the space/],
    ['incomplete_body', 'Part of the body is missing', /middle of the platform/],
    ['unsupported_pose', 'We couldn’t measure that pose', /letter A/],
    ['height_mismatch', 'The height doesn’t match', /Check your height/],
] as const)(
    'a capture with %s has a cause and a remedy',
    async (failureReason, expectedCause, expectedRemedy) => {
        await renderScanProgress({ state: 'failed', failureReason });

        expect(screen.getByRole('heading', { name: expectedCause })).toBeOnTheScreen();
        expect(screen.getByText(expectedRemedy)).toBeOnTheScreen();
    },
);

describe.each([
    ['corrupt_file', /file is damaged/],
    ['empty_file', /no 3D model/],
    ['point_cloud', /point cloud/],
    ['non_finite_coordinates', /aren’t numbers/],
    ['file_too_large', /limit is 100 MB/],
    ['too_many_triangles', /more triangles/],
] as const)('an import with %s', (failureReason, expectedMessage) => {
    beforeEach(() => renderScanProgress({ state: 'failed', failureReason, scannerId: null }));

    test('describes the file', () => {
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('has no retry', () => {
        expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
    });
});

test('a retry captures again', async () => {
    await renderScanProgress({ state: 'failed' });

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Get into position' })).toBeOnTheScreen();
});

test('an import is processed again after a server fault', async () => {
    await renderScanProgress({
        state: 'failed',
        failureReason: 'processing_error',
        scannerId: null,
    });

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Building your model' })).toBeOnTheScreen();
});

test('a refused retry names its cause', async () => {
    const app = await renderScanProgress({ state: 'failed' });
    app.account.scanner = buildScanner({ weightKg: null });

    await pressButton('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/platform/);
});

test.each([
    ['scanner_unpaired', 'Set up scanner', '/setup'],
    ['height_mismatch', 'Check my height', '/settings/profile'],
] as const)('%s offers "%s"', async (failureReason, buttonName, expectedPathname) => {
    const app = await renderScanProgress({ state: 'failed', failureReason });

    await pressButton(buttonName);

    expect(app.getPathname()).toBe(expectedPathname);
});

test('a failed scan can be deleted', async () => {
    await renderScanProgress({ state: 'failed' });

    await pressButton('Delete scan');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'No scans yet' })).toBeOnTheScreen();
});
