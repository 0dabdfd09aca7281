import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { DeltaText } from '@/components/primitives/delta-text';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { ValueText } from '@/components/primitives/value-text';
import type { MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

const styles = StyleSheet.create((theme) => ({
    // Cards share a row equally, and one whose text needs more width wraps to the next row.
    card: {
        flexGrow: 1,
        justifyContent: 'space-between',
        maxWidth: '100%',
        paddingVertical: theme.space(3.5),
        paddingLeft: theme.space(4),
        paddingRight: theme.space(2),
        borderRadius: theme.radius.smallCard,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.card,
        variants: { size: { large: { minWidth: '48%' }, small: { minWidth: '31%' } } },
    },
}));

interface StatCardProps {
    scan: ReadyScan;
    baseline: ReadyScan;
    metric: MetricKey;
    size: 'large' | 'small';
    onPress(): void;
}

export function StatCard({ scan, baseline, metric, size, onPress }: StatCardProps): ReactNode {
    const { t } = useTranslation(['detail', 'common', 'metrics']);
    const formatter = useFormatter();
    const isCompact = useIsCompactLayout();
    styles.useVariants({ size });

    const label = t(`metrics:labels.${metric}`);
    const value = formatter.getValue(scan, metric);
    const isBaseline = scan.id === baseline.id;
    const delta = formatter.getDelta(baseline, scan, metric);
    const shortDelta = formatter.formatDelta(delta, metric);
    const longDelta = isBaseline
        ? t('common:baseline')
        : t('common:sinceBaseline', { delta: shortDelta });

    return (
        <Touchable
            aria-label={[label, formatter.formatValueWithUnit(value, metric), longDelta].join(', ')}
            accessibilityHint={t('statHint')}
            onPress={onPress}
            style={styles.card}
        >
            <View>
                <Text variant="footnote" color="secondaryText">
                    {label}
                </Text>
                <ValueText
                    value={formatter.formatValue(value, metric)}
                    unit={formatter.getUnit(metric)}
                    variant={size === 'large' ? 'title' : 'heading'}
                />
            </View>
            {isBaseline ? (
                <Text variant="footnoteStrong" color="accentText">
                    {longDelta}
                </Text>
            ) : (
                <DeltaText
                    delta={delta}
                    label={size === 'large' && !isCompact ? longDelta : shortDelta}
                />
            )}
        </Touchable>
    );
}
