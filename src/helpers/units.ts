import type { Units } from '@/api/types';

import { roundHalfUp } from './numbers';

export type UnitKind = 'mass' | 'length' | 'percent' | 'ratio';

const CENTIMETERS_PER_INCH = 2.54;
const KILOGRAMS_PER_POUND = 0.45359237;
const INCHES_PER_FOOT = 12;

const UNIT_KINDS: Record<UnitKind, { metricPerImperial: number; fractionDigits: number }> = {
    mass: { metricPerImperial: KILOGRAMS_PER_POUND, fractionDigits: 1 },
    length: { metricPerImperial: CENTIMETERS_PER_INCH, fractionDigits: 1 },
    percent: { metricPerImperial: 1, fractionDigits: 1 },
    ratio: { metricPerImperial: 1, fractionDigits: 2 },
};

function getMetricFactor(unitKind: UnitKind, units: Units): number {
    return units === 'imperial' ? UNIT_KINDS[unitKind].metricPerImperial : 1;
}

export function getFractionDigits(unitKind: UnitKind): number {
    return UNIT_KINDS[unitKind].fractionDigits;
}

/** Converts a stored metric value to units, then rounds it to its displayed precision. */
export function convertToDisplayValue(
    storedValue: number,
    unitKind: UnitKind,
    units: Units,
): number {
    return roundHalfUp(storedValue / getMetricFactor(unitKind, units), getFractionDigits(unitKind));
}

/** Converts a typed value to metric, precisely enough to display as typed again. */
export function convertToStoredValue(typedValue: number, unitKind: UnitKind, units: Units): number {
    return roundHalfUp(typedValue * getMetricFactor(unitKind, units), 3);
}

export function convertToFeetAndInches(heightCm: number): { feet: number; inches: number } {
    const totalInches = roundHalfUp(heightCm / CENTIMETERS_PER_INCH, 0);
    return {
        feet: Math.floor(totalInches / INCHES_PER_FOOT),
        inches: totalInches % INCHES_PER_FOOT,
    };
}

export function convertFromFeetAndInches(feet: number, inches: number): number {
    return roundHalfUp((feet * INCHES_PER_FOOT + inches) * CENTIMETERS_PER_INCH, 1);
}
