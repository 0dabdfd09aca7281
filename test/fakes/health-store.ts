import type { HealthMetric, HealthSample, HealthStore } from '@/services/health-store';

export class FakeHealthStore implements HealthStore {
    readonly supportedMetrics: readonly HealthMetric[];
    isInstalled = true;
    /** The metrics that the user allows in the permission sheet. */
    allowedMetrics: HealthMetric[];
    grantedMetrics: HealthMetric[] = [];
    /** writeSample rejects once writeCount reaches this value. */
    maximumWriteCount = Infinity;

    /** Stored samples by id. */
    readonly samples = new Map<string, HealthSample>();
    writeCount = 0;
    openSettingsCount = 0;

    constructor(readonly provider: HealthStore['provider'] = 'appleHealth') {
        this.supportedMetrics =
            provider === 'appleHealth'
                ? ['weight', 'bodyFat', 'leanMass', 'waist']
                : ['weight', 'bodyFat', 'leanMass'];
        this.allowedMetrics = [...this.supportedMetrics];
    }

    async isAvailable(): Promise<boolean> {
        return this.isInstalled;
    }

    async requestPermission(): Promise<HealthMetric[]> {
        this.grantedMetrics = [...this.allowedMetrics];
        return this.grantedMetrics;
    }

    async getGrantedMetrics(): Promise<HealthMetric[]> {
        return this.grantedMetrics;
    }

    async writeSample(sample: HealthSample): Promise<void> {
        if (!this.grantedMetrics.includes(sample.metric)) {
            throw new Error(`metric ${sample.metric} is not in grantedMetrics`);
        }
        if (this.writeCount >= this.maximumWriteCount) {
            throw new Error(`writeCount reached maximumWriteCount ${this.maximumWriteCount}`);
        }
        this.writeCount += 1;
        const storedSample = this.samples.get(sample.id);
        if (!storedSample || sample.version > storedSample.version) {
            this.samples.set(sample.id, sample);
        }
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1;
    }
}
