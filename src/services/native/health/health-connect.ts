import { Linking } from 'react-native';
import {
    getGrantedPermissions,
    getSdkStatus,
    type HealthConnectRecord,
    initialize,
    insertRecords,
    openHealthConnectSettings,
    requestPermission,
    SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthMetric, HealthSample, HealthStore } from '../../health-store';

/** Health Connect has no record type for the waist. */
const SUPPORTED_METRICS = ['weight', 'bodyFat', 'leanMass'] as const;

const RECORD_TYPES = { weight: 'Weight', bodyFat: 'BodyFat', leanMass: 'LeanBodyMass' } as const;

const PLAY_STORE_URL =
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function isAvailable(): Promise<boolean> {
    return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

/** Creates the client that every other call needs. Resolves with false without Health Connect. */
async function initializeClient(): Promise<boolean> {
    return (await isAvailable()) && initialize();
}

async function getGrantedMetrics(): Promise<HealthMetric[]> {
    const permissions = (await initializeClient()) ? await getGrantedPermissions() : [];
    return SUPPORTED_METRICS.filter((metric) =>
        permissions.some(
            ({ accessType, recordType }) =>
                accessType === 'write' && recordType === RECORD_TYPES[metric],
        ),
    );
}

function createRecord({
    id,
    version,
    metric,
    value,
    capturedAt,
}: HealthSample): HealthConnectRecord {
    const commonFields = {
        time: capturedAt.toISOString(),
        metadata: { clientRecordId: id, clientRecordVersion: version },
    };
    const mass = { value, unit: 'kilograms' } as const;
    switch (metric) {
        case 'weight':
            return { ...commonFields, recordType: RECORD_TYPES[metric], weight: mass };
        case 'leanMass':
            return { ...commonFields, recordType: RECORD_TYPES[metric], mass };
        case 'bodyFat':
            return { ...commonFields, recordType: RECORD_TYPES[metric], percentage: value };
        case 'waist':
            throw new Error(`metric ${metric} is not in supportedMetrics`);
    }
}

export const healthConnectStore: HealthStore = {
    provider: 'healthConnect',
    supportedMetrics: SUPPORTED_METRICS,
    isAvailable,
    async requestPermission() {
        if (await initializeClient()) {
            await requestPermission(
                SUPPORTED_METRICS.map((metric) => ({
                    accessType: 'write',
                    recordType: RECORD_TYPES[metric],
                })),
            );
        }
        return getGrantedMetrics();
    },
    getGrantedMetrics,
    async writeSample(sample) {
        await initialize();
        await insertRecords([createRecord(sample)]);
    },
    async openSettings() {
        if (await isAvailable()) {
            openHealthConnectSettings();
        } else {
            await Linking.openURL(PLAY_STORE_URL);
        }
    },
};
