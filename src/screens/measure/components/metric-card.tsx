import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex } from '@/api/types';
import { MetricInfoButton } from '@/components/metrics/metric-info-button';
import { WaistToHipBadge } from '@/components/metrics/waist-to-hip-badge';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { ValueText } from '@/components/primitives/value-text';
import type { MetricKey } from '@/helpers/metrics';
import { getWaistToHipRange } from '@/helpers/waist-to-hip';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import type { History } from '../history';

import { CardDetails } from './card-details';
import { Sparkline } from './sparkline';
import { WaistToHipGauge } from './waist-to-hip-gauge';

/** One card starts expanded, which shows that the others can expand. */
const INITIALLY_EXPANDED_METRIC: MetricKey = 'waist';

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(2), paddingVertical: theme.space(4) },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -theme.space(2.5) },
    summary: {
        flex: 1,
        gap: theme.space(2),
        variants: {
            hasLargeText: {
                true: { alignItems: 'flex-start' },
                false: { flexDirection: 'row', alignItems: 'center' },
            },
        },
    },
    texts: { variants: { hasLargeText: { true: { alignSelf: 'stretch' }, false: { flex: 1 } } } },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1) },
    label: { flexShrink: 1 },
    valueRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: theme.space(2.5),
    },
}));

interface MetricCardProps {
    metric: MetricKey;
    history: History;
    sex: Sex;
    onOpenInfo(metric: MetricKey): void;
}

export const MetricCard = memo(function MetricCard({
    metric,
    history,
    sex,
    onOpenInfo,
}: MetricCardProps): ReactNode {
    const { t } = useTranslation(['measure', 'common', 'metrics']);
    const formatter = useFormatter();
    const hasLargeText = useHasLargeText();
    styles.useVariants({ hasLargeText });
    const [isExpanded, setIsExpanded] = useState(metric === INITIALLY_EXPANDED_METRIC);

    const { latestScan, earlierBaselineScan, sparklineScans } = history;
    const isWaistToHip = metric === 'waistToHip';
    const label = t(`metrics:labels.${metric}`);
    const value = formatter.getValue(latestScan, metric);
    const delta =
        earlierBaselineScan &&
        formatter.formatDelta(formatter.getDelta(earlierBaselineScan, latestScan, metric), metric);
    const accessibleLabelParts = [
        label,
        formatter.formatValueWithUnit(value, metric),
        isWaistToHip && t(`ranges.${getWaistToHipRange(value, sex)}`),
        delta && t('common:sinceBaseline', { delta }),
    ];

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Touchable
                    aria-label={accessibleLabelParts.filter(Boolean).join(', ')}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.summary}
                >
                    <View style={styles.texts}>
                        <View style={styles.labelRow}>
                            <Text variant="caption" color="secondaryText" style={styles.label}>
                                {label}
                            </Text>
                            <Icon
                                icon={isExpanded ? ChevronUp : ChevronDown}
                                color="secondaryText"
                                size={14}
                            />
                        </View>
                        <View style={styles.valueRow}>
                            <ValueText
                                value={formatter.formatValue(value, metric)}
                                unit={formatter.getUnit(metric)}
                            />
                            {delta !== undefined && <Text variant="captionStrong">{delta}</Text>}
                        </View>
                    </View>
                    {isWaistToHip && <WaistToHipBadge ratio={value} />}
                    {!isWaistToHip && !hasLargeText && (
                        <Sparkline scans={sparklineScans} metric={metric} />
                    )}
                </Touchable>
                <MetricInfoButton metric={metric} onPress={onOpenInfo} />
            </View>
            {isWaistToHip && <WaistToHipGauge ratio={value} sex={sex} />}
            {isExpanded && <CardDetails metric={metric} history={history} />}
        </Card>
    );
});
