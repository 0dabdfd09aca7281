import { z } from 'zod';

import { createTextSchema, emailSchema } from '@/helpers/validation';
import { i18n } from '@/locale';

const MAXIMUM_SUBJECT_LENGTH = 150;
const MAXIMUM_MESSAGE_LENGTH = 5000;

export const serverMessageSchema = z.object({
    email: emailSchema,
    subject: createTextSchema(MAXIMUM_SUBJECT_LENGTH, i18n.t('settings:contact.subjectRequired')),
    message: createTextSchema(MAXIMUM_MESSAGE_LENGTH, i18n.t('settings:contact.messageRequired')),
});

/** A mail app supplies the sender's address, so email is hidden and not validated. */
export const mailAppMessageSchema = serverMessageSchema.extend({ email: z.string() });
