import { pickFile } from '../e2e/support/file-picker';
import { DEV_ACCOUNT, expect, logIn, pressButton, setOffline, test } from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/stack';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';

const buffer = Buffer.alloc(4_200_000);

/** Runs in the page. A held request reports no progress of its own. */
function reportPartialUploads() {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
        send.call(this, body);
        const progress = { lengthComputable: true, loaded: 62, total: 100 };
        this.upload.dispatchEvent(new ProgressEvent('progress', progress));
    };
}

test('import form', async ({ page }) => {
    await logIn(page, DEV_ACCOUNT);
    await pressButton(page, 'Import a scan');
    await captureState(page, 'import');

    await pickFile(page, { name: 'Full body scan from the gym, final export (2).usdz', buffer });
    await pressButton(page, 'Import scan');
    await captureState(page, 'import-invalid');
});

test.describe('import upload', () => {
    test.beforeEach(async ({ page }) => {
        await logIn(page, DEV_ACCOUNT);
        await pressButton(page, 'Import a scan');
        await pickFile(page, { name: 'gym-scan.obj', buffer });
        await page.getByRole('textbox', { name: 'Weight' }).fill('72.5');
    });

    test('running', async ({ page }) => {
        await holdRequests(page, `${API_URL}/scans/import`);
        await page.evaluate(reportPartialUploads);
        await pressButton(page, 'Import scan');
        await captureState(page, 'import-uploading');

        await pressButton(page, 'Minimize');
        await captureState(page, 'import-minimized');
    });

    test('cancellation offline', async ({ page }) => {
        await holdRequests(page, `${API_URL}/scans/import`);
        await pressButton(page, 'Import scan');
        await pressButton(page, 'Cancel import');
        await page.context().setOffline(true);
        await expect(page.getByText(/^The upload stops/)).toBeVisible();
        await captureState(page, 'import-cancel-offline');
    });

    test('offline', async ({ page }) => {
        await page.route(`${API_URL}/scans/import`, async (route) => {
            await setOffline(page, true);
            await route.abort('internetdisconnected');
        });
        await pressButton(page, 'Import scan');
        await expect(page.getByRole('alert')).toBeVisible();
        await captureState(page, 'import-offline');
    });
});

test('import correction, in imperial units', async ({ page, account }) => {
    await account.api.patch('/me', { data: { units: 'imperial' } });
    const scan = await account.importScan('2026-01-05', 79.56);
    await logIn(page, account);
    await page.goto(`/scan/${scan.id}/correction`);
    await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('175.4');
    await captureState(page, 'import-correction-imperial');
});
