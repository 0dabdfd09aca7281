import { Fragment, type ReactNode } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';

import { CHART_HEIGHT, type ChartLayout, PLOT_LEFT } from '../chart-layout';

/** From the middle of a label's digits to its text baseline, and from there to its bottom. */
const LABEL_OFFSET = 4;

interface ChartAxesProps {
    layout: ChartLayout;
    metric: MetricKey;
}

export function ChartAxes({ layout, metric }: ChartAxesProps): ReactNode {
    const { colors, typography } = useUnistyles().theme;
    const formatter = useFormatter();
    const { fontFamily, fontSize } = typography.footnote;
    return (
        <G
            fill={colors.secondaryText}
            fontFamily={fontFamily}
            fontSize={fontSize * layout.labelScale}
        >
            {layout.valueTicks.map(({ value, y }) => (
                <Fragment key={value}>
                    <Line
                        x1={PLOT_LEFT}
                        x2={layout.plotRight}
                        y1={y}
                        y2={y}
                        stroke={colors.control}
                    />
                    <SvgText
                        x={layout.width}
                        y={y + LABEL_OFFSET * layout.labelScale}
                        textAnchor="end"
                    >
                        {formatter.formatValue(value, metric)}
                    </SvgText>
                </Fragment>
            ))}
            {layout.timeTicks.map(({ x, date, dateStyle }) => (
                <SvgText key={x} x={x} y={CHART_HEIGHT - LABEL_OFFSET} textAnchor="middle">
                    {formatter.formatDate(date, dateStyle)}
                </SvgText>
            ))}
        </G>
    );
}
