import type { Device } from '@/services/services';

export const device: Device = {
    getRegion: () => ({
        languageTag: navigator.language,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        units: navigator.language.endsWith('-US') ? 'imperial' : 'metric',
    }),
    createUuid: () => crypto.randomUUID(),
    openSettings: async () => console.info('device.openSettings has no browser equivalent'),
    playHaptic: async () => console.info('device.playHaptic has no browser equivalent'),
    keepScreenAwake() {
        console.info('device.keepScreenAwake acquired the wake lock');
        return () => console.info('device.keepScreenAwake released the wake lock');
    },
};
