import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeScannerLink } from './fakes/scanner-link';
import { renderApp } from './render-app';

type ScannerScript = Partial<
    Pick<FakeScannerLink, 'nearbyScanners' | 'errorCodes' | 'isButtonPressed'>
>;

/** Renders the guided setup at url and returns the user's actions on it. */
export async function renderSetup(url: string, script: ScannerScript = {}) {
    const app = await renderApp({
        url,
        prepare: ({ services }) => Object.assign(services.scannerLink, script),
    });

    async function pressButton(name: string | RegExp) {
        fireEvent.press(screen.getByRole('button', { name }));
        await app.advanceTime(0);
    }

    async function submitWifi(ssid = 'Home', password = 'wifi-password') {
        fireEvent.changeText(screen.getByLabelText('Wi-Fi name'), ssid);
        fireEvent.changeText(screen.getByLabelText('Wi-Fi password'), password);
        await pressButton('Connect');
    }

    return { ...app, scannerLink: app.services.scannerLink, pressButton, submitWifi };
}
