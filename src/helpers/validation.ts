import { z } from 'zod';

import { i18n } from '@/locale';

import { getAgeYears, getCurrentDate } from './dates';
import type { HeightInput } from './height';

export const MINIMUM_PASSWORD_LENGTH = 8;
const MAXIMUM_PASSWORD_LENGTH = 256;
const MAXIMUM_NAME_LENGTH = 100;
const MINIMUM_AGE_YEARS = 18;
const MINIMUM_HEIGHT_CM = 120;
const MAXIMUM_HEIGHT_CM = 230;

/** Only the shape of an address. The server decides the rest, international addresses included. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Counts Unicode code points, as the server does. String.length counts an emoji as two. */
export function countCharacters(text: string): number {
    return [...text].length;
}

/** Returns a schema for trimmed text of 1 to maximum characters. */
export function createTextSchema(maximum: number, requiredMessage: string): z.ZodString {
    return z
        .string()
        .trim()
        .min(1, requiredMessage)
        .refine(
            (text) => countCharacters(text) <= maximum,
            i18n.t('validation.tooLong', { maximum }),
        );
}

export const emailSchema = z
    .string()
    .trim()
    .regex(EMAIL_PATTERN, i18n.t('validation.emailInvalid'));

export const currentPasswordSchema = z.string().min(1, i18n.t('validation.passwordRequired'));

export const newPasswordSchema = z
    .string()
    .refine(
        (password) => countCharacters(password) >= MINIMUM_PASSWORD_LENGTH,
        i18n.t('validation.tooShort', { minimum: MINIMUM_PASSWORD_LENGTH }),
    )
    .refine(
        (password) => countCharacters(password) <= MAXIMUM_PASSWORD_LENGTH,
        i18n.t('validation.tooLong', { maximum: MAXIMUM_PASSWORD_LENGTH }),
    );

const heightSchema = z.custom<HeightInput>().transform(({ heightCm, units }, context) => {
    if (heightCm === null || heightCm < MINIMUM_HEIGHT_CM || heightCm > MAXIMUM_HEIGHT_CM) {
        context.addIssue(i18n.t(`validation.height.${units}`));
        return z.NEVER;
    }
    return heightCm;
});

/** The fields of ProfileFields. The output's height is in centimeters. */
export const profileSchema = z.object({
    name: createTextSchema(MAXIMUM_NAME_LENGTH, i18n.t('validation.nameRequired')),
    sex: z.enum(['female', 'male'], i18n.t('validation.sexRequired')),
    birthDate: z.iso
        .date({ error: i18n.t('validation.birthDateRequired'), abort: true })
        .refine(
            (birthDate) => getAgeYears(birthDate, getCurrentDate()) >= MINIMUM_AGE_YEARS,
            i18n.t('validation.underage', { minimum: MINIMUM_AGE_YEARS }),
        ),
    height: heightSchema,
});

export type ProfileFormInput = z.input<typeof profileSchema>;
