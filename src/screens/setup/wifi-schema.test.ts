import { wifiSchema } from './wifi-schema';

test.each([
    ['an open network', 'Home', ''],
    ['the longest name and passphrase', 's'.repeat(32), 'p'.repeat(63)],
    ['a hexadecimal key', 'Home', 'aF09'.repeat(16)],
    ['surrounding whitespace', ' Home ', ' password '],
])('accepts %s unchanged', (_description, ssid, password) => {
    expect(wifiSchema.parse({ ssid, password })).toEqual({ ssid, password });
});

test.each([
    ['a name of 17 characters and 34 bytes', 'é'.repeat(17), 'password'],
    ['a passphrase of 7 characters', 'Home', 'p'.repeat(7)],
    ['a passphrase of 64 characters', 'Home', 'p'.repeat(64)],
])('rejects %s', (_description, ssid, password) => {
    expect(wifiSchema.safeParse({ ssid, password }).success).toBe(false);
});
