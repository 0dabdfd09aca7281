import { z } from 'zod';

export interface AppSettings {
    apiUrl: string;
    supportEmail: string;
}

const settingsSchema = z.object({
    apiUrl: z.url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https URL' }),
    supportEmail: z.email('EXPO_PUBLIC_SUPPORT_EMAIL must be an email address'),
});

/** Reads the settings that Metro inlines at build time. A release has no default for them. */
export function readReleaseSettings(): AppSettings {
    return settingsSchema.parse({
        apiUrl: process.env.EXPO_PUBLIC_API_URL,
        supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    });
}
