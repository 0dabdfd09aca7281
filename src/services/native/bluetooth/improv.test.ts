import { decodeClaimToken, encodeWifiCommand } from './improv';

test.each([
    [
        'MyWirelessAP',
        'mysecurepassword',
        '011e0c4d79576972656c6573734150106d7973656375726570617373776f7264c0',
    ],
    ['Café', '', '010705436166c3a90083'],
])('encodes the SSID %s as the Improv SDK does', (ssid, password, expectedHex) => {
    expect(Buffer.from(encodeWifiCommand(ssid, password)).toString('hex')).toBe(expectedHex);
});

test('decodes the claim token of a result packet', () => {
    const packet = Buffer.from([0x01, 9, 8, ...Buffer.from('?token=a'), 0x10]);

    expect(decodeClaimToken(packet)).toBe('a');
});

test('rejects a result packet with a wrong checksum', () => {
    const packet = Buffer.from([0x01, 9, 8, ...Buffer.from('?token=a'), 0x11]);

    expect(() => decodeClaimToken(packet)).toThrow('bad length or checksum');
});
