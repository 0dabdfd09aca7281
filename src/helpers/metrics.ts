import type { ReadyScan, Site } from '@/api/types';

import type { UnitKind } from './units';

export const SITES = [
    'neck',
    'chest',
    'waist',
    'hips',
    'leftBicep',
    'rightBicep',
    'leftForearm',
    'rightForearm',
    'leftThigh',
    'rightThigh',
    'leftCalf',
    'rightCalf',
] as const satisfies Site[];

/** Every metric, in display order. Its label is `labels.KEY` in the metrics locale file. */
export const METRIC_KEYS = [
    'weight',
    'bodyFat',
    'leanMass',
    'fatMass',
    'waistToHip',
    'waistToHeight',
    ...SITES,
] as const;

export type MetricKey = (typeof METRIC_KEYS)[number];

/** The metrics that are fields of a scan. The others are its circumferences. */
const FIELD_METRICS = {
    weight: { field: 'weightKg', unitKind: 'mass' },
    bodyFat: { field: 'bodyFatPct', unitKind: 'percent' },
    leanMass: { field: 'leanMassKg', unitKind: 'mass' },
    fatMass: { field: 'fatMassKg', unitKind: 'mass' },
    waistToHip: { field: 'waistToHip', unitKind: 'ratio' },
    waistToHeight: { field: 'waistToHeight', unitKind: 'ratio' },
} as const;

export function isSite(metric: MetricKey): metric is Site {
    return !(metric in FIELD_METRICS);
}

export function getUnitKind(metric: MetricKey): UnitKind {
    return isSite(metric) ? 'length' : FIELD_METRICS[metric].unitKind;
}

/** Returns the value as the server stores it, in metric units. */
export function getStoredValue(scan: ReadyScan, metric: MetricKey): number {
    if (!isSite(metric)) {
        return scan[FIELD_METRICS[metric].field];
    }
    const measurement = scan.measurements.find(({ site }) => site === metric);
    if (!measurement) {
        throw new Error(`ready scan ${scan.id} has no measurement for site ${metric}`);
    }
    return measurement.valueCm;
}
