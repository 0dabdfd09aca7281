import {
    getGrantedPermissions,
    getSdkStatus,
    initialize,
    insertRecords,
    requestPermission,
    SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { healthConnectStore } from './health-connect';

jest.mock('react-native-health-connect');

const sample = { id: 'scan-1.metric', version: 2, capturedAt: new Date('2026-03-01T08:30:00Z') };

beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(getSdkStatus).mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
    jest.mocked(initialize).mockResolvedValue(true);
    jest.mocked(getGrantedPermissions).mockResolvedValue([]);
});

test('requests write access to the three record types', async () => {
    await healthConnectStore.requestPermission();

    expect(requestPermission).toHaveBeenCalledWith([
        { accessType: 'write', recordType: 'Weight' },
        { accessType: 'write', recordType: 'BodyFat' },
        { accessType: 'write', recordType: 'LeanBodyMass' },
    ]);
});

test('grants nothing when every type is denied', async () => {
    expect(await healthConnectStore.requestPermission()).toEqual([]);
});

test('grants only the types with write access', async () => {
    jest.mocked(getGrantedPermissions).mockResolvedValue([
        { accessType: 'write', recordType: 'BodyFat' },
        { accessType: 'read', recordType: 'Weight' },
    ]);

    expect(await healthConnectStore.getGrantedMetrics()).toEqual(['bodyFat']);
});

test('is unavailable while the provider needs an update', async () => {
    jest.mocked(getSdkStatus).mockResolvedValue(
        SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );

    expect(await healthConnectStore.isAvailable()).toBe(false);
});

test('creates no client when Health Connect is not installed', async () => {
    jest.mocked(getSdkStatus).mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);

    await healthConnectStore.requestPermission();

    expect(initialize).not.toHaveBeenCalled();
});

test.each([
    ['weight', 70.5, { recordType: 'Weight', weight: { value: 70.5, unit: 'kilograms' } }],
    ['bodyFat', 20.4, { recordType: 'BodyFat', percentage: 20.4 }],
    ['leanMass', 56.1, { recordType: 'LeanBodyMass', mass: { value: 56.1, unit: 'kilograms' } }],
] as const)('writes %s %d as %j', async (metric, value, expectedFields) => {
    await healthConnectStore.writeSample({ ...sample, metric, value });

    expect(insertRecords).toHaveBeenCalledWith([
        {
            ...expectedFields,
            time: '2026-03-01T08:30:00.000Z',
            metadata: { clientRecordId: 'scan-1.metric', clientRecordVersion: 2 },
        },
    ]);
});
