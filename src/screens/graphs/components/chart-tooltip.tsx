import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';

import { CHART_HEIGHT, type ChartPoint, PLOT_BOTTOM } from '../chart-layout';

const MARKER_SIZE = 18;
/** At the default text size. Larger text grows away from the point. */
const TOOLTIP_SIZE = { width: 108, height: 48 };
const TOOLTIP_OFFSET = 18;

const styles = StyleSheet.create((theme) => ({
    guide: {
        position: 'absolute',
        bottom: CHART_HEIGHT - PLOT_BOTTOM,
        width: 1,
        marginLeft: -0.5,
        backgroundColor: theme.colors.secondaryText,
        pointerEvents: 'none',
    },
    marker: {
        position: 'absolute',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        margin: -MARKER_SIZE / 2,
        borderWidth: 3,
        borderRadius: theme.radius.pill,
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.primary,
        pointerEvents: 'none',
    },
    row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
    // It shrinks when the tooltip would pass the right edge.
    spacer: { flexShrink: 1, minWidth: theme.space(2), pointerEvents: 'none' },
    tooltip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.space(1),
        minWidth: TOOLTIP_SIZE.width,
        minHeight: TOOLTIP_SIZE.height,
        paddingVertical: theme.space(1),
        paddingLeft: theme.space(3.5),
        paddingRight: theme.space(2),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.primary,
    },
}));

interface ChartTooltipProps {
    point: ChartPoint;
    metric: MetricKey;
    accessibleLabel: string;
    onPress(): void;
}

/** Marks the selected point and shows its value on a button. It overlays the chart. */
export function ChartTooltip({
    point,
    metric,
    accessibleLabel,
    onPress,
}: ChartTooltipProps): ReactNode {
    const formatter = useFormatter();
    const { x, y } = point;
    const isAbovePoint = y >= TOOLTIP_SIZE.height + TOOLTIP_OFFSET;
    const rowPosition = isAbovePoint
        ? { bottom: CHART_HEIGHT - y + TOOLTIP_OFFSET }
        : { top: y + TOOLTIP_OFFSET };
    return (
        <>
            <View style={[styles.guide, { left: x, top: isAbovePoint ? y - TOOLTIP_OFFSET : y }]} />
            <View style={[styles.marker, { left: x, top: y }]} />
            <View pointerEvents="box-none" style={[styles.row, rowPosition]}>
                <View style={[styles.spacer, { width: Math.max(x - TOOLTIP_SIZE.width / 2, 0) }]} />
                <Touchable aria-label={accessibleLabel} onPress={onPress} style={styles.tooltip}>
                    <View>
                        <Text variant="label" color="onPrimary" isTabular>
                            {formatter.formatValueWithUnit(point.value, metric)}
                        </Text>
                        <Text variant="footnote" color="onPrimary">
                            {formatter.formatShortDate(point.scan.localDate)}
                        </Text>
                    </View>
                    <Icon icon={ChevronRight} color="onPrimary" size={16} />
                </Touchable>
            </View>
        </>
    );
}
