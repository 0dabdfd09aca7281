import type { Page } from '@playwright/test';

import type { Scan, Scanner } from '@/api/types';

import { DEV_ACCOUNT, expect, logIn, pressButton, setOffline, test } from '../e2e/support/fixtures';
import { API_URL } from '../e2e/support/stack';
import { buildScanner, buildUnfinishedScan } from '../factories';

import { captureState } from './capture-state';
import { holdRequests } from './hold-requests';

const SCANNER_STATES: Record<string, Partial<Scanner>> = {
    ready: { weightKg: 69.7 },
    'no-weight': { weightKg: null },
    'scanner-offline': { status: 'offline' },
};

const SCAN_STATES: Record<string, Partial<Scan>> = {
    countdown: { capturePhase: 'countdown', phaseElapsedMs: 3000 },
    weighing: { capturePhase: 'weighing', phaseElapsedMs: 1000 },
    rotating: { capturePhase: 'rotating', phaseElapsedMs: 11_000 },
    uploading: { state: 'uploading', phaseElapsedMs: 1000 },
    processing: { state: 'processing', weightKg: 69.7, phaseElapsedMs: 4000 },
    slow: { state: 'processing', weightKg: 69.7, phaseElapsedMs: 320_000 },
    failed: { state: 'failed', failureReason: 'unstable_weight' },
    'failed-pose': { state: 'failed', failureReason: 'unsupported_pose' },
    'failed-import': { state: 'failed', failureReason: 'height_mismatch', scannerId: null },
};

async function openProgress(page: Page, overrides: Partial<Scan>) {
    const scan = buildUnfinishedScan(overrides);
    await page.route(`${API_URL}/scans/${scan.id}`, (route) => route.fulfill({ json: scan }));
    await page.clock.setFixedTime(Date.now());
    await page.goto(`/scan/${scan.id}/progress`);
    await expect(page.getByRole('button', { name: /(Cancel|Delete) scan/ })).toBeVisible();
}

test.beforeEach(({ page }) => logIn(page, DEV_ACCOUNT));

for (const [name, overrides] of Object.entries(SCANNER_STATES)) {
    test(`pre-check ${name}`, async ({ page }) => {
        await page.route(`${API_URL}/scanner`, (route) =>
            route.fulfill({ json: buildScanner(overrides) }),
        );
        await pressButton(page, 'New scan');
        await expect(page.getByRole('button', { name: 'Start scan' })).toBeVisible();
        await captureState(page, `pre-check-${name}`);
    });
}

test('pre-check not paired', async ({ page }) => {
    const json = { code: 'scanner_not_paired', message: 'user has no scanner' };
    await page.route(`${API_URL}/scanner`, (route) => route.fulfill({ status: 404, json }));
    await pressButton(page, 'New scan');
    await expect(page.getByText('No scanner paired')).toBeVisible();
    await captureState(page, 'pre-check-not-paired');
});

test('pre-check loading', async ({ page }) => {
    await holdRequests(page, `${API_URL}/scanner`);
    await page.goto('/scan/new');
    await expect(page.getByText('Arms out')).toBeVisible();
    await captureState(page, 'pre-check-loading');
});

test('pre-check phone offline', async ({ page }) => {
    await pressButton(page, 'New scan');
    await expect(page.getByRole('button', { name: 'Start scan' })).toBeVisible();
    await setOffline(page, true);
    await expect(page.getByText('This phone is offline')).toBeVisible();
    await captureState(page, 'pre-check-phone-offline');
});

for (const [name, overrides] of Object.entries(SCAN_STATES)) {
    test(`progress ${name}`, async ({ page }) => {
        await openProgress(page, overrides);
        await captureState(page, `progress-${name}`);
    });
}

test('progress cancellation pending', async ({ page }) => {
    await openProgress(page, { capturePhase: 'rotating' });
    await pressButton(page, 'Cancel scan');
    await holdRequests(page, `${API_URL}/scans/*`);
    await pressButton(page, 'Stop and discard');
    await expect(page.getByRole('button', { name: 'Keep going' })).toBeDisabled();
    await captureState(page, 'progress-cancel-pending');
});

test('progress cancel and lost connection', async ({ page }) => {
    await openProgress(page, { capturePhase: 'rotating' });
    await pressButton(page, 'Cancel scan');
    await captureState(page, 'progress-cancel');

    await pressButton(page, 'Keep going');
    await setOffline(page, true);
    await expect(page.getByText('Connection lost')).toBeVisible();
    await captureState(page, 'progress-offline');
});
