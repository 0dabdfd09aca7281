import {
    AuthorizationStatus,
    authorizationStatusFor,
    requestAuthorization,
    saveQuantitySample,
} from '@kingstinct/react-native-healthkit';

import { appleHealthStore } from './apple-health';

jest.mock('@kingstinct/react-native-healthkit', () => ({
    ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
    authorizationStatusFor: jest.fn(),
    requestAuthorization: jest.fn(async () => true),
    saveQuantitySample: jest.fn(async () => ({ uuid: 'sample-uuid' })),
}));

const capturedAt = new Date('2026-03-01T08:30:00Z');
const sample = { id: 'scan-1.metric', version: 2, capturedAt };

test('requests write access to the four types and no read access', async () => {
    await appleHealthStore.requestPermission();

    expect(requestAuthorization).toHaveBeenLastCalledWith({
        toShare: [
            'HKQuantityTypeIdentifierBodyMass',
            'HKQuantityTypeIdentifierBodyFatPercentage',
            'HKQuantityTypeIdentifierLeanBodyMass',
            'HKQuantityTypeIdentifierWaistCircumference',
        ],
    });
});

test('grants nothing when the request resolves true and every type is denied', async () => {
    jest.mocked(authorizationStatusFor).mockReturnValue(AuthorizationStatus.sharingDenied);

    expect(await appleHealthStore.requestPermission()).toEqual([]);
});

test('grants only the authorized types', async () => {
    jest.mocked(authorizationStatusFor).mockImplementation((identifier) =>
        identifier === 'HKQuantityTypeIdentifierBodyMass'
            ? AuthorizationStatus.sharingAuthorized
            : AuthorizationStatus.notDetermined,
    );

    expect(await appleHealthStore.getGrantedMetrics()).toEqual(['weight']);
});

test.each([
    ['weight', 70.5, 'BodyMass', 70.5, 'kg'],
    ['bodyFat', 20.4, 'BodyFatPercentage', 0.204, '%'],
    ['leanMass', 56.1, 'LeanBodyMass', 56.1, 'kg'],
    ['waist', 80.2, 'WaistCircumference', 80.2, 'cm'],
] as const)('writes %s %d as %s %d %s', async (metric, value, type, expectedValue, unit) => {
    await appleHealthStore.writeSample({ ...sample, metric, value });

    expect(saveQuantitySample).toHaveBeenLastCalledWith(
        `HKQuantityTypeIdentifier${type}`,
        unit,
        expect.closeTo(expectedValue, 10),
        capturedAt,
        capturedAt,
        { HKSyncIdentifier: 'scan-1.metric', HKSyncVersion: 2 },
    );
});

test('rejects when HealthKit saves no sample', async () => {
    jest.mocked(saveQuantitySample).mockResolvedValueOnce(undefined);

    await expect(
        appleHealthStore.writeSample({ ...sample, metric: 'weight', value: 70.5 }),
    ).rejects.toThrow('HealthKit did not save sample scan-1.metric');
});
