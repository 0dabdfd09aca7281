import { buildScan, buildUnfinishedScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';
import { Platform } from 'react-native';

import { useHealthConnection } from '@/queries/health';
import { useCorrectImport } from '@/queries/scan-actions';

const THREE_SCANS = [
    buildScan({ id: 'scan-1', localDate: '2026-01-05' }),
    buildScan({ id: 'scan-2', localDate: '2026-02-05' }),
    buildScan({ id: 'scan-3', localDate: '2026-03-05' }),
];
const SYNCED_SCAN = buildScan({ id: 'scan-1', healthSyncedAt: '2026-06-12T08:00:00Z' });

function useSubject() {
    return { ...useHealthConnection(), correctImport: useCorrectImport().mutate };
}

async function renderSubject(options) {
    const app = await renderSessionHook(useSubject, options);
    const connectHealth = () => app.runAction(() => app.result.current.connect.mutate());
    return { ...app, connectHealth, healthStore: app.services.healthStore };
}

async function renderConnected(scans) {
    const app = await renderSubject({ scans });
    await app.connectHealth();
    return app;
}

describe('samples', () => {
    test('have the scan’s values and date', async () => {
        const capturedAt = '2026-01-05T07:30:00Z';
        const scan = buildScan({ capturedAt, weightKg: 80, bodyFatPct: 25 });
        const expectedValues = { weight: 80, bodyFat: 25, leanMass: 60, waist: 80 };

        const { healthStore } = await renderConnected([scan]);

        expect([...healthStore.samples.values()]).toMatchObject(
            healthStore.supportedMetrics.map((metric) => ({
                metric,
                value: expectedValues[metric],
                capturedAt: new Date(capturedAt),
            })),
        );
    });

    test('are complete and unique after an interrupted sync is repeated', async () => {
        const { healthStore, ...app } = await renderSubject({ scans: THREE_SCANS });
        healthStore.maximumWriteCount = 5;
        await app.connectHealth();

        healthStore.maximumWriteCount = Infinity;
        await app.relaunchApp();

        expect(healthStore.samples.size).toBe(Platform.select({ ios: 12, android: 9 }));
    });

    test('are not written for a failed or processing scan', async () => {
        const { healthStore } = await renderConnected([
            buildUnfinishedScan({ state: 'failed', weightKg: 70 }),
            buildUnfinishedScan({ state: 'processing', weightKg: 70 }),
        ]);

        expect(healthStore.writeCount).toBe(0);
    });

    test('are written once', async () => {
        const { healthStore, relaunchApp } = await renderConnected(THREE_SCANS);

        await relaunchApp();

        expect(healthStore.writeCount).toBe(Platform.select({ ios: 12, android: 9 }));
    });

    test('are written when a new scan becomes ready', async () => {
        const app = await renderConnected([buildUnfinishedScan({ id: 'scan-1' })]);

        app.api.completeScan('scan-1', { weightKg: 71 });
        await app.advanceTime(3000);

        expect(app.healthStore.samples.get('scan-1:weight').value).toBe(71);
        expect(app.api.getScan('scan-1').healthSyncedAt).not.toBeNull();
    });

    test('are replaced after a correction', async () => {
        const app = await renderConnected([buildScan({ id: 'scan-1', scannerId: null })]);

        await app.runAction(() =>
            app.result.current.correctImport({ scanId: 'scan-1', weightKg: 75 }),
        );

        expect(app.healthStore.samples.get('scan-1:weight').value).toBe(75);
    });

    test('are written on connecting for a scan that another phone has synced', async () => {
        const { healthStore } = await renderConnected([SYNCED_SCAN]);

        expect(healthStore.samples.has('scan-1:weight')).toBe(true);
    });

    test('are written for past scans when another metric is granted', async () => {
        const { healthStore, ...app } = await renderSubject({ scans: [SYNCED_SCAN] });
        healthStore.allowedMetrics = ['weight'];
        await app.connectHealth();

        healthStore.grantedMetrics = ['weight', 'bodyFat'];
        await app.enterForeground();

        expect([...healthStore.samples.keys()]).toEqual(['scan-1:weight', 'scan-1:bodyFat']);
    });

    test('are not written after a disconnect', async () => {
        const app = await renderConnected([buildUnfinishedScan({ id: 'scan-1' })]);
        await app.runAction(() => app.result.current.disconnect.mutate());

        app.api.completeScan('scan-1');
        await app.advanceTime(3000);

        expect(app.healthStore.writeCount).toBe(0);
    });
});

describe('status', () => {
    test('is unavailable on a phone without a health store', async () => {
        const { result } = await renderSubject({
            prepareApp: ({ services }) => (services.healthStore.isInstalled = false),
        });

        expect(result.current.status).toBe('unavailable');
    });

    test('is connected when every metric is granted', async () => {
        const { result, account } = await renderConnected([]);

        expect(result.current.status).toBe('connected');
        expect(account.user.healthConnected).toBe(true);
    });

    test('is denied, and the account not connected, when every metric is refused', async () => {
        const { result, account, healthStore, connectHealth } = await renderSubject();
        healthStore.allowedMetrics = [];

        await connectHealth();

        expect(result.current.status).toBe('denied');
        expect(account.user.healthConnected).toBe(false);
    });

    test('is partial when one metric is refused', async () => {
        const { result, healthStore, connectHealth } = await renderSubject();
        healthStore.allowedMetrics = healthStore.allowedMetrics.filter((name) => name !== 'weight');

        await connectHealth();

        expect(result.current).toMatchObject({ status: 'partial', missingMetrics: ['weight'] });
    });

    test('is revoked after the permission is removed in the system’s settings', async () => {
        const { result, healthStore, enterForeground } = await renderConnected([]);

        healthStore.grantedMetrics = [];
        await enterForeground();

        expect(result.current.status).toBe('revoked');
    });

    test('reports a failed write', async () => {
        const { result, healthStore, connectHealth } = await renderSubject({ scans: THREE_SCANS });
        healthStore.maximumWriteCount = 0;

        await connectHealth();

        expect(result.current).toMatchObject({ hasSyncFailed: true, isSyncing: false });
    });
});
