import { request } from '@playwright/test';

import type { Account } from './account';
import { SIMULATOR_URL } from './stack';

interface ScannerControls {
    isOnline?: boolean;
    hasWeight?: boolean;
    isButtonPressed?: boolean;
    failNextCapture?: boolean;
    speedFactor?: number;
}

/** Adds a simulated scanner that no other test uses, and that captures in a few seconds. */
export async function createScanner() {
    const simulator = await request.newContext({ baseURL: SIMULATOR_URL, failOnStatusCode: true });
    const { serial, name }: { serial: string; name: string } = await (
        await simulator.post('/devices')
    ).json();

    async function setControls(controls: ScannerControls) {
        await simulator.patch(`/devices/${serial}`, { data: controls });
    }

    async function pairAccount(account: Account) {
        const response = await simulator.post(`/devices/${serial}/wifi`, {
            data: { ssid: 'Home', password: 'wifi-password' },
        });
        const { claimToken } = await response.json();
        await account.api.put('/scanner', { data: { claimToken, bleId: serial } });
    }

    async function removeDevice() {
        await simulator.delete(`/devices/${serial}`);
    }

    await setControls({ speedFactor: 5 });
    return { serial, name, setControls, pairAccount, removeDevice };
}

export type Scanner = Awaited<ReturnType<typeof createScanner>>;
