import type { Page } from '@playwright/test';

import { DEV_ACCOUNT, logIn, openTab } from '../e2e/support/fixtures';

export async function openAccountTab(page: Page, tabName: string) {
    await logIn(page, DEV_ACCOUNT);
    await openTab(page, tabName);
}
