import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { Text } from '@/components/primitives/text';
import { ValueText } from '@/components/primitives/value-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useBaselineScan, useReadyScans } from '@/queries/scans';

const METRICS = ['bodyFat', 'waist', 'weight'] as const;

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space(2),
        padding: theme.space(5),
        borderRadius: theme.radius.card,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.accent,
    },
    metrics: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: theme.space(2),
    },
}));

function formatTitle(t: TFunction<'scans'>, baseline: ReadyScan, latest: ReadyScan): string {
    if (baseline.id === latest.id) {
        return t('summary.baseline');
    }
    const latestDate = dayjs(latest.localDate);
    // A later scan in another time zone can have an earlier local date.
    const dayCount = Math.max(0, latestDate.diff(baseline.localDate, 'day'));
    if (dayCount < 14) {
        return t('summary.days', { count: dayCount });
    }
    const monthCount = latestDate.diff(baseline.localDate, 'month');
    return monthCount < 12
        ? t('summary.weeks', { weekCount: latestDate.diff(baseline.localDate, 'week') })
        : t('summary.months', { monthCount });
}

/** The latest scan's deltas, or the baseline's own values while it is the latest scan. */
export function BaselineCard(): ReactNode {
    const { t } = useTranslation('scans');
    const formatter = useFormatter();
    const isCompact = useIsCompactLayout();
    const baseline = useBaselineScan();
    const latest = useReadyScans().data?.[0];

    if (!baseline || !latest) {
        return null;
    }
    const values = METRICS.map((metric) =>
        baseline.id === latest.id
            ? {
                  metric,
                  value: formatter.formatScanValue(baseline, metric),
                  unit: formatter.getUnit(metric),
              }
            : {
                  metric,
                  value: formatter.formatDelta(
                      formatter.getDelta(baseline, latest, metric),
                      metric,
                  ),
                  unit: formatter.getDeltaUnit(metric),
              },
    );
    return (
        <View style={styles.card}>
            <Text role="heading" variant="captionStrong" color="onAccent">
                {formatTitle(t, baseline, latest)}
            </Text>
            <View style={styles.metrics}>
                {values.map(({ metric, value, unit }) => (
                    <View key={metric} accessible>
                        <ValueText
                            value={value}
                            unit={unit}
                            variant={isCompact ? 'heading' : 'title'}
                            color="onAccent"
                        />
                        <Text variant="footnote" color="onAccent">
                            {t(`labels.${metric}`, { ns: 'metrics' })}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
