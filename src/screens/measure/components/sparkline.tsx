import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Polyline, Svg } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import type { MetricKey } from '@/helpers/metrics';
import { createSeries, createTimeScale, createValueScale } from '@/helpers/series';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

const WIDTHS = { regular: 76, compact: 44 };
const HEIGHT = 36;
const DOT_RADIUS = 3.5;

interface SparklineProps {
    /** Newest first. */
    scans: ReadyScan[];
    metric: MetricKey;
}

export function Sparkline({ scans, metric }: SparklineProps): ReactNode {
    const { colors } = useUnistyles().theme;
    const width = useIsCompactLayout() ? WIDTHS.compact : WIDTHS.regular;
    const series = createSeries(scans, metric, useFormatter());
    const latestPoint = series.at(-1);
    if (!latestPoint || series.length < 2) {
        return null;
    }

    const values = series.map(({ value }) => value);
    const getX = createTimeScale(series, [DOT_RADIUS, width - DOT_RADIUS]);
    const getY = createValueScale(values, metric, [HEIGHT - DOT_RADIUS, DOT_RADIUS]);
    return (
        <View aria-hidden>
            <Svg width={width} height={HEIGHT}>
                <Polyline
                    points={series.flatMap(({ timeMs, value }) => [getX(timeMs), getY(value)])}
                    fill="none"
                    stroke={colors.secondaryText}
                    strokeOpacity={0.7}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle
                    cx={getX(latestPoint.timeMs)}
                    cy={getY(latestPoint.value)}
                    r={DOT_RADIUS}
                    fill={colors.accentText}
                />
            </Svg>
        </View>
    );
}
