import { least } from 'd3-array';

import type { MetricKey } from '@/helpers/metrics';
import { createTimeScale, createValueScale, type SeriesPoint } from '@/helpers/series';

import { getTimeTicks, type TimeTick } from './time-ticks';

export const CHART_HEIGHT = 264;
export const PLOT_BOTTOM = CHART_HEIGHT - 24;
/** The chart extends this far into the card's padding, where the first time label can overhang. */
export const PLOT_LEFT = 20;
const VALUE_AXIS_WIDTH = 40;
/** Keeps a marker on an outermost point inside the drawing. */
const PLOT_PADDING = 10;
/** Larger axis labels would leave too little room for the line. */
const MAXIMUM_LABEL_SCALE = 1.4;
const VALUE_TICK_COUNT = 4;
/** The axis extends to a distant baseline only while the line keeps this much of its height. */
const MINIMUM_LINE_HEIGHT_FRACTION = 0.2;

export type ChartPoint = SeriesPoint & { x: number; y: number };
type BaselinePosition = 'inside' | 'above' | 'below';

/** The positions of everything in a chart, in points from its top left corner. */
export interface ChartLayout {
    width: number;
    labelScale: number;
    plotRight: number;
    points: ChartPoint[];
    valueTicks: { value: number; y: number }[];
    timeTicks: (TimeTick & { x: number })[];
    baseline: (SeriesPoint & { y: number; position: BaselinePosition }) | undefined;
}

interface ChartLayoutOptions {
    series: SeriesPoint[];
    baselinePoint: SeriesPoint | undefined;
    metric: MetricKey;
    width: number;
    fontScale: number;
}

function getAxisValues({ series, baselinePoint, metric }: ChartLayoutOptions): number[] {
    const values = series.map(({ value }) => value);
    if (!baselinePoint) {
        return values;
    }
    const offsetFromCenter = createValueScale(values, metric, [-0.5, 0.5])(baselinePoint.value);
    const lineHeightFraction = 1 / (Math.abs(offsetFromCenter) + 0.5);
    return lineHeightFraction < MINIMUM_LINE_HEIGHT_FRACTION
        ? values
        : [...values, baselinePoint.value];
}

function getBaselinePosition(y: number): BaselinePosition {
    if (y < 0) {
        return 'above';
    }
    return y > PLOT_BOTTOM ? 'below' : 'inside';
}

/** Returns null if series is empty or width has no room for a plot, as before the first layout. */
export function createChartLayout(options: ChartLayoutOptions): ChartLayout | null {
    const { series, baselinePoint, metric, width, fontScale } = options;
    const labelScale = Math.min(fontScale, MAXIMUM_LABEL_SCALE);
    const firstPoint = series.at(0);
    const lastPoint = series.at(-1);
    const plotRight = width - VALUE_AXIS_WIDTH * labelScale;
    const timeAxisWidth = plotRight - PLOT_LEFT - 2 * PLOT_PADDING;
    if (!firstPoint || !lastPoint || timeAxisWidth <= 0) {
        return null;
    }

    const getX = createTimeScale(series, [PLOT_LEFT + PLOT_PADDING, plotRight - PLOT_PADDING]);
    const getY = createValueScale(getAxisValues(options), metric, [
        PLOT_BOTTOM - PLOT_PADDING,
        PLOT_PADDING,
    ]).nice(VALUE_TICK_COUNT);
    const timeTicks = getTimeTicks(firstPoint, lastPoint, timeAxisWidth / labelScale);
    return {
        width,
        labelScale,
        plotRight,
        points: series.map((point) => ({ ...point, x: getX(point.timeMs), y: getY(point.value) })),
        valueTicks: getY.ticks(VALUE_TICK_COUNT).map((value) => ({ value, y: getY(value) })),
        timeTicks: timeTicks.map((tick) => ({ ...tick, x: getX(tick.timeMs) })),
        baseline: baselinePoint && {
            ...baselinePoint,
            y: getY(baselinePoint.value),
            position: getBaselinePosition(getY(baselinePoint.value)),
        },
    };
}

/** Returns the point nearest to x. y decides between scans that share one time. */
export function findNearestPoint(
    points: ChartPoint[],
    x: number,
    y: number,
): ChartPoint | undefined {
    return least(
        points,
        (first, second) =>
            Math.abs(first.x - x) - Math.abs(second.x - x) ||
            Math.abs(first.y - y) - Math.abs(second.y - y),
    );
}
