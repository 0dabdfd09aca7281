import type { Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

export async function openAccount(page: Page) {
    await openTab(page, 'More');
    await pressButton(page, /Account, export and Health/);
}
