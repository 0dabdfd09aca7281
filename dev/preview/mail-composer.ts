import type { MailComposer } from '@/services/services';

import { readValue } from './local-values';

/** A phone with no mail app, unless `mail.isAvailable` is true in localStorage. */
export const mailComposer: MailComposer = {
    isAvailable: async () => readValue('mail.isAvailable', false),
    async composeSupportMail(subject) {
        console.info(`mailComposer.composeSupportMail: ${subject}`);
        return 'unknown';
    },
};
