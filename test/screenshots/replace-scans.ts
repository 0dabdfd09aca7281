import type { Page } from '@playwright/test';

import type { Scan } from '@/api/types';

import { API_URL } from '../e2e/support/stack';

export const SCAN_LIST_URL = `${API_URL}/scans?*`;

/** Changes the scan list on its way to the app. The server's data stays as it is. */
export async function replaceScans(page: Page, getScans: (storedScans: Scan[]) => Scan[]) {
    await page.route(SCAN_LIST_URL, async (route) => {
        const response = await route.fetch();
        const { items } = await response.json();
        await route.fulfill({ response, json: { items: getScans(items), nextCursor: null } });
    });
}
