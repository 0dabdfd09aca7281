export const HEALTH_METRICS = ['weight', 'bodyFat', 'leanMass', 'waist'] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];

export interface HealthSample {
    /** Stable per scan and metric. A write with a higher version replaces the stored sample. */
    id: string;
    version: number;
    metric: HealthMetric;
    /** Kilograms, centimeters, or percent from 0 to 100. */
    value: number;
    capturedAt: Date;
}

export interface HealthStore {
    readonly provider: 'appleHealth' | 'healthConnect';
    readonly supportedMetrics: readonly HealthMetric[];
    isAvailable(): Promise<boolean>;
    /** Shows the system's permission sheet and resolves with the metrics that may be written. */
    requestPermission(): Promise<HealthMetric[]>;
    getGrantedMetrics(): Promise<HealthMetric[]>;
    writeSample(sample: HealthSample): Promise<void>;
    /** Opens the permission settings, or the store page when Health Connect is not installed. */
    openSettings(): Promise<void>;
}
