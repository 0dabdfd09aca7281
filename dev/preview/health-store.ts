import {
    HEALTH_METRICS,
    type HealthMetric,
    type HealthSample,
    type HealthStore,
} from '@/services/health-store';

function readValue<Value>(name: string, defaultValue: Value): Value {
    const json = localStorage.getItem(`health.${name}`);
    return json === null ? defaultValue : JSON.parse(json);
}

function writeValue(name: string, value: unknown): void {
    localStorage.setItem(`health.${name}`, JSON.stringify(value));
}

/**
 * Keeps its state in localStorage. Read `health.samples` to see what the app wrote; set
 * `health.allowedMetrics` or `health.isAvailable` to script the system's responses.
 */
export const healthStore: HealthStore = {
    provider: 'appleHealth',
    supportedMetrics: HEALTH_METRICS,
    isAvailable: async () => readValue('isAvailable', true),
    async requestPermission() {
        const allowedMetrics = readValue('allowedMetrics', [...HEALTH_METRICS]);
        writeValue('grantedMetrics', allowedMetrics);
        return allowedMetrics;
    },
    getGrantedMetrics: async () => readValue<HealthMetric[]>('grantedMetrics', []),
    async writeSample(sample) {
        const samples = readValue<Record<string, Pick<HealthSample, 'version'>>>('samples', {});
        const storedSample = samples[sample.id];
        if (!storedSample || sample.version > storedSample.version) {
            writeValue('samples', { ...samples, [sample.id]: sample });
        }
    },
    openSettings: async () => console.info('healthStore.openSettings has no browser equivalent'),
};
