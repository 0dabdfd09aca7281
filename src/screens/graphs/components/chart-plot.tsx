import { area } from 'd3-shape';
import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { BASELINE_DASH_ARRAY } from '@/components/metrics/legend-item';
import type { MetricKey } from '@/helpers/metrics';

import {
    CHART_HEIGHT,
    type ChartLayout,
    type ChartPoint,
    PLOT_BOTTOM,
    PLOT_LEFT,
} from '../chart-layout';

import { ChartAxes } from './chart-axes';

/** Beyond this many points the dots would merge, so only a thinner line is drawn. */
const MAXIMUM_DOT_COUNT = 40;

const createAreaPath = area<ChartPoint>()
    .x(({ x }) => x)
    .y0(PLOT_BOTTOM)
    .y1(({ y }) => y);
const createLinePath = createAreaPath.lineY1();

interface ChartPlotProps {
    layout: ChartLayout;
    metric: MetricKey;
}

/** The part of the chart that does not depend on the selection, so a drag does not render it. */
export const ChartPlot = memo(function ChartPlot({ layout, metric }: ChartPlotProps): ReactNode {
    const { colors } = useUnistyles().theme;
    const gradientId = useId();
    const { points, baseline } = layout;
    const hasDots = points.length <= MAXIMUM_DOT_COUNT;
    const baselinePoint = points.find(({ scan }) => scan.id === baseline?.scan.id);

    return (
        <View aria-hidden>
            <Svg width={layout.width} height={CHART_HEIGHT}>
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={colors.accent} stopOpacity={0.26} />
                        <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <ChartAxes layout={layout} metric={metric} />
                <Path d={createAreaPath(points) ?? ''} fill={`url(#${gradientId})`} />
                {baseline?.position === 'inside' && (
                    <Line
                        x1={PLOT_LEFT}
                        x2={layout.plotRight}
                        y1={baseline.y}
                        y2={baseline.y}
                        stroke={colors.secondaryText}
                        strokeDasharray={BASELINE_DASH_ARRAY}
                    />
                )}
                <Path
                    d={createLinePath(points) ?? ''}
                    fill="none"
                    stroke={colors.accentText}
                    strokeWidth={hasDots ? 2.5 : 1.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                {hasDots &&
                    points.map(({ scan, x, y }) => (
                        <Circle key={scan.id} cx={x} cy={y} r={3.5} fill={colors.accentText} />
                    ))}
                {baselinePoint && (
                    <Circle
                        cx={baselinePoint.x}
                        cy={baselinePoint.y}
                        r={5}
                        fill={colors.card}
                        stroke={colors.text}
                        strokeWidth={2}
                    />
                )}
            </Svg>
        </View>
    );
});
