import type { Sex } from '@/api/types';

export const WAIST_TO_HIP_RANGES = ['healthy', 'moderate', 'high'] as const;

export type WaistToHipRange = (typeof WAIST_TO_HIP_RANGES)[number];

/** Inclusive upper limits. The high range has none. */
export const WAIST_TO_HIP_LIMITS: Record<Sex, { healthy: number; moderate: number }> = {
    female: { healthy: 0.8, moderate: 0.85 },
    male: { healthy: 0.9, moderate: 0.99 },
};

/** ratio is a scan's waistToHip, which the server has rounded to two decimal places. */
export function getWaistToHipRange(ratio: number, sex: Sex): WaistToHipRange {
    const limits = WAIST_TO_HIP_LIMITS[sex];
    if (ratio <= limits.healthy) {
        return 'healthy';
    }
    return ratio <= limits.moderate ? 'moderate' : 'high';
}
