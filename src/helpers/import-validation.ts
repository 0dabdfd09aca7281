import { z } from 'zod';

import type { Units } from '@/api/types';
import { i18n } from '@/locale';
import type { PickedFile } from '@/services/files';

import { getCurrentDate } from './dates';
import { parseDecimal } from './numbers';
import { convertToStoredValue } from './units';

const MINIMUM_WEIGHT_KG = 25;
const MAXIMUM_WEIGHT_KG = 300;
const MAXIMUM_FILE_BYTES = 100_000_000;
const MESH_FILE_NAME_PATTERN = /\.(ply|obj|stl|glb)$/i;
const PLURAL_UNIT_PATTERN = /(kg|lb)s/i;

export const meshFileSchema = z.custom<PickedFile | null>().transform((file, context) => {
    if (!file) {
        context.addIssue(i18n.t('imports:validation.fileRequired'));
        return z.NEVER;
    }
    if (!MESH_FILE_NAME_PATTERN.test(file.name)) {
        context.addIssue(i18n.t('imports:validation.fileFormat'));
    } else if (file.sizeBytes > MAXIMUM_FILE_BYTES) {
        context.addIssue(i18n.t('imports:validation.fileTooLarge'));
    }
    return file;
});

export const scanDateSchema = z.iso
    .date()
    .refine((date) => date <= getCurrentDate(), i18n.t('imports:validation.dateInFuture'));

/** Returns a schema from a weight typed in units to that text and its value in kilograms. */
export function createWeightSchema(
    units: Units,
): z.ZodType<{ weightText: string; weightKg: number }, string> {
    return z.string().transform((weightText, context) => {
        const unitSymbol = i18n.t(`metrics:units.${units}.mass`);
        const weight = parseDecimal(weightText.replace(PLURAL_UNIT_PATTERN, '$1'), unitSymbol);
        const weightKg = weight === null ? null : convertToStoredValue(weight, 'mass', units);
        if (weightKg === null || weightKg < MINIMUM_WEIGHT_KG || weightKg > MAXIMUM_WEIGHT_KG) {
            context.addIssue(i18n.t(`imports:validation.weight.${units}`));
            return z.NEVER;
        }
        return { weightText, weightKg };
    });
}
