import { buildDailyScans } from '@test/daily-scans';

import { selectHistory } from './history';

const scans = buildDailyScans(1000, '2026-06-30');
const getIndices = (selectedScans) => selectedScans.map((scan) => scans.indexOf(scan));

test('the rows are the four latest scans and an older baseline', () => {
    expect(getIndices(selectHistory(scans, scans[999].id).rowScans)).toEqual([0, 1, 2, 3, 999]);
});

test('a recent baseline is listed once, in date order', () => {
    expect(getIndices(selectHistory(scans, scans[1].id).rowScans)).toEqual([0, 1, 2, 3, 4]);
});

test('a sparkline starts at the baseline', () => {
    expect(getIndices(selectHistory(scans, scans[2].id).sparklineScans)).toEqual([0, 1, 2]);
});

test('a sparkline of 1,000 scans has 24 points and keeps both ends', () => {
    const indices = getIndices(selectHistory(scans, scans[999].id).sparklineScans);

    expect(indices).toHaveLength(24);
    expect([indices[0], indices.at(-1)]).toEqual([0, 999]);
});
