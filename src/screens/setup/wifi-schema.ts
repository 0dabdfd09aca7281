import { z } from 'zod';

import { i18n } from '@/locale';

const MAXIMUM_SSID_BYTES = 32;
const MINIMUM_PASSPHRASE_BYTES = 8;
const MAXIMUM_PASSPHRASE_BYTES = 63;
const HEXADECIMAL_KEY_PATTERN = /^[0-9a-f]{64}$/i;

const t = i18n.getFixedT(null, 'setup', 'wifi');

function countBytes(text: string): number {
    return new TextEncoder().encode(text).length;
}

/** Accepts no password (an open network), a WPA passphrase or a raw WPA key. */
function isValidPassword(password: string): boolean {
    const byteCount = countBytes(password);
    const isPassphrase =
        byteCount >= MINIMUM_PASSPHRASE_BYTES && byteCount <= MAXIMUM_PASSPHRASE_BYTES;
    return password === '' || isPassphrase || HEXADECIMAL_KEY_PATTERN.test(password);
}

/** Neither field is trimmed: a network's name or password can start or end with a space. */
export const wifiSchema = z.object({
    ssid: z
        .string()
        .min(1, t('ssidRequired'))
        .refine((ssid) => countBytes(ssid) <= MAXIMUM_SSID_BYTES, t('ssidTooLong')),
    password: z.string().refine(isValidPassword, t('passwordLength')),
});

export type WifiCredentials = z.infer<typeof wifiSchema>;
