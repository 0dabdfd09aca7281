import {
    AuthorizationStatus,
    authorizationStatusFor,
    isHealthDataAvailableAsync,
    requestAuthorization,
    saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { HEALTH_METRICS, type HealthMetric, type HealthStore } from '../../health-store';

const QUANTITY_TYPES = {
    weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
    bodyFat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%' },
    leanMass: { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg' },
    waist: { identifier: 'HKQuantityTypeIdentifierWaistCircumference', unit: 'cm' },
} as const;

async function getGrantedMetrics(): Promise<HealthMetric[]> {
    return HEALTH_METRICS.filter(
        (metric) =>
            authorizationStatusFor(QUANTITY_TYPES[metric].identifier) ===
            AuthorizationStatus.sharingAuthorized,
    );
}

export const appleHealthStore: HealthStore = {
    provider: 'appleHealth',
    supportedMetrics: HEALTH_METRICS,
    isAvailable: () => isHealthDataAvailableAsync(),
    async requestPermission() {
        // requestAuthorization resolves with true after a denial too.
        await requestAuthorization({
            toShare: HEALTH_METRICS.map((metric) => QUANTITY_TYPES[metric].identifier),
        });
        return getGrantedMetrics();
    },
    getGrantedMetrics,
    async writeSample({ id, version, metric, value, capturedAt }) {
        const { identifier, unit } = QUANTITY_TYPES[metric];
        // HealthKit's percent unit takes a fraction from 0 to 1.
        const quantity = unit === '%' ? value / 100 : value;
        const savedSample = await saveQuantitySample(
            identifier,
            unit,
            quantity,
            capturedAt,
            capturedAt,
            { HKSyncIdentifier: id, HKSyncVersion: version },
        );
        if (!savedSample) {
            throw new Error(`HealthKit did not save sample ${id}`);
        }
    },
    // An app's health permissions are in the Health app, not on its page in Settings.
    openSettings: () => Linking.openURL('x-apple-health://'),
};
