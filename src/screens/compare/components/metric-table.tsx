import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Deferred } from '@/components/layout/deferred';
import { MetricInfoSheet } from '@/components/metrics/metric-info-sheet';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { getUnitKind, isSite, METRIC_KEYS, type MetricKey, SITES } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';
import type { ColorName, TextVariant } from '@/theme/tokens';

import type { ScanPair } from '../selection';

/** Three columns that grow beyond this scale do not fit the narrowest screen. */
const MAXIMUM_COLUMN_SCALE = 1.6;

const styles = StyleSheet.create((theme, runtime) => ({
    card: { paddingVertical: theme.space(1.5) },
    // With large text, the values wrap to a line below the name.
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        minHeight: theme.size.touchTarget,
        paddingVertical: theme.space(1),
    },
    divider: { borderTopWidth: 1, borderColor: theme.colors.control },
    name: {
        flexGrow: 1,
        flexBasis: theme.space(24) * runtime.fontScale,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1.5),
    },
    nameText: { flexShrink: 1 },
    values: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
    cell: {
        minWidth: theme.space(12.5) * Math.min(runtime.fontScale, MAXIMUM_COLUMN_SCALE),
        paddingLeft: theme.space(1.5),
        textAlign: 'right',
    },
}));

interface ValueCellProps {
    text: string;
    variant: TextVariant;
    color?: ColorName;
}

function ValueCell({ text, variant, color }: ValueCellProps): ReactNode {
    return (
        <Text
            variant={variant}
            color={color}
            isTabular
            maxFontSizeMultiplier={MAXIMUM_COLUMN_SCALE}
            style={styles.cell}
        >
            {text}
        </Text>
    );
}

interface MetricRowProps {
    metric: MetricKey;
    pair: ScanPair;
    onPress(metric: MetricKey): void;
}

function MetricRow({ metric, pair, onPress }: MetricRowProps): ReactNode {
    const { t } = useTranslation(['compare', 'metrics']);
    const formatter = useFormatter();
    const isRatio = getUnitKind(metric) === 'ratio';
    const label = t(`metrics:labels.${metric}`);
    const name = isRatio ? label : t('table.name', { label, unit: formatter.getUnit(metric) });
    const valueA = formatter.formatScanValue(pair.A, metric);
    const valueB = formatter.formatScanValue(pair.B, metric);
    const delta = formatter.formatDelta(formatter.getDelta(pair.A, pair.B, metric), metric);
    return (
        <Touchable
            aria-label={t('table.row', { name, valueA, valueB, delta })}
            accessibilityHint={t('table.hint')}
            onPress={() => onPress(metric)}
            style={[styles.row, styles.divider]}
        >
            <View style={styles.name}>
                <Text variant="caption" style={styles.nameText}>
                    {name}
                </Text>
                {isRatio && <Icon icon={Info} color="secondaryText" size={16} />}
            </View>
            <View style={styles.values}>
                <ValueCell text={valueA} variant="caption" color="secondaryText" />
                <ValueCell text={valueB} variant="caption" />
                <ValueCell text={delta} variant="captionStrong" />
            </View>
        </Touchable>
    );
}

/** A, B and their difference for every metric. A row opens that metric's info sheet for B. */
export const MetricTable = memo(function MetricTable({ pair }: { pair: ScanPair }): ReactNode {
    const { t } = useTranslation('compare');
    const [infoMetric, setInfoMetric] = useState<MetricKey | null>(null);
    const renderRow = (metric: MetricKey): ReactNode => (
        <MetricRow key={metric} metric={metric} pair={pair} onPress={setInfoMetric} />
    );
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.row}>
                <View style={styles.name} />
                <View style={styles.values}>
                    {[t('slots.A'), t('slots.B'), t('table.change')].map((heading) => (
                        <Text
                            key={heading}
                            variant="footnote"
                            color="secondaryText"
                            maxFontSizeMultiplier={MAXIMUM_COLUMN_SCALE}
                            style={styles.cell}
                        >
                            {heading}
                        </Text>
                    ))}
                </View>
            </View>
            {METRIC_KEYS.filter((metric) => !isSite(metric)).map(renderRow)}
            <Deferred>{SITES.map(renderRow)}</Deferred>
            <MetricInfoSheet
                scan={pair.B}
                metric={infoMetric}
                onClose={() => setInfoMetric(null)}
            />
        </Card>
    );
});
