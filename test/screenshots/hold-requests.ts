import type { Page } from '@playwright/test';

function disableRequestTimeout() {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
}

/** Leaves requests to url pending. Their timeout would otherwise end the state during a capture. */
export async function holdRequests(page: Page, url: Parameters<Page['route']>[0]) {
    await page.addInitScript(disableRequestTimeout);
    await page.evaluate(disableRequestTimeout);
    await page.route(url, () => {});
}
