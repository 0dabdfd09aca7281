import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Chooses a file in the import form. */
export async function pickFile(page: Page, { name, buffer }: { name: string; buffer: Buffer }) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, /Choose a file|Tap to change/);
    await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
