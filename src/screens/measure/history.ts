import type { ReadyScan } from '@/api/types';

const MAXIMUM_ROW_COUNT = 5;
const MAXIMUM_SPARKLINE_POINT_COUNT = 24;

/** The scans that every card shows. The lists are bounded and newest first. */
export interface History {
    latestScan: ReadyScan;
    /** undefined when the latest scan is the baseline, because there is no change to show. */
    earlierBaselineScan: ReadyScan | undefined;
    baselineScanId: string | undefined;
    /** The most recent scans, then the baseline if it is older. */
    rowScans: ReadyScan[];
    /** An even sample from the latest scan to the baseline, with both included. */
    sparklineScans: ReadyScan[];
}

export function selectHistory(
    scans: ReadyScan[],
    baselineScanId: string | undefined,
): History | null {
    const [latestScan] = scans;
    if (!latestScan) {
        return null;
    }
    const baselineIndex = scans.findIndex(({ id }) => id === baselineScanId);
    const lastRowIndex = Math.max(baselineIndex, MAXIMUM_ROW_COUNT - 1);
    const stride = Math.ceil(baselineIndex / (MAXIMUM_SPARKLINE_POINT_COUNT - 1));
    return {
        latestScan,
        earlierBaselineScan: baselineIndex > 0 ? scans[baselineIndex] : undefined,
        baselineScanId,
        rowScans: scans.filter(
            (_, index) => index < MAXIMUM_ROW_COUNT - 1 || index === lastRowIndex,
        ),
        sparklineScans: scans
            .slice(0, baselineIndex + 1)
            .filter((_, index) => index === baselineIndex || index % stride === 0),
    };
}
