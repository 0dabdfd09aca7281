import type { Scan } from '@/api/types';

import type { ScanOverrides } from '../dev/fake-api/factories';
import { buildScan, buildScanner, buildUnfinishedScan } from './factories';
import { renderApp } from './render-app';
import type { TestAppOptions } from './test-app';

export const SCAN_ID = 'scan-1';
const POLL_INTERVAL_MS = 3000;

/** Renders the progress screen of SCAN_ID, by default at the start of its countdown. */
export async function renderScanProgress(overrides: Partial<Scan> = {}) {
    const app = await renderApp({
        url: `/scan/${SCAN_ID}/progress`,
        scans: [buildUnfinishedScan({ id: SCAN_ID, ...overrides })],
        scanner: buildScanner(),
    });

    /** Changes the scan on the server and waits for the next poll. */
    async function updateScan(changes: Partial<Scan>) {
        app.api.updateScan(SCAN_ID, changes);
        await app.advanceTime(POLL_INTERVAL_MS);
    }

    return { ...app, updateScan };
}

/** Renders the detail screen of SCAN_ID. options.scans are the other scans. */
export function renderScanDetail(overrides: ScanOverrides = {}, options: TestAppOptions = {}) {
    const scans = [buildScan({ id: SCAN_ID, ...overrides }), ...(options.scans ?? [])];
    return renderApp({ ...options, url: `/scan/${SCAN_ID}`, scans });
}
