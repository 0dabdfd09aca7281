import type { FakeScannerLink } from './fakes/scanner-link';
import { fillField, pressButton } from './interactions';
import { renderApp } from './render-app';

type ScannerScript = Partial<
    Pick<FakeScannerLink, 'nearbyScanners' | 'errorCodes' | 'isButtonPressed'>
>;

/** Renders the guided setup at url, with script applied to the scanner link. */
export async function renderSetup(url: string, script: ScannerScript = {}) {
    const app = await renderApp({
        url,
        prepareApp: ({ services }) => Object.assign(services.scannerLink, script),
    });

    return { ...app, scannerLink: app.services.scannerLink };
}

export async function submitWifi(ssid = 'Home', password = 'wifi-password') {
    await fillField('Wi-Fi name', ssid);
    await fillField('Wi-Fi password', password);
    await pressButton('Connect');
}
