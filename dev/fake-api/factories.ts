import type { ReadyScan, SampleProfile, Scan, Scanner, Site, User } from '@/api/types';
import { SITES } from '@/helpers/metrics';

export const TEST_EMAIL = 'alex@example.com';
export const TEST_PASSWORD = 'in-memory-password';

const HEIGHT_CM = 168;
const CIRCUMFERENCES_CM: Record<Site, number> = {
    neck: 33,
    chest: 94,
    waist: 80,
    hips: 100,
    leftBicep: 29,
    rightBicep: 29.5,
    leftForearm: 24,
    rightForearm: 24.5,
    leftThigh: 57,
    rightThigh: 57.5,
    leftCalf: 36,
    rightCalf: 36.5,
};

export type ScanOverrides = Partial<Scan & ReadyScan> & {
    circumferencesCm?: Partial<Record<Site, number>>;
};

let scanCount = 0;

function roundRatio(ratio: number): number {
    return Math.round(Number(`${ratio.toFixed(8)}e2`)) / 100;
}

export function buildUser(overrides: Partial<User> = {}): User {
    return {
        id: 'user-1',
        email: TEST_EMAIL,
        name: 'Alex Rivera',
        sex: 'female',
        birthDate: '1990-06-12',
        heightCm: HEIGHT_CM,
        units: 'metric',
        baselineScanId: null,
        healthConnected: false,
        createdAt: '2025-01-01T08:00:00Z',
        ...overrides,
    };
}

export function buildScanner(overrides: Partial<Scanner> = {}): Scanner {
    return {
        id: 'scanner-1',
        userId: 'user-1',
        serial: 'ST-4F2A',
        bleId: 'ble-1',
        firmware: '1.4.0',
        wifiConfigured: true,
        lastSeenAt: new Date().toISOString(),
        status: 'online',
        weightKg: (overrides.status ?? 'online') === 'online' ? 70 : null,
        ...overrides,
    };
}

/** Builds a scan without metrics; by default, one whose countdown has just started. */
export function buildUnfinishedScan(overrides: Partial<Scan> = {}): Scan {
    const { state = 'capturing' } = overrides;
    const localDate = overrides.localDate ?? overrides.capturedAt?.slice(0, 10) ?? '2026-06-12';
    const capturedAt = overrides.capturedAt ?? `${localDate}T07:30:00Z`;
    scanCount += 1;
    return {
        id: `generated-scan-${String(scanCount).padStart(5, '0')}`,
        userId: 'user-1',
        scannerId: 'scanner-1',
        capturedAt,
        timeZone: 'UTC',
        localDate,
        localTime: capturedAt.slice(11, 16),
        state,
        capturePhase: state === 'capturing' ? 'countdown' : null,
        phaseElapsedMs: state === 'ready' || state === 'failed' ? null : 0,
        attemptNumber: 1,
        captureEndedAt: state === 'capturing' ? null : capturedAt,
        failureReason: state === 'failed' ? 'capture_failed' : null,
        modelKey: null,
        thumbKey: null,
        fourUpKeys: [],
        weightKg: null,
        bodyFatPct: null,
        leanMassKg: null,
        fatMassKg: null,
        waistToHip: null,
        waistToHeight: null,
        measurements: [],
        note: '',
        tags: [],
        healthSyncedAt: null,
        metricsVersion: 0,
        isRecomputing: false,
        isSample: false,
        ...overrides,
    };
}

/** Returns scan in the state ready, with masses and ratios derived from overrides. */
export function addMetrics(
    scan: Scan,
    { circumferencesCm, ...fields }: ScanOverrides,
): Scan & ReadyScan {
    const { weightKg = scan.weightKg ?? 70, bodyFatPct = scan.bodyFatPct ?? 30 } = fields;
    const valuesCm = { ...CIRCUMFERENCES_CM };
    for (const { site, valueCm } of fields.measurements ?? scan.measurements) {
        valuesCm[site] = valueCm;
    }
    Object.assign(valuesCm, circumferencesCm);
    const fatMassKg = (weightKg * bodyFatPct) / 100;
    return {
        ...scan,
        state: 'ready',
        capturePhase: null,
        phaseElapsedMs: null,
        captureEndedAt: scan.captureEndedAt ?? scan.capturedAt,
        failureReason: null,
        modelKey: 'model.glb',
        thumbKey: 'thumbnail.webp',
        fourUpKeys: ['front.webp', 'back.webp', 'left.webp', 'right.webp'],
        weightKg,
        bodyFatPct,
        fatMassKg,
        leanMassKg: weightKg - fatMassKg,
        waistToHip: roundRatio(valuesCm.waist / valuesCm.hips),
        waistToHeight: roundRatio(valuesCm.waist / HEIGHT_CM),
        measurements: SITES.map((site) => ({ site, valueCm: valuesCm[site] })),
        healthSyncedAt: null,
        metricsVersion: scan.metricsVersion + 1,
        isRecomputing: false,
        ...fields,
    };
}

export function buildScan(overrides: ScanOverrides = {}): Scan & ReadyScan {
    const { circumferencesCm, ...fields } = overrides;
    return addMetrics(buildUnfinishedScan(fields), overrides);
}

export function buildSample(overrides: Partial<SampleProfile> = {}): SampleProfile {
    return {
        id: 'maya',
        displayName: 'Maya',
        sex: 'female',
        heightCm: HEIGHT_CM,
        goal: 'losing_fat',
        baselineScanId: '',
        scanIds: [],
        ...overrides,
    };
}
