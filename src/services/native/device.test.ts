import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';

import { device } from './device';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));

/** Returns the tags of the held wake locks. Acquiring one takes 10 ms. */
function trackWakeLocks() {
    jest.useFakeTimers();
    const tags = new Set();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
        await new Promise((resolve) => setTimeout(resolve, 10));
        tags.add(tag);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => tags.delete(tag));
    return tags;
}

test.each([
    ['US', 'us', { languageTag: 'en-US', units: 'imperial' }],
    ['GB', 'uk', { languageTag: 'en-GB', units: 'metric' }],
    ['DE', 'metric', { languageTag: 'en-DE', units: 'metric' }],
    [null, null, { languageTag: 'en', units: 'metric' }],
])('region %s with measurement system %s gives %j', (regionCode, measurementSystem, expected) => {
    jest.mocked(getLocales).mockReturnValue([{ regionCode, measurementSystem }]);
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

    expect(device.getRegion()).toEqual({ ...expected, timeZone: 'Europe/Berlin' });
});

test('a release before the wake lock is acquired leaves none held', async () => {
    const tags = trackWakeLocks();

    const releaseWakeLock = device.keepScreenAwake();
    releaseWakeLock();
    await jest.advanceTimersByTimeAsync(10);

    expect(tags.size).toBe(0);
});

test('releasing one wake lock keeps another', async () => {
    const tags = trackWakeLocks();
    const releaseWakeLock = device.keepScreenAwake();
    device.keepScreenAwake();
    await jest.advanceTimersByTimeAsync(10);

    releaseWakeLock();
    await jest.advanceTimersByTimeAsync(0);

    expect(tags.size).toBe(1);
});
