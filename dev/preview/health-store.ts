import {
    HEALTH_METRICS,
    type HealthMetric,
    type HealthSample,
    type HealthStore,
} from '@/services/health-store';

import { readValue, writeValue } from './local-values';

const provider = readValue<HealthStore['provider']>('health.provider', 'appleHealth');
const supportedMetrics = HEALTH_METRICS.filter(
    (metric) => provider === 'appleHealth' || metric !== 'waist',
);

/**
 * Keeps its state in localStorage. Read `health.samples` to see what the app wrote; set
 * `health.provider`, `health.allowedMetrics` or `health.isAvailable` to script the system.
 */
export const healthStore: HealthStore = {
    provider,
    supportedMetrics,
    isAvailable: async () => readValue('health.isAvailable', true),
    async requestPermission() {
        const allowedMetrics = readValue('health.allowedMetrics', supportedMetrics);
        writeValue('health.grantedMetrics', allowedMetrics);
        return allowedMetrics;
    },
    getGrantedMetrics: async () => readValue<HealthMetric[]>('health.grantedMetrics', []),
    async writeSample(sample) {
        const samples = readValue<Record<string, Pick<HealthSample, 'version'>>>(
            'health.samples',
            {},
        );
        const storedSample = samples[sample.id];
        if (!storedSample || sample.version > storedSample.version) {
            writeValue('health.samples', { ...samples, [sample.id]: sample });
        }
    },
    openSettings: async () => console.info('healthStore.openSettings has no browser equivalent'),
};
