import type { Page } from '@playwright/test';

import {
    expect,
    getVisibleText,
    logIn,
    pressButton,
    setOffline,
    test,
} from '../e2e/support/fixtures';
import { API_URL, SIMULATOR_URL } from '../e2e/support/stack';

import { captureState } from './capture-state';

async function captureText(page: Page, text: string | RegExp, name: string) {
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await captureState(page, name);
}

async function openPairStep(page: Page) {
    for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
        await pressButton(page, 'Next');
    }
}

test('setup-steps', async ({ page, account }) => {
    await logIn(page, account);
    await captureText(page, 'Unbox your scanner', 'setup-unbox');
    await pressButton(page, 'Next');
    await captureState(page, 'setup-place');
    await pressButton(page, 'Next');
    await captureState(page, 'setup-power');
});

test('setup-pairing', async ({ page, account, scanner }) => {
    const devices = [
        { serial: scanner.serial, name: scanner.name, rssi: -48, isButtonPressed: false },
        { serial: 'neighbor', name: 'Statura 7F2C', rssi: -84, isButtonPressed: false },
    ];
    await page.route(`${SIMULATOR_URL}/devices`, (route) => route.fulfill({ json: devices }));
    await logIn(page, account);
    await openPairStep(page);
    await captureText(page, 'Strong signal', 'setup-pair');

    await page.getByText(scanner.name).click();
    await captureText(page, /confirm it’s yours/, 'setup-pair-button');

    devices[0].isButtonPressed = true;
    await captureText(page, 'Connect it to Wi-Fi', 'setup-wifi');

    await page.getByLabel('Wi-Fi name').fill('Lind family');
    await page.getByLabel('Wi-Fi password').fill('wrong-password');
    await pressButton(page, 'Connect');
    await captureText(page, /couldn’t join/, 'setup-wifi-error');

    await page.getByLabel('Wi-Fi password').fill('correct-password');
    await pressButton(page, 'Connect');
    await captureText(page, 'Your scanner is ready', 'setup-paired');
});

test('setup-search-errors', async ({ page, account }) => {
    await page.clock.install();
    await page.route(`${SIMULATOR_URL}/devices`, (route) => route.fulfill({ json: [] }));
    await logIn(page, account);
    await openPairStep(page);
    await captureText(page, 'Looking for scanners…', 'setup-pair-searching');
    await page.clock.fastForward(15_000);
    await captureText(page, /No scanner found/, 'setup-pair-not-found');

    await page.evaluate(() => localStorage.setItem('scannerLink.errorCode', 'permissionDenied'));
    await pressButton(page, 'Search again');
    await captureText(page, 'Open Settings', 'setup-pair-permission');
});

test('setup-guide', async ({ page }) => {
    await page.goto('/setup-guide');
    await openPairStep(page);
    await captureState(page, 'setup-guide-pair');
    await pressButton(page, 'Next');
    await captureState(page, 'setup-guide-wifi');
});

test('tutorial', async ({ page }) => {
    await page.goto('/tutorial?next=scan');
    await captureText(page, 'Stand like a letter A', 'tutorial-pose');
    for (const step of ['clothing', 'lighting', 'process']) {
        await pressButton(page, 'Next');
        await captureState(page, `tutorial-${step}`);
    }
});

test('scanner-settings', async ({ page, account, scanner }) => {
    await scanner.pairAccount(account);
    await logIn(page, account);
    await page.goto('/settings/scanner');
    await captureText(page, 'Ready for your next scan.', 'scanner-online');
    await pressButton(page, 'Forget scanner');
    await captureText(page, 'Forget this scanner?', 'scanner-forget');
    await pressButton(page, 'Forget');
    await captureText(page, 'No scanner paired', 'scanner-not-paired');
});

test('scanner-unreachable', async ({ page, account, scanner }) => {
    await scanner.pairAccount(account);
    const json = { ...(await (await account.api.get('/scanner')).json()), status: 'offline' };
    await page.route(`${API_URL}/scanner`, (route) => route.fulfill({ json }));
    await logIn(page, account);
    await page.goto('/settings/scanner');
    await captureText(page, 'Last seen', 'scanner-offline');
    await setOffline(page, true);
    await captureText(page, 'This needs a connection.', 'scanner-phone-offline');
});
