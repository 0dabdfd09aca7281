import type { Units } from '@/api/types';
import { i18n } from '@/locale';

import { parseDecimal, roundHalfUp } from './numbers';
import { convertFromFeetAndInches, convertToFeetAndInches } from './units';

/** A height as typed. heightCm changes only on an edit, so switching units is lossless. */
export interface HeightInput {
    units: Units;
    centimeters: string;
    feet: string;
    inches: string;
    heightCm: number | null;
}

export type HeightPart = 'centimeters' | 'feet' | 'inches';

export function createHeightInput(heightCm: number | null, units: Units): HeightInput {
    if (heightCm === null) {
        return { units, centimeters: '', feet: '', inches: '', heightCm };
    }
    const { feet, inches } = convertToFeetAndInches(heightCm);
    return {
        units,
        centimeters: String(heightCm),
        feet: String(feet),
        inches: String(inches),
        heightCm,
    };
}

function parseHeightCm(input: HeightInput): number | null {
    if (input.units === 'metric') {
        const centimeters = parseDecimal(input.centimeters, 'cm');
        return centimeters === null ? null : roundHalfUp(centimeters, 1);
    }
    const feet = parseDecimal(input.feet.trim() || '0', 'ft');
    const inches = parseDecimal(input.inches.trim() || '0', 'in');
    // "5.10" feet is ambiguous: it is usually meant as 5 ft 10 in.
    if (feet === null || inches === null || !Number.isInteger(feet)) {
        return null;
    }
    return convertFromFeetAndInches(feet, inches);
}

export function updateHeightInput(input: HeightInput, part: HeightPart, text: string): HeightInput {
    const typedInput = { ...input, [part]: text };
    return { ...typedInput, heightCm: parseHeightCm(typedInput) };
}

export function formatHeight(heightCm: number, units: Units): string {
    return units === 'metric'
        ? i18n.t('metrics:height.metric', { centimeters: heightCm })
        : i18n.t('metrics:height.imperial', convertToFeetAndInches(heightCm));
}
