import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer } from '../services';

export function createMailComposer(supportEmail: string): MailComposer {
    return {
        isAvailable: isAvailableAsync,
        async composeSupportMail(subject, body) {
            const { status } = await composeAsync({ recipients: [supportEmail], subject, body });
            // Android reports SENT whatever the user did in the mail app.
            if (status === MailComposerStatus.SENT && Platform.OS === 'ios') {
                return 'sent';
            }
            return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'unknown';
        },
    };
}
