import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { LegendItem } from '@/components/metrics/legend-item';
import type { MetricKey } from '@/helpers/metrics';
import type { SeriesPoint } from '@/helpers/series';
import { useFormatter } from '@/hooks/use-formatter';

import { CHART_HEIGHT, createChartLayout, findNearestPoint, PLOT_LEFT } from '../chart-layout';
import { createSelectionGesture } from '../selection-gesture';

import { ChartPlot } from './chart-plot';
import { ChartTooltip } from './chart-tooltip';

const styles = StyleSheet.create({
    frame: { marginLeft: -PLOT_LEFT },
    chart: { height: CHART_HEIGHT },
});

function openScan(point: SeriesPoint | undefined): void {
    if (point) {
        router.navigate({ pathname: '/scan/[scanId]', params: { scanId: point.scan.id } });
    }
}

interface LineChartProps {
    series: SeriesPoint[];
    /** May be older than every point of series. */
    baselinePoint: SeriesPoint | undefined;
    metric: MetricKey;
}

/** A screen reader presents the chart as a slider that steps through the scans. */
export function LineChart({ series, baselinePoint, metric }: LineChartProps): ReactNode {
    const { t } = useTranslation(['graphs', 'metrics']);
    const formatter = useFormatter();
    const { fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(0);
    const [selectedScanId, setSelectedScanId] = useState<string>();

    const layout = useMemo(
        () => createChartLayout({ series, baselinePoint, metric, width, fontScale }),
        [series, baselinePoint, metric, width, fontScale],
    );
    const gesture = useMemo(
        () =>
            createSelectionGesture((x, y) =>
                setSelectedScanId(findNearestPoint(layout?.points ?? [], x, y)?.scan.id),
            ),
        [layout],
    );

    const selectedIndex = series.findIndex(({ scan }) => scan.id === selectedScanId);
    const selectedPoint = layout?.points[selectedIndex];
    const sliderIndex = selectedIndex === -1 ? series.length - 1 : selectedIndex;

    function describePoint(index: number): string | undefined {
        const point = series[index];
        return (
            point &&
            t('chart.point', {
                value: formatter.formatValueWithUnit(point.value, metric),
                date: formatter.formatDate(point.scan.localDate, 'long'),
            })
        );
    }

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        if (nativeEvent.actionName === 'activate') {
            openScan(series[sliderIndex]);
            return;
        }
        const nextPoint = series[sliderIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
        if (nextPoint) {
            setSelectedScanId(nextPoint.scan.id);
        }
    }

    return (
        <>
            <View style={styles.frame}>
                <GestureDetector gesture={gesture} touchAction="pan-y">
                    <View
                        accessible
                        // role="slider" does not set the adjustable trait on iOS.
                        accessibilityRole="adjustable"
                        aria-label={t('chart.label', {
                            metric: t(`metrics:labels.${metric}`),
                            scanCount: series.length,
                            firstPoint: describePoint(0),
                            lastPoint: describePoint(series.length - 1),
                        })}
                        aria-valuetext={describePoint(sliderIndex)}
                        accessibilityActions={[
                            { name: 'increment', label: t('chart.nextScan') },
                            { name: 'decrement', label: t('chart.previousScan') },
                            { name: 'activate', label: t('chart.openScan') },
                        ]}
                        onAccessibilityAction={handleAccessibilityAction}
                        // VoiceOver's double tap does not send the activate action.
                        onAccessibilityTap={() => openScan(series[sliderIndex])}
                        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                        style={styles.chart}
                    >
                        {layout && <ChartPlot layout={layout} metric={metric} />}
                    </View>
                </GestureDetector>
                {selectedPoint && (
                    <ChartTooltip
                        point={selectedPoint}
                        metric={metric}
                        accessibleLabel={t('chart.tooltip', { point: describePoint(sliderIndex) })}
                        onPress={() => openScan(selectedPoint)}
                    />
                )}
            </View>
            {baselinePoint && (
                <LegendItem
                    kind="baseline"
                    label={t(`baseline.${layout?.baseline?.position ?? 'inside'}`, {
                        value: formatter.formatValueWithUnit(baselinePoint.value, metric),
                        date: formatter.formatShortDate(baselinePoint.scan.localDate),
                    })}
                />
            )}
        </>
    );
}
