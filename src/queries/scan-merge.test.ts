import { buildScan } from '@test/factories';

import { UnmergedScanList } from './scan-merge';

const oldestScan = buildScan({ localDate: '2026-01-01', bodyFatPct: 30, metricsVersion: 1 });
const latestScan = buildScan({ localDate: '2026-02-01', bodyFatPct: 29, metricsVersion: 1 });

function getMergedBodyFat(fetchedScans) {
    const cachedList = { items: [latestScan, oldestScan], revisions: {} };
    const list = new UnmergedScanList(fetchedScans, {}, cachedList, () => cachedList);
    return list.mergeWithCache().items.map((scan) => scan.bodyFatPct);
}

test('a partly recomputed list keeps every earlier value', () => {
    const fetchedScans = [
        { ...latestScan, bodyFatPct: 26, metricsVersion: 2 },
        { ...oldestScan, isRecomputing: true },
    ];

    expect(getMergedBodyFat(fetchedScans)).toEqual([29, 30]);
});

test('a fully recomputed list replaces every value', () => {
    const fetchedScans = [
        { ...latestScan, bodyFatPct: 26, metricsVersion: 2 },
        { ...oldestScan, bodyFatPct: 27, metricsVersion: 2 },
    ];

    expect(getMergedBodyFat(fetchedScans)).toEqual([26, 27]);
});
