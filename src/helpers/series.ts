import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ReadyScan } from '@/api/types';

import type { Formatter } from './formatter';
import { getUnitKind, type MetricKey } from './metrics';
import { getFractionDigits } from './units';

/** The smallest span of a value axis, in steps of the last displayed digit. */
const MINIMUM_STEP_COUNT = 5;

type Interval = [start: number, end: number];
type Scale = ScaleLinear<number, number>;

export interface SeriesPoint {
    scan: ReadyScan;
    timeMs: number;
    /** In the user's units, rounded as displayed. */
    value: number;
}

/** Returns one point for each scan, oldest first. scans is newest first. */
export function createSeries(
    scans: ReadyScan[],
    metric: MetricKey,
    formatter: Formatter,
): SeriesPoint[] {
    return scans
        .map((scan) => ({
            scan,
            timeMs: Date.parse(scan.capturedAt),
            value: formatter.getValue(scan, metric),
        }))
        .reverse();
}

/** Maps the time from the first point of series to its last onto range. */
export function createTimeScale(series: SeriesPoint[], range: Interval): Scale {
    const timesMs = series.map(({ timeMs }) => timeMs);
    return scaleLinear([Math.min(...timesMs), Math.max(...timesMs)], range);
}

/** Fits values into range. Equal or nearly equal values are centered and not magnified. */
export function createValueScale(values: number[], metric: MetricKey, range: Interval): Scale {
    const minimum = Math.min(...values);
    const maximum = Math.max(...values);
    const minimumSpan = MINIMUM_STEP_COUNT / 10 ** getFractionDigits(getUnitKind(metric));
    const padding = Math.max(minimumSpan - (maximum - minimum), 0) / 2;
    return scaleLinear([minimum - padding, maximum + padding], range);
}
