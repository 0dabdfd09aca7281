import type { Device } from '@/services/services';

import { version } from '../../package.json';

export const device: Device = {
    appVersion: version,
    getRegion() {
        const { region } = new Intl.Locale(navigator.language).maximize();
        return {
            languageTag: `en-${region}`,
            timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
            units: region === 'US' ? 'imperial' : 'metric',
        };
    },
    createUuid: () => crypto.randomUUID(),
    openSettings: async () => console.info('device.openSettings has no browser equivalent'),
    playHaptic: async () => console.info('device.playHaptic has no browser equivalent'),
    setColorScheme: () => console.info('device.setColorScheme has no browser equivalent'),
    keepScreenAwake() {
        console.info('device.keepScreenAwake acquired the wake lock');
        return () => console.info('device.keepScreenAwake released the wake lock');
    },
};
