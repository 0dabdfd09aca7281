import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import { version } from '../../../package.json';
import type { Device } from '../services';

export const device: Device = {
    appVersion: version,
    getRegion() {
        const [{ regionCode, measurementSystem }] = getLocales();
        const [{ timeZone }] = getCalendars();
        return {
            // The app's text is English; only date and number formats follow the region.
            languageTag: regionCode ? `en-${regionCode}` : 'en',
            timeZone: timeZone ?? 'UTC',
            units: measurementSystem === 'us' ? 'imperial' : 'metric',
        };
    },
    createUuid: randomUUID,
    openSettings: () => Linking.openSettings(),
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    keepScreenAwake() {
        const tag = randomUUID();
        const activation = activateKeepAwakeAsync(tag);
        return () => void activation.then(() => deactivateKeepAwake(tag));
    },
};
